import type {Translation} from '../translation';

export const settings: Translation<'settings', 'tr'> = {
  groups: {
    goal: 'Hedef ve hatırlatmalar',
    day: 'Gününüz',
    preferences: 'Tercihler',
    data: 'Verileriniz',
  },
  dailyGoal: 'Günlük hedef',
  goalLabel: 'Günlük zikir sayısı',
  goalHint: 'Bugünden itibaren geçerlidir. Geçmiş günlerin hedefi değişmez.',
  dayStart: {
    title: 'Gün başlangıcı',
    midnight: 'Gece yarısı',
    hint: 'Bu saatten önceki zikirler önceki güne sayılır. Daha önce çektiklerinizin tarihi değişmez.',
  },
  hijri: {
    title: 'Hicri tarih',
    hint: 'Zâkir, Ümmü’l-Kurâ takvimini izler. Diyanet takvimi ya da yerel takviminiz farklıysa buradan ayarlayın.',
    adjustments: {
      '-2': '2 gün geri',
      '-1': '1 gün geri',
      '0': 'Ümmü’l-Kurâ',
      '1': '1 gün ileri',
      '2': '2 gün ileri',
    },
  },
  location: {
    title: 'Konumumu kullan',
    update: 'Konumumu güncelle',
    statuses: {
      off: 'Namaz vakitleri saat diliminize göre tahmin edilir.',
      on: 'Yaklaşık konumunuz yalnızca bu cihazda kalır.',
      timeZoneChanged:
        'Saat diliminiz değişti. Konumunuzu güncelleyene kadar tahmin saat dilimine göre yapılır.',
      locating: 'Konumunuz bulunuyor…',
      denied:
        'Zâkir’in konumunuzu kullanma izni yok. Sistem ayarlarından izin verebilirsiniz.',
      unavailable:
        'Konumunuz bulunamadı. Konum servislerinin açık olduğundan emin olup tekrar deneyin.',
    },
  },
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
