import {LANGUAGES} from '../model/settings/language';
import {getLocale} from '../model/settings/locale';
import {createI18n} from './createI18n';
import {prepareCountText} from './prepareCountText';

const KEYS = [
  'common.countOfTotal',
  'common.remaining',
  'common.todayProgress',
] as const;
const VALUES = [0, 7, 12_345];

describe.each(LANGUAGES)('in %s', language => {
  it.each(KEYS)('gives the same texts for %s as translating each', key => {
    const {t} = createI18n(language);

    const getText = prepareCountText(t, getLocale(language), key, 1000);

    expect(VALUES.map(getText)).toEqual(
      VALUES.map(value => t(key, {value, total: 1000})),
    );
  });
});
