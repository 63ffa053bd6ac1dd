import type {Translation} from '../translation';

export const settings: Translation<'settings', 'ar'> = {
  groups: {goal: 'الهدف والتذكير', preferences: 'التفضيلات', data: 'بياناتك'},
  dailyGoal: 'الهدف اليومي',
  goalLabel: 'عدد الأذكار في اليوم',
  goalHint: 'يسري من اليوم، وتحتفظ الأيام السابقة بأهدافها.',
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
