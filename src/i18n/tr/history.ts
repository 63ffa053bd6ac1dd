import type {Translation} from '../translation';

export const history: Translation<'history', 'tr'> = {
  empty: {
    title: 'Henüz kayıtlı zikir yok',
    message:
      'Zikir çektikçe günleriniz, serileriniz ve toplamlarınız burada birikir.',
    action: 'Saymaya başla',
    addEntry: 'Tesbihle çekilen zikri ekle',
  },
  spoken: {
    day: '{{date}}, {{status}}',
    today: 'Bugün, {{date}}, {{status}}',
    empty: 'kayıt yok',
    underGoal: '{{value}} zikir, hedef {{goal}}',
    goalMet: '{{value}} zikir, hedef {{goal}}, hedefe ulaşıldı',
  },
  calendar: {previousMonth: 'Önceki ay', nextMonth: 'Sonraki ay'},
  insights: {
    currentStreak: 'Güncel seri',
    bestStreak: 'En uzun seri',
    monthGoalDays: 'Bu ay hedefe ulaşılan gün',
    average_one: '{{count}} günlük ortalama',
    average_other: '{{count}} günlük ortalama',
    mostUsed: 'En çok çekilen',
  },
  chart: {
    summary:
      'Grafik: {{title}}. Toplam: {{total}}. En yüksek gün: {{highest}}.',
    title: 'Son 30 gün',
    goal: 'Hedef',
    highest: 'En yüksek {{value}}',
    description:
      'Son 30 günün grafiği. Toplam: {{total}}. En yüksek gün: {{highest}}. Hedefe ulaşılan gün sayısı: {{goalDays}}.',
  },
  days: {
    title: 'Günler',
    afterPrayerRunCount_one: '{{count}} tesbihat',
    afterPrayerRunCount_other: '{{count}} tesbihat',
    otherRunCount_one: '{{count}} vird',
    otherRunCount_other: '{{count}} vird',
    counterCount_one: '{{count}} zikir',
    counterCount_other: '{{count}} farklı zikir',
    totalOfGoal: '{{value}} / {{goal}}',
  },
  day: {
    emptyTitle: 'Bu güne ait kayıt yok',
    emptyMessage: 'Tesbihle veya parmaklarınızla saydıysanız ekleyebilirsiniz.',
    counters: 'Zikirler',
    runs: 'Tesbihat ve virdler',
    addedByHand: 'Elle eklendi',
    statuses: {
      completed: 'Tamamlandı',
      inProgress: 'Devam ediyor',
      abandoned: 'Yarım kaldı',
    },
    showAllSteps: 'Tüm adımları göster',
    showFewerSteps: 'Daha az göster',
  },
  deletion: {
    label: 'Sil: {{title}}, {{value}}',
    title: 'Bu kayıt silinsin mi?',
    message:
      '{{date}} gününe ait “{{title}}” kaydındaki {{value}} zikir silinecek. Bu işlem geri alınamaz.',
    openMessage:
      '{{date}} gününe ait “{{title}}” kaydındaki {{value}} zikir silinecek. Devam eden sayım da {{value}} azalır. Bu işlem geri alınamaz.',
    confirm: '{{value}} zikri sil',
  },
  entry: {
    title: 'Zikir ekle',
    day: 'Gün',
    otherDay: 'Başka bir gün',
    chooseDay: 'Gün seçin',
    chooseCounter: 'Zikir seçin',
    noResults:
      'Eşleşen zikir yok. Başka bir kelime deneyin veya yeni bir ad verin.',
    noDhikrs: 'Eşleşen zikir yok. Başka bir kelime deneyin.',
    newLabel: 'Yeni ad',
    count: 'Adet',
    save: 'Ekle',
  },
};
