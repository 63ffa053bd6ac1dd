// Hermes lacks Intl.PluralRules; without it i18next drops four Arabic forms.
import 'intl-pluralrules';
import {createInstance, type FormatterModule, type i18n} from 'i18next';
import {
  LANGUAGES,
  selectLanguage,
  type Language,
} from '../model/settings/language';
import {formatNumber} from './formatNumber';
import {RESOURCES} from './resources';

/** Writes every interpolated number in the digits of the current language. */
const numberFormatter: FormatterModule = {
  type: 'formatter',
  init: () => undefined,
  add: () => undefined,
  addCached: () => undefined,
  format: (value, _format, language = 'en') =>
    typeof value === 'number'
      ? formatNumber(value, selectLanguage([language]))
      : value,
};

export function createI18n(language: Language): i18n {
  const instance = createInstance().use(numberFormatter);
  instance.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: Object.fromEntries(
      LANGUAGES.map(code => [code, {translation: RESOURCES[code]}]),
    ),
    interpolation: {escapeValue: false, alwaysFormat: true},
  });
  return instance;
}
