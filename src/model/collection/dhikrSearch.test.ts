import {findDhikr, listDhikrs} from './catalogue';
import {createDhikrSearch} from './dhikrSearch';
import {LANGUAGES, type Language} from '../settings/language';
import {DHIKR_KEYWORDS} from './searchKeywords';

function searchIds(query: string, language: Language = 'en') {
  return createDhikrSearch(listDhikrs(), language)(query).map(({id}) => id);
}

describe('createDhikrSearch', () => {
  it.each(['', '   ', '.*('])('lists every dhikr for "%s"', query => {
    expect(searchIds(query)).toHaveLength(listDhikrs().length);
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

  it.each<[string, Language, string]>([
    ['takbir', 'en', 'allahu-akbar'],
    ['durood', 'en', 'salawat-ibrahimiyya'],
    ['dua for sickness', 'en', 'refuge-from-pain'],
    ['2:255', 'en', 'ayat-al-kursi'],
    ['Bukhari 6405', 'en', 'subhanallahi-wa-bihamdihi'],
    ['şifa', 'tr', 'refuge-from-pain'],
    ['yemek duası', 'tr', 'after-eating'],
    ['المعوذتين', 'ar', 'an-nas-after-prayer'],
    ['دعاء ذي النون', 'ar', 'dua-of-yunus'],
  ])('finds for "%s" in %s the dhikr %s', (query, language, expectedId) => {
    expect(searchIds(query, language)).toContain(expectedId);
  });

  it.each<[string, Language, string]>([
    ['sleep', 'en', 'before-sleep'],
    ['morning adhkar', 'en', 'morning'],
    ['istighfar', 'en', 'forgiveness'],
    ['namaz tesbihatı', 'tr', 'after-prayer'],
    ['أذكار المساء', 'ar', 'evening'],
  ])('finds for "%s" in %s the category %s', (query, language, category) => {
    const expectedIds = listDhikrs()
      .filter(dhikr => dhikr.categories.includes(category))
      .map(({id}) => id);

    expect(searchIds(query, language)).toEqual(
      expect.arrayContaining(expectedIds),
    );
  });

  it('matches a query of only stop words as text', () => {
    const ids = searchIds('dua');

    expect(ids).toContain('dua-of-yunus');
    expect(ids).not.toContain('subhanallah');
  });

  it('has keywords only for ids of the catalogue', () => {
    expect(Object.keys(DHIKR_KEYWORDS).filter(id => !findDhikr(id))).toEqual(
      [],
    );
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
    const searchDhikrs = createDhikrSearch(listDhikrs(), language);

    const missedDhikrs = listDhikrs().filter(dhikr =>
      [dhikr.titles[language], dhikr.arabic, dhikr.transliteration].some(
        query => !searchDhikrs(query).includes(dhikr),
      ),
    );

    expect(missedDhikrs).toEqual([]);
  });

  it('reads no text before the first non-blank query', () => {
    const getArabic = jest.fn(() => listDhikrs()[0].arabic);
    const dhikr = Object.defineProperty({...listDhikrs()[0]}, 'arabic', {
      get: getArabic,
    });

    createDhikrSearch([dhikr], 'en')('');

    expect(getArabic).not.toHaveBeenCalled();
  });
});
