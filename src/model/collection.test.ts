import {normalizeSearchText} from '../utils/searchText';
import {CATALOGUE, findDhikr} from './catalogue';
import {filterCollection, getArabicPreview} from './collection';
import {CATEGORIES} from './dhikr';

describe('filterCollection', () => {
  it('lists every dhikr once without a filter', () => {
    const items = filterCollection(CATALOGUE, 'all', []);

    expect(items.map(({dhikr}) => dhikr)).toEqual(CATALOGUE);
  });

  it.each(CATEGORIES)('lists at least one dhikr under %s', category => {
    expect(filterCollection(CATALOGUE, category, [])).not.toEqual([]);
  });

  it('lists a dhikr under a further occasion, with that count', () => {
    const [item] = filterCollection(CATALOGUE, 'after_prayer', []);

    expect(item).toMatchObject({dhikr: {id: 'subhanallah'}, repeatCount: 33});
  });

  it('ignores a favourite id that the catalogue lacks', () => {
    const items = filterCollection(CATALOGUE, 'favourites', [
      'unknown-id',
      'hasbunallah',
    ]);

    expect(items.map(({dhikr}) => dhikr.id)).toEqual(['hasbunallah']);
  });
});

describe('getArabicPreview', () => {
  it('leaves a short text unchanged', () => {
    const dhikr = findDhikr('la-hawla-wa-la-quwwata')!;

    expect(getArabicPreview(dhikr)).toBe(dhikr.arabic);
  });

  it('ends a long text with a whole word and an ellipsis', () => {
    const dhikr = findDhikr('last-two-verses-of-al-baqara')!;
    const expectedWords = dhikr.arabic.split(' ').slice(0, 7);

    expect(getArabicPreview(dhikr)).toBe(`${expectedWords.join(' ')}…`);
  });

  it('never ends inside "there is no god but"', () => {
    const previews = CATALOGUE.map(getArabicPreview).map(normalizeSearchText);

    expect(previews.filter(text => / و?لا( اله( الا)?)?$/.test(text))).toEqual(
      [],
    );
  });

  it.each([
    ['al-ikhlas', 'قل هو الله'],
    ['al-falaq-after-prayer', 'قل اعوذ برب الفلق'],
    ['an-nas-after-prayer', 'قل اعوذ برب الناس'],
    ['last-two-verses-of-al-baqara', 'امن الرسول'],
    ['leaving-home', 'بسم الله'],
  ])('starts %s with its own words', (dhikrId, expectedStart) => {
    const preview = getArabicPreview(findDhikr(dhikrId)!);

    expect(normalizeSearchText(preview)).toMatch(
      new RegExp(`^${expectedStart}`),
    );
  });
});
