import {createI18n} from '../../src/i18n/createI18n';
import type {Language} from '../../src/model/settings/language';

/** Looks up a dotted key, such as `home.title`; throws when it is missing. */
export type Translate = (
  key: string,
  values?: Record<string, string | number>,
) => string;

export function createTranslate(
  language: Language,
  region?: string,
): Translate {
  const i18n = createI18n(language, region);
  i18n.options.parseMissingKeyHandler = key => {
    throw new Error(`Translation key "${key}" is missing in "${language}".`);
  };
  return i18n.t as Translate;
}
