import type {Translation} from '../translation';

export const counter: Translation<'counter', 'ar'> = {
  freeDhikr: 'ذِكر مطلق',
  unknownDhikr: 'ذكر آخر',
  count: 'عُدّ',
  tapHint: 'انقر في أي مكان للعدّ',
  round: 'الدورة {{value}}',
  undo: 'تراجع',
  target: 'الهدف',
  haptics: 'الاهتزاز',
  reset: 'تصفير',
  counters: 'العدّادات',
  menu: 'خيارات أخرى',
  finish: 'إنهاء',
  finishCaption: 'يُنهي هذا العدّ ويحفظه في سجلك.',
  targetSheet: {
    title: 'الهدف',
    label: 'العدد في كل دورة',
    hint: 'اتركه فارغًا للعدّ دون هدف.',
  },
  resetDialog: {
    title: 'تصفير العدّاد؟',
    message:
      'يبدأ العدّاد من الصفر، ويبقى ما عددته ({{value}}) في مجموعك اليومي وسجلك.',
  },
  named: {
    title: 'عدّاداتي',
    add: 'عدّاد جديد',
    label: 'الاسم',
    placeholder: 'مثل: الصلاة على النبي',
    hint: 'لكل اسم عدده الخاص.',
    start: 'ابدأ العدّ',
  },
  eyesClosed: {
    title: 'العدّ دون نظر',
    caption: 'تُظلم الشاشة وتشعر باهتزاز مع كل نقرة.',
    exitHint: 'اضغط هنا مطولًا للخروج',
    exit: 'الخروج من العدّ دون نظر',
  },
};
