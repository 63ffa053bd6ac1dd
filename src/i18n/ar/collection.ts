import type {Translation} from '../translation';

export const collection: Translation<'collection', 'ar'> = {
  search: 'البحث في الأذكار',
  searchPlaceholder: 'ابحث بكلمة أو مناسبة',
  shortSearchPlaceholder: 'بحث',
  clearSearch: 'مسح البحث',
  filters: {
    all: 'الكل',
    favourites: 'المفضلة',
    mine: 'إضافاتي',
  },
  onlyAfterPrayer: {
    fajr: 'بعد صلاة الفجر',
    maghrib: 'بعد صلاة المغرب',
    witr: 'بعد الوتر',
  },
  repeatCount_zero: '{{count}} مرة',
  repeatCount_one: 'مرة واحدة',
  repeatCount_two: 'مرتان',
  repeatCount_few: '{{count}} مرات',
  repeatCount_many: '{{count}} مرة',
  repeatCount_other: '{{count}} مرة',
  favourite: 'في المفضلة',
  count: 'بدء العدّ',
  total: 'المجموع',
  furtherOccasions: 'مواضع أخرى',
  placeholder: 'سمِّ الشخص أو الحاجة بدلًا من',
  share: 'مشاركة',
  shareFailed: 'تعذّرت مشاركة النص. أعد المحاولة.',
  names: {
    title: 'أسماء الله',
    source: 'الفضل والمصدر',
    grades:
      'حديث فضل الأسماء صحيح، أما سردها هذا فمن رواية الترمذي، وهي ضعيفة.',
  },
  noMatch: {
    title: 'لم نجد ذِكرًا مطابقًا',
    message: 'جرّب كلمة أقصر، أو كتابة أخرى، أو كلمة من المعنى.',
    action: 'عرض كل الأذكار',
  },
  noFavourites: {
    title: 'لا أذكار في المفضلة بعد',
    message: 'افتح ذِكرًا وانقر على القلب ليظهر هنا.',
  },
};
