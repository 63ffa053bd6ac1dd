import {listDhikrs, listNamesOfAllah} from '../../model/collection/catalogue';

const ARABIC_CONSONANTS = [...'بتثجحخدذرزسشصضطظغفقكلمنه'];
const ENGLISH_CONSONANTS =
  'b t th j h kh d dh r z s sh s d t z gh f q k l m n h';
const TURKISH_CONSONANTS = 'b t s c h h d z r z s ş s [dz] t z ğ f k k l m n h';

/**
 * Returns the pattern of the Latin consonants that spell one word of `arabic`.
 * Alif, hamza, ayn, waw and ya are left out, since they also spell vowels.
 */
function createWordPattern(word: string, spellings: string[]): string {
  // These opening letters of a surah are read by their names: alif, lam, mim.
  if (word === 'الم') {
    return 'lflmmm';
  }
  // A letter with its vowel marks.
  const letters = word.match(/\p{Lo}\p{M}*/gu) ?? [];
  return letters
    .map((letter, index) => {
      const spelling = spellings[ARABIC_CONSONANTS.indexOf(letter[0])];
      const isDoubled = letter.includes('\u0651');
      const isAssimilated =
        !/\p{M}/u.test(letter) ||
        (letters[index + 1]?.includes('\u0651') && letter.includes('\u0652'));
      const tanwin = /[\u064b-\u064d]/.test(letter) ? '[nmlr]?' : '';
      if (letter[0] === 'ة') {
        return `[th]?${tanwin}`;
      }
      if (spelling === undefined) {
        return tanwin;
      }
      const repeat = `{${isAssimilated ? 0 : 1},${isDoubled ? 2 : 1}}`;
      return `(?:${spelling})${repeat}${tanwin}`;
    })
    .join('');
}

function matchesSkeleton(
  arabic: string,
  transliteration: string,
  consonants: string,
): boolean {
  const pattern = arabic
    .split(/\s/)
    .map(word => createWordPattern(word, consonants.split(' ')))
    .join('');
  const skeleton = transliteration
    .toLowerCase()
    .replace(/[^bcdfgğhjklmnpqrsştxz]/g, '');
  return new RegExp(`^${pattern}$`).test(skeleton);
}

const DHIKRS = [...listDhikrs(), ...listNamesOfAllah()];

describe.each([
  ['transliteration', ENGLISH_CONSONANTS],
  ['turkishTransliteration', TURKISH_CONSONANTS],
])('%s', (field, consonants) => {
  it('has the consonants of the Arabic, in order, in every entry', () => {
    const mismatchedIds = DHIKRS.filter(
      dhikr => !matchesSkeleton(dhikr.arabic, dhikr[field], consonants),
    ).map(dhikr => dhikr.id);

    expect(mismatchedIds).toEqual([]);
  });
});

it('ends each Arabic clause where the transliteration has punctuation', () => {
  const invalidIds = DHIKRS.filter(
    ({arabic, transliteration, source, clauseEnds = []}) => {
      const basmalaLength = /:1(-|$)/.test(source?.number ?? '') ? 4 : 0;
      const openings = [...transliteration.matchAll(/[,.;:!?\n]/g)].map(
        ({index}) => transliteration.slice(0, index),
      );
      return clauseEnds.some(wordCount => {
        const clause = arabic.split(/\s/, basmalaLength + wordCount).join(' ');
        return !openings.some(opening =>
          matchesSkeleton(clause, opening, ENGLISH_CONSONANTS),
        );
      });
    },
  ).map(dhikr => dhikr.id);

  expect(invalidIds).toEqual([]);
});

describe('matchesSkeleton', () => {
  it.each([
    ['Subhanallahi wa bihamdih', true],
    ['Subhanallah', false],
    ['Subhanallahi wa bihamdik', false],
    ['Subhanallahi wa bihamdihil-azim', false],
  ])('returns for "%s": %s', (transliteration, expected) => {
    const arabic = 'سُبْحَانَ اللَّهِ وَبِحَمْدِهِ';

    expect(matchesSkeleton(arabic, transliteration, ENGLISH_CONSONANTS)).toBe(
      expected,
    );
  });
});

it('writes no kâ, kû, gâ or gû in Turkish for qaf or ghayn', () => {
  const countMatches = (text: string, pattern: RegExp): number =>
    text.match(pattern)?.length ?? 0;

  // Each kâ or kû needs a kaf with a long vowel in the Arabic.
  const invalidIds = DHIKRS.filter(
    ({arabic, turkishTransliteration}) =>
      /g[âû]/i.test(turkishTransliteration) ||
      countMatches(turkishTransliteration, /k[âû]/gi) >
        countMatches(arabic, /ك\p{M}*[اوى]/gu),
  ).map(dhikr => dhikr.id);

  expect(invalidIds).toEqual([]);
});
