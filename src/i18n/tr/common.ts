import type {Translation} from '../translation';

export const common: Translation<'common', 'tr'> = {
  appName: 'Zâkir',
  back: 'Geri',
  cancel: 'Vazgeç',
  close: 'Kapat',
  dismiss: 'Gizle',
  done: 'Bitti',
  save: 'Kaydet',
  tryAgain: 'Tekrar dene',
  loading: 'Yükleniyor',
  today: 'Bugün',
  yesterday: 'Dün',
  ofTotal: '/ {{total}}',
  countOfTotal: '{{value}} / {{total}}',
  times: '× {{value}}',
  todayProgress: 'Bugün {{value}} / {{total}}',
  remaining: '{{value}} kaldı',
  goalReached: 'Hedef tamam',
  streak_one: '{{count}} günlük seri',
  streak_other: '{{count}} günlük seri',
  noStreak: 'Seri başlatın',
  weekdays: {
    title: 'Günler',
    all: 'Her gün',
    none: 'Belirli bir gün yok',
  },
  discard: {
    title: 'Kaydetmeden çıkılsın mı?',
    message: 'Burada yaptığınız değişiklikler kaydedilmedi.',
    confirm: 'Kaydetmeden çık',
  },
  tabs: {
    Home: 'Ana sayfa',
    Collection: 'Zikirler',
    History: 'Geçmiş',
    Settings: 'Ayarlar',
  },
  prayers: {
    fajr: 'Sabah',
    dhuhr: 'Öğle',
    asr: 'İkindi',
    maghrib: 'Akşam',
    isha: 'Yatsı',
    none: 'Hiçbiri',
  },
  inputErrors: {
    initialCountTooLarge: 'Bu sayı toplamdan küçük olmalı.',
    amountRequired: '1 ile {{maxAmount}} arasında bir tam sayı girin.',
    amountNotWhole:
      'Yalnızca rakam kullanın: 1 ile {{maxAmount}} arasında bir tam sayı.',
    amountOutOfRange: 'Sayı 1 ile {{maxAmount}} arasında olmalı.',
    textTooLong: 'Bir metin en fazla {{maxTextLength}} karakter olabilir.',
    textInvalid: 'Metinde kaydedilemeyen bir karakter var. Yeniden yapıştırın.',
    labelRequired: 'En fazla {{maxLabelLength}} karakterlik bir ad girin.',
    labelTooLong: 'Ad en fazla {{maxLabelLength}} karakter olabilir.',
    labelInvisible: 'Adda görünür bir karakter yok. Bir kelime yazın.',
    labelReserved:
      '“{{name}}” adsız sayaç için kullanılıyor. Başka bir ad seçin.',
    labelDuplicate:
      '“{{name}}” adını zaten kullanıyorsunuz. Başka bir ad seçin.',
    labelInvalid: 'Adda kaydedilemeyen bir karakter var. Yeniden yazın.',
  },
  errors: {
    unsavedTaps:
      'Son dokunuşlarınız henüz kaydedilmedi. Tekrar denenirken uygulamayı açık tutun ve cihazınızda boş yer olduğundan emin olun.',
    invalidField: 'İşaretli alanı düzeltin.',
    saveFailed:
      'Kaydedilemedi. Cihazınızda boş yer olduğundan emin olup tekrar deneyin.',
    loadTitle: 'Yüklenemedi',
    loadMessage: 'Kayıtlarınız güvende. Lütfen tekrar deneyin.',
    startupTitle: 'Kayıtlarınız açılamadı',
    startupMessage:
      'Hiçbir şey silinmedi. Cihazınızda boş yer olduğundan ve Zâkir’in güncel olduğundan emin olup tekrar deneyin.',
    renderTitle: 'Bir sorun oluştu',
    renderMessage: 'Sayımlarınız güvende. Devam etmek için ana sayfaya dönün.',
    returnHome: 'Ana sayfaya dön',
  },
};
