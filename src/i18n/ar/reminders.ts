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
  practice: {
    row: 'تذكيرات الأوراد والأذكار',
    title: 'التذكيرات',
    reminder: 'التذكير',
    add: 'إضافة تذكير',
    edit: 'تعديل التذكير: {{title}}، {{rule}}',
    switch: 'تذكير: {{title}}، {{rule}}',
    delete: 'حذف هذا التذكير',
    hint: 'يفتح كل تذكير وِرده أو ذِكره، ولا يصلك إن كنت قد أتممته. التفعيل والإيقاف يخصّان هذا الجهاز وحده.',
    limitReached:
      'الحد الأقصى لعدد التذكيرات {{maxCount}}. احذف أحدها لتضيف غيره.',
    empty: {
      title: 'لكل ذِكر وقته',
      message:
        'نذكّرك بوِرد أو ذِكر أو هدف طويل المدى، في وقت تختاره أو بعد الصلاة.',
    },
    offer: {
      title: 'هل نذكّرك في المرة القادمة؟',
      message: 'لن يصلك التذكير إن كنت قد أتممت وِردك.',
    },
    chooseDhikr: 'اختيار ذِكر',
    groups: {routine: 'الأوراد', goal: 'الأهداف طويلة المدى'},
    timingKinds: {prayer: 'بعد صلاة', clock: 'في وقت محدد'},
    offset: 'الدقائق بعد دخول الوقت',
    dayRequired: 'اختر يومًا واحدًا على الأقل.',
    afterPrayer_zero: 'عند {{prayer}} تقريبًا',
    afterPrayer_one: 'بعد {{prayer}} بنحو دقيقة',
    afterPrayer_two: 'بعد {{prayer}} بنحو دقيقتين',
    afterPrayer_few: 'بعد {{prayer}} بنحو {{count}} دقائق',
    afterPrayer_many: 'بعد {{prayer}} بنحو {{count}} دقيقة',
    afterPrayer_other: 'بعد {{prayer}} بنحو {{count}} دقيقة',
    tomorrow: 'غدًا',
    nextTime: {
      prayer: '{{day}} نحو الساعة {{time}}',
      clock: '{{day}} الساعة {{time}}',
    },
    noNextTime: 'لم يبقَ ما نذكّرك به في هذه الأيام.',
    off: 'هذا التذكير متوقف على هذا الجهاز.',
    goalEnded: 'متوقف لانتهاء هذا الهدف',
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
    practice: {
      afterPrayer: 'لحظات من الذِّكر بعد صلاتك.',
      routine: 'وِردك بانتظارك متى شئت.',
      dhikr: 'لحظة لهذا الذِّكر.',
      goal: 'قليل اليوم يقرّبك من هدفك طويل المدى.',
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
