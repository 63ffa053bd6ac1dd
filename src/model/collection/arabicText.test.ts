import {normalizeSearchText} from '../../utils/searchText';
import {getArabicPreview, getRecitationText} from './arabicText';
import {findDhikr, listDhikrs} from './catalogue';

const CATALOGUE = listDhikrs();

describe('getRecitationText', () => {
  it('gives the basmala of a surah its own line', () => {
    const [firstLine] = getRecitationText(findDhikr('al-ikhlas')!).split('\n');

    expect(normalizeSearchText(firstLine)).toBe('بسم الله الرحمن الرحيم');
  });

  it('changes no word of any dhikr', () => {
    const wordLists = CATALOGUE.map(dhikr =>
      getRecitationText(dhikr).split(/\s/),
    );

    expect(wordLists).toEqual(CATALOGUE.map(dhikr => dhikr.arabic.split(/\s/)));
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
