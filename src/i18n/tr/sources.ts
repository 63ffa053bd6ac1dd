import type {Translation} from '../translation';

export const sources: Translation<'sources', 'tr'> = {
  meaning: 'Anlamı',
  virtue: 'Fazileti',
  gradedBy: 'Elbânî’nin değerlendirmesi',
  collections: {
    quran: 'Kur’an',
    bukhari: 'Buhârî',
    muslim: 'Müslim',
    abudawud: 'Ebû Dâvûd',
    tirmidhi: 'Tirmizî',
    nasai: 'Nesâî',
    ibnmajah: 'İbn Mâce',
  },
  grades: {sahih: 'Sahih', hasan: 'Hasen', hasanIsnad: 'İsnadı hasen'},
};
