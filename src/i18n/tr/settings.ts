import type {Translation} from '../translation';

export const settings: Translation<'settings', 'tr'> = {
  groups: {
    goal: 'Hedef ve hatırlatmalar',
    preferences: 'Tercihler',
    data: 'Verileriniz',
  },
  dailyGoal: 'Günlük hedef',
  goalLabel: 'Günlük zikir sayısı',
  goalHint: 'Bugünden itibaren geçerlidir. Geçmiş günlerin hedefi değişmez.',
  language: 'Dil',
  appearance: 'Görünüm',
  appearances: {system: 'Sistem', light: 'Açık', dark: 'Koyu'},
  arabicTextSize: 'Arapça yazı boyutu',
  arabicTextSizes: {
    small: 'Küçük',
    medium: 'Orta',
    large: 'Büyük',
    extraLarge: 'Çok büyük',
  },
  haptics: 'Titreşim',
  sound: 'Ses',
  soundCaption: 'Her dokunuşta hafif bir tık. Sessiz modda çalmaz.',
  backup: 'Yedekleme',
  about: 'Zâkir hakkında',
};
