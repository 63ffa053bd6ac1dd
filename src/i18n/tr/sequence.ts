import type {Translation} from '../translation';

export const sequence: Translation<'sequence', 'tr'> = {
  afterPrayer: {
    fajr: 'Sabah tesbihatı',
    dhuhr: 'Öğle tesbihatı',
    asr: 'İkindi tesbihatı',
    maghrib: 'Akşam tesbihatı',
    isha: 'Yatsı tesbihatı',
    none: 'Namaz tesbihatı',
  },
  routines: {
    waking: 'Uyanınca',
    morning: 'Sabah zikirleri',
    evening: 'Akşam zikirleri',
    sleep: 'Uyumadan önce',
  },
  unknownRoutine: 'Vird',
  forms: {
    'post-prayer': 'Yalnızca tesbih',
    'post-prayer-full': 'Tesbih ve dualar',
    'post-prayer-tesbihat': 'Cami tesbihatı',
  },
  formCaptions: {
    'post-prayer': '33, 33 ve 34',
    'post-prayer-full': 'İstiğfar, 33’er tesbih, tehlil ve dualar',
    'post-prayer-tesbihat': 'Salavat, Âyetü’l-kürsî ve 33’er tesbih',
  },
  options: {
    title: 'Namaz tesbihatı',
    open: 'Vakti veya tesbihat türünü değiştir',
    prayer: 'Vakit',
    form: 'Tesbihat türü',
  },
  step: 'Adım {{step}}/{{total}}',
  next: 'Sıradaki: {{title}}',
  lastStep: 'Son adım',
  skip: 'Atla',
  skipped: 'Atlandı',
  showSteps: 'Adımların listesini gösterir',
  credit: 'Okudum',
  creditHint: 'Bu adımın kalanını sayar',
  partial: 'Kalanı atlandı',
  optional: 'İsteğe bağlı',
  startOver: 'Baştan başla',
  restart: {
    title: 'Baştan başlansın mı?',
    formTitle: 'Tesbihat türü değişsin mi?',
    message:
      'İlk adımdan yeniden başlayacaksınız. Saydıklarınız günlük toplamınızda ve geçmişinizde kalır.',
    changeForm: 'Türü değiştir',
  },
  tesbihatOffer: {
    message: 'Salavat ve Âyetü’l-kürsî ile, camide okunan sırayı izleyin.',
    accept: 'Bu sırayı kullan',
  },
  summary: {
    completed: {
      title: 'Tamamlandı',
      message: 'Allah kabul etsin',
    },
    skipped: {
      title: 'Çoğu atlandı',
      message: 'Bugün için tamamlanmış sayılmadı; saydıklarınız kaydedildi.',
    },
  },
};
