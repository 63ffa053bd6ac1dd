import type {Translation} from '../translation';

export const longTermGoal: Translation<'longTermGoal', 'ar'> = {
  title: 'هدف طويل المدى',
  listTitle: 'الأهداف طويلة المدى',
  create: 'هدف جديد طويل المدى',
  showAll: 'عرض كل الأهداف',
  moreToday: 'بقي {{value}} لإتمام مقدار اليوم',
  onCourse: 'أتممت مقدار اليوم',
  remainingToday: 'بقي اليوم {{value}}',
  doneToday: 'تمّ مقدار اليوم',
  pace: '{{value}} يوميًا للإتمام بحلول {{date}}',
  dailyAmount: 'المقدار اليومي',
  dailyAverage: 'المتوسط',
  daysLeft: 'أيام متبقية',
  daysTaken: 'عدد الأيام',
  since: 'منذ {{date}}',
  completed: 'اكتمل الهدف',
  completedOn: 'اكتمل في {{date}}',
  acceptance: 'تقبّل الله منك',
  pastEndDate: {
    message:
      'مضى التاريخ الذي اخترته. كل ما عددته محفوظ، ويمكنك المتابعة على مهل.',
    action: 'اختيار تاريخ جديد',
  },
  form: {
    newTitle: 'هدف جديد',
    editTitle: 'تعديل الهدف',
    dhikr: 'الذِكر',
    dhikrRequired: 'اختر ذِكرًا لهذا الهدف.',
    total: 'المجموع',
    totalHint: 'أي عدد تختاره، حتى {{value}}.',
    endDate: 'تاريخ الانتهاء',
    noEndDate: 'بلا تاريخ',
    dailyAmount: '{{value}} يوميًا',
    initialCount: 'ما عددته سابقًا',
    initialCountHint: 'اختياري. ما عددته قبل اليوم الأول للهدف.',
    includedHint:
      'اختياري. ما عددته اليوم في التطبيق ({{value}}) محسوب، فلا تُضِفه هنا.',
    dayCount_zero: 'لا أيام',
    dayCount_one: 'يوم واحد',
    dayCount_two: 'يومان',
    dayCount_few: '{{count}} أيام',
    dayCount_many: '{{count}} يومًا',
    dayCount_other: '{{count}} يوم',
  },
  limit: {
    title: 'قائمة أهدافك ممتلئة',
    message:
      'الحد الأقصى للأهداف غير المكتملة {{value}}. أتمّ أحدها أو احذفه لتبدأ هدفًا آخر.',
  },
  deletion: {
    label: 'حذف الهدف',
    title: 'حذف هذا الهدف؟',
    message: 'يبقى في السجل ما عددته في التطبيق.',
    confirm: 'حذف',
  },
  deleted: {
    title: 'حُذف هذا الهدف',
    message: 'يمكنك بدء هدف جديد من السجل.',
  },
};
