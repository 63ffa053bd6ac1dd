import type {Translation} from '../translation';

export const counter: Translation<'counter', 'ar'> = {
  freeDhikr: 'ذِكر مطلق',
  unknownDhikr: 'ذِكر آخر',
  count: 'العدّ',
  tapHint: 'انقر في أي مكان للعدّ',
  round: 'الدورة {{value}}',
  undo: 'تراجع',
  undoneOnDay: 'حُذفت نقرة من يوم آخر: {{day}}',
  scrollDown: 'تمرير النص إلى الأسفل',
  scrollToStart: 'العودة إلى أول النص',
  target: 'هدف الدورة',
  haptics: 'الاهتزاز',
  reset: 'تصفير',
  counters: 'العدّادات',
  menu: 'خيارات أخرى',
  finish: 'إنهاء',
  finishCaption: 'يُنهي هذا العدّ ويحفظه في سجلك.',
  finishConfirmation: {
    title: 'إنهاء هذا العدّاد؟',
    message: 'سيُزال «{{label}}» من عدّاداتك، ويبقى ما عددته في سجلك.',
    confirm: 'إنهاء وإزالة',
  },
  rename: {
    title: 'تغيير الاسم',
    hint: 'يبقى عدده وسجله كما هما.',
  },
  targetSheet: {
    title: 'هدف الدورة',
    label: 'العدد في كل دورة',
    hint: 'اتركه فارغًا للعدّ دون دورات.',
  },
  resetDialog: {
    title: 'تصفير العدّاد؟',
    message:
      'يعود العدّاد من {{value}} إلى الصفر. يبقى مجموع اليوم {{total}}، ولا يتغيّر سجلك.',
  },
  named: {
    title: 'عدّاداتي',
    add: 'عدّاد جديد',
    label: 'الاسم',
    placeholder: 'مثل: الاستغفار',
    hint: 'لكل اسم عدده الخاص.',
    start: 'بدء العدّ',
  },
  eyesClosed: {
    title: 'العدّ دون نظر',
    caption: 'تُظلم الشاشة، ومع كل نقرة اهتزاز أو صوت.',
    exitHint: 'اضغط هنا مطولًا للخروج',
    exit: 'الخروج من العدّ دون نظر',
  },
};
