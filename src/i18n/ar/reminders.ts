import type {Translation} from '../translation';

export const reminders: Translation<'reminders', 'ar'> = {
  daily: 'التذكير اليومي',
  inactivity: 'التذكير بعد الانقطاع',
  inactivityCaption: 'بعد ٣ و٧ و١٤ و٣٠ يومًا',
  permissionDenied:
    'إشعارات «ذاكر» متوقفة، فلن يصلك التذكير. يمكنك مواصلة العدّ كالمعتاد.',
  openSystemSettings: 'فتح إعدادات النظام',
  times: {
    row: 'الأوقات',
    none: 'لا يوجد',
    separator: '، ',
    title: 'أوقات التذكير',
    hint: 'يتوقف التذكير بقية اليوم متى بلغت هدفك.',
    empty: 'أضف وقتًا لنذكّرك فيه إن لم تبلغ هدفك بعد.',
    remindersOff: 'التذكير اليومي متوقف، فلن يصلك إشعار في هذه الأوقات.',
    add: 'إضافة وقت',
    edit: 'تغيير الوقت',
    editTime: 'تغيير الوقت {{time}}',
    switch: 'تذكير الساعة {{time}}',
    picker: 'الوقت',
    remove: 'حذف هذا الوقت',
    duplicate: 'لديك تذكير في هذا الوقت. اختر وقتًا آخر.',
    limitReached: 'يمكنك ضبط {{maxCount}} أوقات على الأكثر.',
  },
  turnOn: 'تفعيل التذكير',
  offer: {
    title: 'هل تودّ أن نذكّرك؟',
    message:
      'تذكير لطيف إن لم تبلغ هدفك بعد، أو إن انقطعت أيامًا. يمكنك اختيار الأوقات من الإعدادات.',
  },
  channelName: 'التذكير',
  notices: {
    daily: {
      title: 'لحظة للذِّكر',
      body_zero: 'بلغت هدف اليوم',
      body_one: 'بقي ذِكر واحد لبلوغ هدف اليوم',
      body_two: 'بقي ذِكران لبلوغ هدف اليوم',
      body_few: 'بقيت {{count}} أذكار لبلوغ هدف اليوم',
      body_many: 'بقي {{count}} ذِكرًا لبلوغ هدف اليوم',
      body_other: 'بقي {{count}} ذِكر لبلوغ هدف اليوم',
    },
    inactivity3: {
      title: 'لحظة سكينة',
      body: 'كلمات يسيرة من الذِّكر خير بداية للعودة.',
    },
    inactivity7: {
      title: 'متى شئت',
      body: 'عدّادك على حاله كما تركته.',
    },
    inactivity14: {
      title: 'بداية يسيرة',
      body: 'تكفي تسبيحة واحدة لتبدأ من جديد.',
    },
    inactivity30: {
      title: 'مرحبًا بك في كل وقت',
      body: 'سيتوقف التذكير الآن إلى أن تعود إلى العدّ.',
    },
  },
  activityTarget: 'من {{target}}',
};
