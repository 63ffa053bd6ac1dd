import type {TextStyle} from 'react-native';
import type {Language} from '../model/settings/language';
import type {ArabicTextSize} from '../model/settings/settings';

type FontWeight = 'Regular' | 'Medium' | 'SemiBold' | 'Bold';

const TYPE_SCALE = {
  largeTitle: {fontSize: 28, weight: 'Bold'},
  title: {fontSize: 22, weight: 'Bold'},
  heading: {fontSize: 17, weight: 'SemiBold'},
  bodyStrong: {fontSize: 15, weight: 'SemiBold'},
  body: {fontSize: 15, weight: 'Regular'},
  label: {fontSize: 13, weight: 'SemiBold'},
  caption: {fontSize: 13, weight: 'Regular'},
  smallStrong: {fontSize: 12, weight: 'SemiBold'},
  small: {fontSize: 12, weight: 'Medium'},
} satisfies Record<string, {fontSize: number; weight: FontWeight}>;

export type TextVariant = keyof typeof TYPE_SCALE;

export const MAX_FONT_SCALE = 2;
/** For text in a control of fixed size, such as a tab or a calendar day. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export const DHIKR_FONT_FAMILY = 'ScheherazadeNew-Regular';
/** Scheherazade New clips its vowel marks below about twice its size. */
export const DHIKR_LINE_HEIGHT_RATIO = 2.05;

export const ARABIC_TEXT_SCALES: Record<ArabicTextSize, number> = {
  small: 0.85,
  medium: 1,
  large: 1.2,
  extraLarge: 1.45,
};

/** The size of a dhikr's pronunciation and meaning. */
export const READING_FONT_SIZES: Record<ArabicTextSize, number> = {
  small: 14,
  medium: 15,
  large: 17,
  extraLarge: 19,
};

/** Sora's mean letter width in a long word, as a fraction of the font size. */
const LETTER_WIDTH_RATIO = 0.62;
/** The screen's margins, a card's padding and a row's accessory, in points. */
const TEXT_INSET = 96;

/** The greatest font scale at which each word of `text` fits on one line. */
export function getWholeWordFontScale(
  text: string,
  fontSize: number,
  windowWidth: number,
): number {
  const words = text.match(/[\p{L}’'/]+/gu) ?? [];
  const letterCount = Math.max(1, ...words.map(word => word.length));
  const wordWidth = letterCount * fontSize * LETTER_WIDTH_RATIO;
  return Math.max(1, (windowWidth - TEXT_INSET) / wordWidth);
}

export function getTextStyle(
  variant: TextVariant,
  language: Language,
  customFontSize?: number,
): TextStyle & {fontSize: number} {
  const {weight} = TYPE_SCALE[variant];
  const isArabic = language === 'ar';
  // Arabic letters look smaller than Latin ones of the same size.
  const fontSize =
    customFontSize ?? TYPE_SCALE[variant].fontSize + (isArabic ? 1 : 0);
  const latinLineHeightRatio = fontSize > 20 ? 1.28 : 1.45;
  return {
    fontFamily: `${isArabic ? 'IBMPlexSansArabic' : 'Sora'}-${weight}`,
    fontSize,
    lineHeight: Math.ceil(fontSize * (isArabic ? 1.55 : latinLineHeightRatio)),
  };
}
