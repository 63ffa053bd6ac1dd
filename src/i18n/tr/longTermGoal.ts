import type {Translation} from '../translation';

export const longTermGoal: Translation<'longTermGoal', 'tr'> = {
  title: 'Uzun vadeli hedef',
  listTitle: 'Uzun vadeli hedefler',
  create: 'Yeni uzun vadeli hedef',
  showAll: 'Tüm hedefleri göster',
  moreToday: 'Bugünün payı için {{value}} kaldı',
  onCourse: 'Bugünün payı tamam',
  remainingToday: 'bugün {{value}} kaldı',
  doneToday: 'bugünlük tamam',
  pace: 'Günde {{value}} ile {{date}} tarihinde biter',
  dailyAmount: 'Günlük pay',
  dailyAverage: 'Ortalama',
  daysLeft: 'Kalan gün',
  daysTaken: 'Gün sayısı',
  since: '{{date}} ve sonrası',
  completed: 'Hedef tamamlandı',
  completedOn: '{{date}} tarihinde tamamlandı',
  acceptance: 'Allah kabul etsin',
  pastEndDate: {
    message:
      'Seçtiğiniz tarih geçti. Çektiğiniz bütün zikirler kayıtlı; kendi hızınızda devam edebilirsiniz.',
    action: 'Yeni tarih seç',
  },
  form: {
    newTitle: 'Yeni hedef',
    editTitle: 'Hedefi düzenle',
    dhikr: 'Zikir',
    dhikrRequired: 'Bu hedef için bir zikir seçin.',
    total: 'Toplam',
    totalHint: 'Dilediğiniz bir sayı; en fazla {{value}}.',
    endDate: 'Bitiş tarihi',
    noEndDate: 'Yok',
    dailyAmount: 'Günde {{value}}',
    initialCount: 'Önceden çekilen',
    initialCountHint: 'İsteğe bağlı. Hedefin ilk gününden önce çektikleriniz.',
    includedHint:
      'İsteğe bağlı. Bugün Zâkir’de çektiğiniz {{value}} zikir zaten dahil; onları eklemeyin.',
    dayCount_one: '{{count}} gün',
    dayCount_other: '{{count}} gün',
  },
  limit: {
    title: 'Hedef listeniz dolu',
    message:
      'Aynı anda en fazla {{value}} bitmemiş hedefiniz olabilir. Yenisi için birini tamamlayın veya silin.',
  },
  deletion: {
    label: 'Hedefi sil',
    title: 'Bu hedef silinsin mi?',
    message: 'Zâkir’de çektiğiniz zikirler geçmişte kalır.',
    confirm: 'Sil',
  },
  deleted: {
    title: 'Bu hedef silindi',
    message: 'Geçmiş sekmesinden yeni bir hedef başlatabilirsiniz.',
  },
};
