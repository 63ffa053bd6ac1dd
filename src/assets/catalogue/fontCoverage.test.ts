import {readFileSync} from 'node:fs';
import path from 'node:path';
import {create} from 'fontkit';
import {listDhikrs, listNamesOfAllah} from '../../model/collection/catalogue';
import {listOccasions} from '../../model/collection/dhikr';
import {listGroups} from '../../model/collection/groups';
import tanzilNotice from './tanzilNotice.json';

const CATALOGUE = [...listDhikrs(), ...listNamesOfAllah()];
const WEIGHTS = ['Regular', 'Medium', 'SemiBold', 'Bold'];

function listLocalizedTexts(language) {
  return [
    ...CATALOGUE.flatMap(dhikr => [dhikr.titles, dhikr.translations]),
    ...CATALOGUE.flatMap(listOccasions).flatMap(({titles, virtues, notes}) => [
      titles,
      virtues,
      notes,
    ]),
    ...listGroups().flatMap(group => [
      group.titles,
      group.shortTitles,
      ...group.categories.map(category => category.titles),
    ]),
  ].map(texts => texts?.[language] ?? '');
}

function findMissingCharacters(fontName, texts) {
  const fontPath = path.join(__dirname, '../fonts', `${fontName}.ttf`);
  const font = create(readFileSync(fontPath));
  const characters = new Set(texts.join('').replaceAll('\n', ''));
  return [...characters].filter(
    character => !font.hasGlyphForCodePoint(character.codePointAt(0)),
  );
}

describe('catalogue font coverage', () => {
  it('has a Scheherazade New glyph for all dhikr text', () => {
    const texts = CATALOGUE.map(dhikr => dhikr.arabic);

    expect(findMissingCharacters('ScheherazadeNew-Regular', texts)).toEqual([]);
  });

  it.each(WEIGHTS)('has a Sora %s glyph for all Latin text', weight => {
    const texts = [
      ...listLocalizedTexts('en'),
      ...listLocalizedTexts('tr'),
      ...CATALOGUE.map(dhikr => dhikr.transliteration),
      ...CATALOGUE.map(dhikr => dhikr.turkishTransliteration),
      tanzilNotice,
    ];

    expect(findMissingCharacters(`Sora-${weight}`, texts)).toEqual([]);
  });

  it.each(WEIGHTS)(
    'has an IBM Plex Sans Arabic %s glyph for all Arabic interface text',
    weight => {
      const fontName = `IBMPlexSansArabic-${weight}`;
      const texts = listLocalizedTexts('ar');

      expect(findMissingCharacters(fontName, texts)).toEqual([]);
    },
  );

  it('reports a character that the font lacks', () => {
    expect(findMissingCharacters('Sora-Regular', ['Subḥan'])).toEqual(['ḥ']);
  });
});
