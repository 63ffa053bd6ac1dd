import {createInstance} from 'i18next';
import {RESOURCES} from '../../src/i18n/resources';

/** Looks up a dotted key, such as `home.title`; throws when it is missing. */
export type Translate = (
  key: string,
  values?: Record<string, string | number>,
) => string;

export function createTranslate(language: keyof typeof RESOURCES): Translate {
  const i18n = createInstance({
    lng: language,
    resources: {[language]: {translation: RESOURCES[language]}},
    initAsync: false,
    interpolation: {escapeValue: false},
    parseMissingKeyHandler: key => {
      throw new Error(`Translation key "${key}" is missing in "${language}".`);
    },
  });
  i18n.init();
  return i18n.t as Translate;
}
