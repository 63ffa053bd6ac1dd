// Hermes lacks Intl.PluralRules; without it i18next drops four Arabic forms.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/tr.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import {createInstance, type FormatterModule, type i18n} from 'i18next';
import {
  LANGUAGES,
  selectLanguage,
  type Language,
} from '../model/settings/language';
import {getLocale} from '../model/settings/locale';
import {toLatinDigits} from '../utils/digits';
import {formatNumber} from './formatNumber';
import {RESOURCES} from './resources';
import {isolateText} from './textDirection';

/** Formats every interpolated number, and isolates every interpolated text. */
function createFormatter(region: string | undefined): FormatterModule {
  return {
    type: 'formatter',
    init: () => undefined,
    add: () => undefined,
    addCached: () => undefined,
    format: (value, _format, languageTag = 'en') => {
      const language = selectLanguage([languageTag]);
      if (typeof value === 'number') {
        return formatNumber(value, getLocale(language, region));
      }
      return typeof value === 'string' ? isolateText(value, language) : value;
    },
  };
}

/** The Arabic files are written in Arabic-Indic digits, which some regions do not use. */
function getTexts(language: Language, region: string | undefined): object {
  const texts = RESOURCES[language];
  return language === 'ar' &&
    getLocale(language, region).numberingSystem === 'latn'
    ? JSON.parse(toLatinDigits(JSON.stringify(texts)))
    : texts;
}

export function createI18n(language: Language, region?: string): i18n {
  const instance = createInstance().use(createFormatter(region));
  instance.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: Object.fromEntries(
      LANGUAGES.map(code => [code, {translation: getTexts(code, region)}]),
    ),
    interpolation: {escapeValue: false, alwaysFormat: true},
  });
  return instance;
}
