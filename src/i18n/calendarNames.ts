import type {Language} from '../model/settings/language';

interface CalendarNames {
  /** Weekday lists start on Sunday. */
  weekdays: string[];
  shortWeekdays: string[];
  weekdayInitials: string[];
  months: string[];
  shortMonths: string[];
  hijriMonths: string[];
  /** Before noon, then after noon. */
  dayPeriods: string[];
}

function splitNames(names: string): string[] {
  return names.split('|');
}

const ARABIC_WEEKDAYS = splitNames(
  'الأحد|الاثنين|الثلاثاء|الأربعاء|الخميس|الجمعة|السبت',
);
const ARABIC_MONTHS = splitNames(
  'يناير|فبراير|مارس|أبريل|مايو|يونيو|يوليو|أغسطس|سبتمبر|أكتوبر|نوفمبر|ديسمبر',
);

// Hermes formats dates through each platform's own data and a cached time
// zone; these tables give the same text on every device.
export const CALENDAR_NAMES: Record<Language, CalendarNames> = {
  en: {
    weekdays: splitNames(
      'Sunday|Monday|Tuesday|Wednesday|Thursday|Friday|Saturday',
    ),
    shortWeekdays: splitNames('Sun|Mon|Tue|Wed|Thu|Fri|Sat'),
    weekdayInitials: splitNames('S|M|T|W|T|F|S'),
    months: splitNames(
      'January|February|March|April|May|June|July|August|September|October|November|December',
    ),
    shortMonths: splitNames('Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec'),
    hijriMonths: splitNames(
      'Muharram|Safar|Rabi‘ al-Awwal|Rabi‘ al-Akhir|Jumada al-Ula|Jumada al-Akhirah|Rajab|Sha‘ban|Ramadan|Shawwal|Dhul-Qa‘dah|Dhul-Hijjah',
    ),
    dayPeriods: splitNames('AM|PM'),
  },
  tr: {
    weekdays: splitNames(
      'Pazar|Pazartesi|Salı|Çarşamba|Perşembe|Cuma|Cumartesi',
    ),
    shortWeekdays: splitNames('Paz|Pzt|Sal|Çar|Per|Cum|Cmt'),
    weekdayInitials: splitNames('P|P|S|Ç|P|C|C'),
    months: splitNames(
      'Ocak|Şubat|Mart|Nisan|Mayıs|Haziran|Temmuz|Ağustos|Eylül|Ekim|Kasım|Aralık',
    ),
    shortMonths: splitNames('Oca|Şub|Mar|Nis|May|Haz|Tem|Ağu|Eyl|Eki|Kas|Ara'),
    hijriMonths: splitNames(
      'Muharrem|Safer|Rebiülevvel|Rebiülahir|Cemaziyelevvel|Cemaziyelahir|Recep|Şaban|Ramazan|Şevval|Zilkade|Zilhicce',
    ),
    dayPeriods: splitNames('ÖÖ|ÖS'),
  },
  ar: {
    weekdays: ARABIC_WEEKDAYS,
    shortWeekdays: ARABIC_WEEKDAYS,
    weekdayInitials: splitNames('ح|ن|ث|ر|خ|ج|س'),
    months: ARABIC_MONTHS,
    shortMonths: ARABIC_MONTHS,
    hijriMonths: splitNames(
      'محرم|صفر|ربيع الأول|ربيع الآخر|جمادى الأولى|جمادى الآخرة|رجب|شعبان|رمضان|شوال|ذو القعدة|ذو الحجة',
    ),
    dayPeriods: splitNames('ص|م'),
  },
};
