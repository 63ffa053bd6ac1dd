import {CATALOGUE} from './catalogue';
import {createDhikrSearch} from './dhikrSearch';
import {LANGUAGES, type Language} from './language';

function searchIds(query: string, language: Language = 'en') {
  return createDhikrSearch(CATALOGUE, language)(query).map(({id}) => id);
}

describe('createDhikrSearch', () => {
  it.each(['', '   ', '.*('])('lists every dhikr for "%s"', query => {
    expect(searchIds(query)).toHaveLength(CATALOGUE.length);
  });

  it.each([
    ['subhan allah', 'subhanallah'],
    ['Sübhânallah', 'subhanallah'],
    ['elhamdulillah', 'alhamdulillah'],
    ['ayatul kursi', 'ayat-al-kursi'],
    ['subhaanallaah', 'subhanallah'],
    ['astagfirullah', 'astaghfirullah'],
    ['ayetel kürsi', 'ayat-al-kursi'],
    ['sayyid al-istighfar', 'sayyid-al-istighfar'],
    ['لا حول ولا قوه', 'la-hawla-wa-la-quwwata'],
    ['heavy load', 'last-two-verses-of-al-baqara'],
    ['mosque leaving', 'leaving-the-mosque'],
  ])('ranks first for "%s" the dhikr %s', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  it('ranks a title match above an earlier match in the meaning', () => {
    const ids = searchIds('mercy');

    expect(ids[0]).toBe('allahumma-rahmataka-arju');
    expect(ids).toContain('allahumma-inni-zalamtu-nafsi');
  });

  it('searches the meaning in the interface language', () => {
    expect(searchIds('noksanlıktan', 'tr')).toContain('subhanallah');
  });

  it('does not match a short word by its consonants', () => {
    expect(searchIds('marcy')).toEqual([]);
  });

  it('finds nothing for a script that the catalogue lacks', () => {
    expect(searchIds('молитва')).toEqual([]);
  });

  it.each(LANGUAGES)('finds each dhikr by its full texts in %s', language => {
    const searchDhikrs = createDhikrSearch(CATALOGUE, language);

    const missedDhikrs = CATALOGUE.filter(dhikr =>
      [dhikr.titles[language], dhikr.arabic, dhikr.transliteration].some(
        query => !searchDhikrs(query).includes(dhikr),
      ),
    );

    expect(missedDhikrs).toEqual([]);
  });

  it('reads no text before the first non-blank query', () => {
    const getArabic = jest.fn(() => CATALOGUE[0].arabic);
    const dhikr = Object.defineProperty({...CATALOGUE[0]}, 'arabic', {
      get: getArabic,
    });

    createDhikrSearch([dhikr], 'en')('');

    expect(getArabic).not.toHaveBeenCalled();
  });
});
