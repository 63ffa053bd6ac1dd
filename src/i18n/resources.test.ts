import {LANGUAGES} from '../model/settings/language';
import {RESOURCES} from './resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function listEntries(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listEntries(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text) {
  return (text.match(/{{\w+}}/g) ?? []).sort();
}

const ENGLISH_ENTRIES = listEntries(RESOURCES.en);

describe.each(LANGUAGES)('%s', language => {
  const texts = Object.fromEntries(listEntries(RESOURCES[language]));

  it('has the English keys, with each of its own plural forms', () => {
    const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = ENGLISH_ENTRIES.flatMap(([key]) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map(form => key.replace(PLURAL_SUFFIX, `_${form}`))
        : [key],
    );

    expect(new Set(Object.keys(texts))).toEqual(new Set(expectedKeys));
  });

  it('has the English placeholders', () => {
    // The singular may spell its number out.
    const differingKeys = ENGLISH_ENTRIES.filter(
      ([key, text]) =>
        !key.endsWith('_one') &&
        String(listPlaceholders(text)) !== String(listPlaceholders(texts[key])),
    );

    expect(differingKeys).toEqual([]);
  });
});

it.each([
  ['ar', 'ذِكر', /(?<![نتي])ذكر/],
  ['ar', 'عدّاد', /(?<![أإ])عداد/],
  ['ar', 'أعد المحاولة', /حاول مرة أخرى/],
  ['ar', 'بياناتك', /سجلاتك/],
  ['tr', 'tekrar dene', /yeniden dene/i],
  ['tr', 'burayı basılı tutun', /buraya basılı/],
  ['tr', 'Tesbih ve dualar', /uzun tesbihat/i],
])('%s writes "%s", never %s', (language, _term, rejectedPattern) => {
  const entries = listEntries(RESOURCES[language]);

  expect(entries.filter(([, text]) => rejectedPattern.test(text))).toEqual([]);
});

it('labels no Arabic control with an imperative', () => {
  // A sentence ends with a full stop; these headings and prompts do not.
  const promptKeys = ['common.noStreak', 'home.goalCard.title'];
  const imperative = /^(ابدأ|احذف|أضف|اختر|زامن|تابع) [^.]*$/;

  const keys = listEntries(RESOURCES.ar)
    .filter(([, text]) => imperative.test(text))
    .map(([key]) => key);

  expect(keys).toEqual(promptKeys);
});

it('says in Arabic that an entry is deleted from that day’s record', () => {
  expect(RESOURCES.ar.history.deletion.message).toContain('من سجل ذلك اليوم');
});
