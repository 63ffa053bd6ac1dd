import type {Language} from './language';

/** The interface language, with the way in which it writes numbers. */
export interface Locale {
  language: Language;
  /** CLDR's names: `latn` writes 123 and `arab` writes ١٢٣. */
  numberingSystem: 'latn' | 'arab';
  groupSeparator: string;
}

const DEFAULT_LOCALES: Record<Language, Locale> = {
  en: {language: 'en', numberingSystem: 'latn', groupSeparator: ','},
  tr: {language: 'tr', numberingSystem: 'latn', groupSeparator: '.'},
  ar: {language: 'ar', numberingSystem: 'arab', groupSeparator: '٬'},
};

/** The regions whose Arabic has Latin digits in CLDR, with their separators. */
const LATIN_DIGIT_GROUP_SEPARATORS: Partial<Record<string, string>> = {
  AE: ',',
  DZ: '.',
  EH: ',',
  LY: '.',
  MA: '.',
  TN: '.',
};

/** Returns the region of the user's Arabic language tag, else `deviceRegion`. */
export function selectRegion(
  languageTags: string[],
  deviceRegion: string,
): string {
  const arabicRegions = languageTags.flatMap(
    tag => /^ar(?:-\w{4})?-([A-Z]{2})\b/.exec(tag)?.[1] ?? [],
  );
  return arabicRegions[0] ?? deviceRegion;
}

/** `region` is an ISO 3166 code; without it, the language's default applies. */
export function getLocale(language: Language, region?: string): Locale {
  const groupSeparator = region && LATIN_DIGIT_GROUP_SEPARATORS[region];
  return language === 'ar' && groupSeparator
    ? {language, numberingSystem: 'latn', groupSeparator}
    : DEFAULT_LOCALES[language];
}
