import type {Translation} from '../translation';

export const collection: Translation<'collection', 'ar'> = {
  search: 'البحث في الأذكار',
  searchPlaceholder: 'ابحث بكلمة أو معنى',
  shortSearchPlaceholder: 'بحث',
  clearSearch: 'مسح البحث',
  filters: {
    all: 'الكل',
    favourites: 'المفضلة',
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
  noMatch: {
    title: 'لم نجد ذِكرًا مطابقًا',
    message: 'جرّب كلمة أقصر، أو كتابة أخرى، أو كلمة من المعنى.',
    action: 'عرض كل الأذكار',
  },
  noFilterMatch: {
    title: 'لا نتائج في «{{filter}}»',
    message: 'جرّب كلمة أخرى، أو ابحث في الأذكار كلها.',
    action: 'البحث في كل الأذكار',
  },
  noFavourites: {
    title: 'لا أذكار في المفضلة بعد',
    message: 'افتح ذِكرًا وانقر على القلب ليظهر هنا.',
    action: 'تصفُّح الأذكار',
  },
};
