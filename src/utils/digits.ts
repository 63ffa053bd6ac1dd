const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const PERSIAN_DIGITS = '۰۱۲۳۴۵۶۷۸۹';

export function toArabicIndicDigits(text: string): string {
  return text.replace(/\d/g, digit => ARABIC_INDIC_DIGITS[Number(digit)]);
}

export function toLatinDigits(text: string): string {
  return text
    .replace(/[٠-٩]/g, digit => String(ARABIC_INDIC_DIGITS.indexOf(digit)))
    .replace(/[۰-۹]/g, digit => String(PERSIAN_DIGITS.indexOf(digit)));
}
