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
  showSteps: 'يعرض قائمة الخطوات',
  credit: 'قرأتُه',
  creditHint: 'يحتسب ما بقي من هذه الخطوة',
  partial: 'تم تخطّي الباقي',
  optional: 'اختياري',
  startOver: 'البدء من جديد',
  restart: {
    title: 'هل تبدأ من جديد؟',
    formTitle: 'هل تغيّر الصيغة؟',
    message: 'ستبدأ من الخطوة الأولى، ويبقى ما عددته في مجموع يومك وفي السجل.',
    changeForm: 'تغيير الصيغة',
  },
  tesbihatOffer: {
    message:
      'اتبع الترتيب المقروء في المساجد، مع الصلاة على النبي وآية الكرسي.',
    accept: 'استخدام هذا الترتيب',
  },
  summary: {
    completed: {
      title: 'أتممت الذِّكر',
      message: 'تقبّل الله منك',
    },
    skipped: {
      title: 'تخطّيت أكثر الخطوات',
      message: 'لم يُحتسب مكتملًا اليوم، وما عددته محفوظ.',
    },
  },
};
