import type {Translation} from '../translation';

export const home: Translation<'home', 'tr'> = {
  greeting: 'Selamün aleyküm',
  remainingCaption: 'bugünkü hedef için',
  goalReachedCaption: 'Allah kabul etsin',
  week_one: 'Son 7 günün {{count}} gününde hedefe ulaşıldı',
  week_other: 'Son 7 günün {{count}} gününde hedefe ulaşıldı',
  generalCounter: 'Zikirmatik',
  afterPrayer: 'Tesbihat',
  collection: 'Zikirler',
  afterPrayerToday: 'Bugünkü tesbihat',
  completed: 'Tamamlandı',
  notCompleted: 'Henüz yapılmadı',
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
  routines: {
    title: 'Günlük zikirler',
    now: 'Şimdi',
    stepCount_one: '{{count}} zikir',
    stepCount_other: '{{count}} zikir',
    resume: 'Devam edin: adım {{step}} / {{total}}',
  },
};
