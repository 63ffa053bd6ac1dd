import type {Translation} from '../translation';

export const home: Translation<'home', 'tr'> = {
  greeting: 'Selamün aleyküm',
  fridayGreeting: 'Hayırlı cumalar',
  nightOf: '{{date}} gecesi',
  week_one: 'Son 7 günün {{count}} gününde hedefe ulaşıldı',
  week_other: 'Son 7 günün {{count}} gününde hedefe ulaşıldı',
  generalCounter: 'Zikirmatik',
  afterPrayer: 'Tesbihat',
  collection: 'Zikirler',
  completed: 'Tamamlandı',
  notCompleted: 'Henüz yapılmadı',
  due: 'Vakti geldi',
  nothingDue: 'Şu an vakti gelen zikir yok',
  nextPrayer: '{{prayer}} vakti yaklaşık {{time}}',
  lastUsed: 'Son zikir',
  startAgain: 'Yeniden say',
  goalCard: {
    title: 'Günlük hedefinizi seçin',
    message:
      'Azla başlayın. Dilediğiniz zaman Ayarlar’dan değiştirebilirsiniz.',
    captions: {
      gentle: 'Kolay başlangıç',
      steady: 'Düzenli zikir',
      everyPrayer: 'Her namaz sonrası',
    },
    custom: 'Kendim belirleyeyim',
  },
  seasons: {
    friday: 'Cuma · Peygamberimize salavat getirin',
    ramadan: 'Ramazan · İftar duası',
    lastTenNights: 'Son on gece · Kadir Gecesi duası',
    dhulHijjah: 'Zilhicce’nin ilk on günü · Arefe duası',
  },
  list: {
    edit: 'Düzenle',
    editTitle: 'Listeyi düzenle',
    shown: 'Listenizde',
    hidden: 'Listenizde değil',
    add: 'Ekle: {{title}}',
    hide: 'Gizle: {{title}}',
    up: 'Yukarı taşı: {{title}}',
    down: 'Aşağı taşı: {{title}}',
    empty: 'Listenizde başka bir şey yok. Eklemek için Düzenle’ye dokunun.',
  },
  routines: {
    begin: 'Başla',
    now: 'Şimdi',
    stepCount_one: '{{count}} zikir',
    stepCount_other: '{{count}} zikir',
    resume: 'Devam et · adım {{step}} / {{total}}',
  },
};
