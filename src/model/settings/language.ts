export const LANGUAGES = ['en', 'tr', 'ar'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Returns the first supported language among `languageTags`, else English. */
export function selectLanguage(languageTags: string[]): Language {
  const matches = languageTags.flatMap(tag =>
    LANGUAGES.filter(language => tag.split('-')[0].toLowerCase() === language),
  );
  return matches[0] ?? 'en';
}

export function isRightToLeft(language: Language): boolean {
  return language === 'ar';
}
