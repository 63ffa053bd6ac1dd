import {normalizeSearchText} from '../../utils/searchText';
import {findDhikr, listDhikrs} from './catalogue';
import {getArabicPreview, getTransliterationPreview} from './textPreview';

const LINE_LENGTHS = Array.from({length: 40}, (_, index) => 2 * index + 2);

function previewArabic(dhikrId: string, lineLength: number) {
  const preview = getArabicPreview(findDhikr(dhikrId)!, lineLength);
  return preview && normalizeSearchText(preview);
}

function previewEnglish(dhikrId: string, lineLength: number) {
  const dhikr = findDhikr(dhikrId)!;
  return getTransliterationPreview(dhikr, dhikr.transliteration, lineLength);
}

it('shows La ilaha illallah whole or not at all, at every width', () => {
  const previews = LINE_LENGTHS.flatMap(lineLength => [
    previewArabic('la-ilaha-illallah', lineLength),
    previewEnglish('la-ilaha-illallah', lineLength),
  ]);

  expect(new Set(previews)).toEqual(
    new Set([null, 'لا اله الا الله', 'La ilaha illallah']),
  );
});

it('cuts a long text at the last clause that fits a line', () => {
  expect(previewEnglish('tahlil-hundred', 45)).toBe(
    'La ilaha illallahu wahdahu la sharika lah…',
  );
  expect(previewArabic('tahlil-hundred', 45)).toBe(
    'لا اله الا الله وحده لا شريك له',
  );
});

it('takes a second line for a clause that is longer than one', () => {
  expect(previewEnglish('tahlil-hundred', 22)).toBe(
    'La ilaha illallahu wahdahu la sharika lah…',
  );
});

it('returns null when no clause fits two lines', () => {
  expect(previewEnglish('tahlil-hundred', 15)).toBeNull();
});

it('returns null when a word is longer than a line', () => {
  expect(previewEnglish('astaghfirullah', 10)).toBeNull();
});

it('does not part a condition from its consequence', () => {
  expect(previewEnglish('ma-asbaha-bi-min-nimah', 40)).toBeNull();
});

it.each([
  ['al-ikhlas', 'قل هو الله', 'Qul huwallahu'],
  ['al-fatiha-as-ruqya', 'الحمد لله', 'Alhamdu lillahi'],
  ['leaving-home', 'بسم الله', 'Bismillah'],
])('starts %s with its own words', (dhikrId, arabic, english) => {
  expect(previewArabic(dhikrId, 45)).toMatch(new RegExp(`^${arabic}`));
  expect(previewEnglish(dhikrId, 45)).toMatch(new RegExp(`^${english}`));
});

it('never ends inside a word, a negation or an exception', () => {
  const unsafeCuts = listDhikrs().flatMap(dhikr =>
    LINE_LENGTHS.flatMap(lineLength =>
      [dhikr.arabic, dhikr.transliteration, dhikr.turkishTransliteration]
        .map(text => ({
          text: text.replace(/\n/g, ' '),
          preview:
            text === dhikr.arabic
              ? getArabicPreview(dhikr, lineLength)
              : getTransliterationPreview(dhikr, text, lineLength),
        }))
        .filter(({text, preview}) => {
          if (!preview?.endsWith('…')) {
            return false;
          }
          const opening = preview.slice(0, -1);
          const rest = text.slice(text.indexOf(opening) + opening.length);
          return (
            /^[\p{L}\p{M}-]/u.test(rest) ||
            /^(illa|الا) /.test(normalizeSearchText(rest)) ||
            /(^| )(la|illa|la ilah[ae]|و?لا|الا|لا اله)$/.test(
              normalizeSearchText(opening),
            )
          );
        })
        .map(({preview}) => preview),
    ),
  );

  expect([...new Set(unsafeCuts)]).toEqual([]);
});
