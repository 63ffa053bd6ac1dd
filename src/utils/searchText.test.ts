import {
  normalizeSearchText,
  reduceToConsonants,
  unifySpelling,
} from './searchText';

describe('normalizeSearchText', () => {
  it.each([
    ['Turkish capitals', 'İSTİĞFAR', 'istigfar'],
    ['Turkish letters', 'ışık çöğü â', 'isik cogu a'],
    ['Arabic vowel marks', 'سُبْحَانَ اللَّهِ', 'سبحان الله'],
    ['tatweel and the superscript alef', 'الرَّحْمَـٰنِ', 'الرحمن'],
    ['alef forms', 'أ إ آ ٱ', 'ا ا ا ا'],
    ['ta marbuta and alef maqsura', 'قوة على', 'قوه علي'],
    ['Persian letter forms', 'کریم', 'كريم'],
    ['Urdu letter forms', 'اللہ آیۃ', 'الله ايه'],
    ['the Uthmani hamza', 'ءَاتِنَا', 'اتنا'],
    ['the Allah ligature', 'ﷲ', 'الله'],
    ['apostrophes', "a'udhu a’udhu aʿudhu", 'audhu audhu audhu'],
    ['direction marks', '\u200fالله\u200e', 'الله'],
    ['punctuation and spacing', '  al-Kursi,\n(2) ', 'al kursi 2'],
  ])('folds %s', (_description, text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });
});

describe('unifySpelling', () => {
  it.each([
    ['durood', 'durud'],
    ['qunut', 'kunut'],
    ['salawaat', 'salavat'],
    ['للسفر', 'السفر'],
  ])('gives "%s" the form of "%s"', (word, otherWord) => {
    expect(unifySpelling(word)).toBe(unifySpelling(otherWord));
  });

  it('keeps the digits of a number', () => {
    expect(unifySpelling('255')).toBe('255');
  });
});

describe('reduceToConsonants', () => {
  it.each([
    ['astaghfirullah', 'estagfurullah'],
    ['allah hu akbar', 'allahu ekber'],
    ['رب العلمين', 'رب العالمين'],
  ])('gives "%s" the form of "%s"', (text, otherText) => {
    expect(reduceToConsonants(text)).toBe(reduceToConsonants(otherText));
  });
});
