import type {Translation} from '../translation';

export const sequence: Translation<'sequence', 'ar'> = {
  afterPrayer: {
    fajr: 'بعد صلاة الفجر',
    dhuhr: 'بعد صلاة الظهر',
    asr: 'بعد صلاة العصر',
    maghrib: 'بعد صلاة المغرب',
    isha: 'بعد صلاة العشاء',
    none: 'بعد الصلاة',
  },
  routines: {
    waking: 'أذكار الاستيقاظ',
    morning: 'أذكار الصباح',
    evening: 'أذكار المساء',
    sleep: 'أذكار النوم',
  },
  unknownRoutine: 'وِرد',
  forms: {
    'post-prayer': 'التسبيح',
    'post-prayer-full': 'الأذكار كاملة',
    'post-prayer-tesbihat': 'التسبيحات التركية',
  },
  formCaptions: {
    'post-prayer': '٣٣ و٣٣ و٣٤',
    'post-prayer-full': 'الاستغفار، و٣٣ من كل ذِكر، والتهليل، والأدعية',
    'post-prayer-tesbihat': 'كما تُقرأ جماعةً في مساجد تركيا',
  },
  options: {
    title: 'بعد الصلاة',
    open: 'تغيير الصلاة أو الصيغة',
    prayer: 'الصلاة',
    form: 'الصيغة',
  },
  step: 'الخطوة {{step}} من {{total}}',
  next: 'التالي: {{title}}',
  lastStep: 'الخطوة الأخيرة',
  skip: 'تخطٍّ',
  skipped: 'تم تخطّيه',
  summary: {
    title: 'أتممت الذِّكر',
    message: 'تقبّل الله منك',
    skippedTitle: 'تخطّيت جميع الخطوات',
    skippedMessage: 'يمكنك البدء من جديد متى شئت',
  },
};
