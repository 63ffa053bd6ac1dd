// Model-labelled queries, each with the dhikrs that would answer it.
import queries from '../../../test/fixtures/search-queries.json';
import {LANGUAGES, type Language} from '../settings/language';
import {listDhikrs, listNamesOfAllah} from './catalogue';
import {createDhikrSearch} from './dhikrSearch';

const DHIKRS = [...listDhikrs(), ...listNamesOfAllah()];
const SEARCHES = Object.fromEntries(
  LANGUAGES.map(language => [
    language,
    createDhikrSearch(DHIKRS, language, collection => collection),
  ]),
);

function searchIds(query: string, language: Language = 'en') {
  return SEARCHES[language].search(query).map(({dhikr}) => dhikr.id);
}

describe.each(LANGUAGES)('in %s', language => {
  it('answers each sample query in the first three rows', () => {
    const missedQueries = Object.entries(queries[language]).filter(
      ([query, expectedIds]) =>
        !searchIds(query, language)
          .slice(0, 3)
          .some(id => expectedIds.includes(id)),
    );

    expect(missedQueries).toEqual([]);
  });

  it('ranks each dhikr first for its exact title', () => {
    const missedIds = listDhikrs()
      .filter(({id, titles}) => searchIds(titles[language], language)[0] !== id)
      .map(({id}) => id);

    expect(missedIds).toEqual([]);
  });
});

it('ranks each dhikr first for its pasted Arabic', () => {
  const missedIds = listDhikrs()
    .filter(({id, arabic}) => searchIds(arabic)[0] !== id)
    .map(({id}) => id);

  expect(missedIds).toEqual([]);
});

it.each(['', '   ', '.*('])('lists every dhikr once for "%s"', query => {
  expect(searchIds(query)).toEqual(DHIKRS.map(({id}) => id));
});

it.each([
  ['subhan allah', 'subhanallah'],
  ['Sübhânallah', 'subhanallah'],
  ['subhaanallaah', 'subhanallah'],
  ['elhamdulillah', 'alhamdulillah'],
  ['ayatul kursi', 'ayat-al-kursi'],
  ['astagfirullah', 'astaghfirullah'],
  ['لا حول ولا قوه', 'la-hawla-wa-la-quwwata'],
  ['mosque leaving', 'leaving-the-mosque'],
  ['2:255', 'ayat-al-kursi'],
])('ranks first for "%s" the dhikr %s', (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

it.each<[string, Language, string]>([
  ['sleep', 'en', 'before-sleep'],
  ['morning adhkar', 'en', 'morning'],
  ['namaz tesbihatı', 'tr', 'after-prayer'],
  ['أذكار المساء', 'ar', 'evening'],
])('finds for "%s" in %s the category %s', (query, language, category) => {
  const expectedIds = DHIKRS.filter(dhikr =>
    dhikr.categories.includes(category),
  ).map(({id}) => id);

  expect(searchIds(query, language)).toEqual(
    expect.arrayContaining(expectedIds),
  );
});

it('returns the occasion that matches', () => {
  const [{dhikr, occasion}] = SEARCHES.en.search('black stone');

  expect([dhikr.id, occasion.id]).toEqual([
    'allahu-akbar',
    'takbir-at-the-black-stone',
  ]);
});

it('searches the meaning in the interface language', () => {
  expect(searchIds('noksanlıktan', 'tr')).toContain('subhanallah');
});

it('finds a word from deep inside a recitation', () => {
  expect(searchIds('kursiyyuhu')).toEqual(['ayat-al-kursi']);
});

it('finds nothing for a script that the catalogue lacks', () => {
  expect(searchIds('молитва')).toEqual([]);
});
