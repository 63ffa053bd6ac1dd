import {findDhikr, listDhikrs} from './catalogue';
import {alignWithPassages, attachPauseMarks, listPassages} from './recitation';

it.each([
  ['al-ikhlas', [null, 1, 2, 3, 4]],
  ['al-fatiha-as-ruqya', [1, 2, 3, 4, 5, 6, 7]],
  ['last-two-verses-of-al-baqara', [285, 286]],
  ['subhanallah', [null]],
])('numbers the passages of %s', (dhikrId, expectedNumbers) => {
  const passages = listPassages(findDhikr(dhikrId));

  expect(passages.map(passage => passage.verseNumber)).toEqual(expectedNumbers);
});

it('keeps every word of every dhikr', () => {
  const alteredDhikrs = listDhikrs().filter(
    dhikr =>
      listPassages(dhikr)
        .map(passage => passage.arabic)
        .join(' ') !== dhikr.arabic.replace(/\n/g, ' '),
  );

  expect(alteredDhikrs).toEqual([]);
});

it('aligns both pronunciations of every dhikr with its passages', () => {
  const unalignedDhikrs = listDhikrs().filter(dhikr =>
    [dhikr.transliteration, dhikr.turkishTransliteration].some(
      text => !alignWithPassages(text, listPassages(dhikr)),
    ),
  );

  expect(unalignedDhikrs).toEqual([]);
});

it('does not align a summary', () => {
  const dhikr = findDhikr('al-mulk');

  expect(
    alignWithPassages(dhikr.translations.en, listPassages(dhikr)),
  ).toBeUndefined();
});

it('leaves no line break opportunity before a pause mark', () => {
  const text = attachPauseMarks(findDhikr('ayat-al-kursi').arabic);

  expect(text.match(/.(?=[\u06d6-\u06dc])/g)).toEqual(Array(8).fill('\u00a0'));
});
