import type {Translation} from '../translation';

export const settings: Translation<'settings', 'ar'> = {
  groups: {
    goal: 'الهدف والتذكير',
    day: 'يومك',
    preferences: 'التفضيلات',
    data: 'بياناتك',
  },
  dailyGoal: 'الهدف اليومي',
  goalLabel: 'عدد الأذكار في اليوم',
  goalHint: 'يسري من اليوم، وتحتفظ الأيام السابقة بأهدافها.',
  location: {
    title: 'استخدام موقعي',
    update: 'تحديث موقعي',
    statuses: {
      off: 'تُقدَّر أوقات الصلاة من منطقتك الزمنية، وموقعك التقريبي يزيدها دقة.',
      on: 'يبقى موقعك التقريبي على هذا الجهاز وحده.',
      travelled:
        'تغيّرت منطقتك الزمنية، فتُقدَّر الأوقات منها إلى أن تحدّث موقعك.',
      locating: 'جارٍ تحديد موقعك…',
      denied:
        'ليس لدى «ذاكر» إذن باستخدام موقعك. يمكنك السماح بذلك من إعدادات النظام.',
      unavailable:
        'تعذّر تحديد موقعك. تأكّد من تفعيل خدمات الموقع ثم أعد المحاولة.',
    },
  },
  language: 'اللغة',
  appearance: 'المظهر',
  appearances: {system: 'حسب النظام', light: 'فاتح', dark: 'داكن'},
  arabicTextSize: 'حجم خط الأذكار',
  arabicTextSizes: {
    small: 'صغير',
    medium: 'متوسط',
    large: 'كبير',
    extraLarge: 'كبير جدًا',
  },
  haptics: 'الاهتزاز',
  sound: 'الصوت',
  soundCaption: 'صوت خفيف مع كل نقرة، ولا يُسمع في الوضع الصامت.',
  backup: 'النسخ الاحتياطي',
  about: 'عن «ذاكر»',
};
