import type {Language} from '../model/settings/language';

/** Arabic takes a comma, since a middle dot looks like its digit zero. */
export function joinPhrases(phrases: string[], language: Language): string {
  return phrases.join(language === 'ar' ? '، ' : ' · ');
}
