import type {Translation} from '../translation';

export const reader: Translation<'reader', 'ar'> = {
  text: 'النص',
  textOptions: 'خيارات النص',
  smallerText: 'تصغير الخط',
  largerText: 'تكبير الخط',
  parts: {
    arabic: 'نص الذِّكر',
    pronunciation: 'النطق',
    meaning: 'المعنى',
  },
  virtueAndSource: 'الفضل والمصدر',
  source: 'المصدر',
  more: 'المزيد',
};
