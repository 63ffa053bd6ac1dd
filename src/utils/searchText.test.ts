import {createPhraseMatcher, normalizeSearchText} from './searchText';

describe('normalizeSearchText', () => {
  it.each([
    ['Turkish capitals', 'İSTİĞFAR', 'istigfar'],
    ['Turkish letters', 'ışık çöğü â', 'isik cogu a'],
    ['Arabic vowel marks', 'سُبْحَانَ اللَّهِ', 'سبحان الله'],
    ['tatweel and the superscript alef', 'الرَّحْمَـٰنِ', 'الرحمن'],
    ['alef forms', 'أ إ آ ٱ', 'ا ا ا ا'],
    ['ta marbuta and alef maqsura', 'قوة على', 'قوه علي'],
    ['Persian letter forms', 'کریم', 'كريم'],
    ['the Allah ligature', 'ﷲ', 'الله'],
    ['apostrophes', "a'udhu a’udhu aʿudhu", 'audhu audhu audhu'],
    ['direction marks', '\u200fالله\u200e', 'الله'],
    ['punctuation and spacing', '  al-Kursi,\n(2) ', 'al kursi 2'],
  ])('folds %s', (_description, text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });
});

describe('createPhraseMatcher', () => {
  it.each([
    ['subhan allah', 'subhanallah'],
    ['allahuakbar', 'allahu akbar'],
    ['حمد', 'الحمد لله'],
  ])('finds "%s" in "%s"', (phrase, text) => {
    expect(createPhraseMatcher(phrase)(text)).toBe(true);
  });

  it('rejects a match that spans words from the middle of one', () => {
    expect(createPhraseMatcher('rain')('mira inna')).toBe(false);
  });
});
