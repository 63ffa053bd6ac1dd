export const sources = {
  meaning: 'Meaning',
  virtue: 'Virtue',
  gradedBy: 'Graded by al-Albani',
  collections: {
    quran: 'Qur’an',
    bukhari: 'Bukhari',
    muslim: 'Muslim',
    abudawud: 'Abu Dawud',
    tirmidhi: 'Tirmidhi',
    nasai: 'Nasa’i',
    ibnmajah: 'Ibn Majah',
  },
  grades: {sahih: 'Sahih', hasan: 'Hasan', hasanIsnad: 'Hasan chain'},
} as const;
