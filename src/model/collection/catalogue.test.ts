import idsByFile from '../../assets/catalogue/idsByFile.json';
import {
  findDhikr,
  findOccasion,
  listDhikrs,
  listNamesOfAllah,
} from './catalogue';
import {dhikrSchema, isDisputed, listOccasions} from './dhikr';
import {listGroups} from './groups';
import {LANGUAGES} from '../settings/language';

const MAX_TITLE_LENGTH = 28;
const UNGRADED_COLLECTIONS = ['quran', 'bukhari', 'muslim'];
const MAX_TRANSLATED_WORD_COUNT = 200;
const CATALOGUE = listDhikrs();
const NAMES = listNamesOfAllah();
const OCCASIONS = [...CATALOGUE, ...NAMES].flatMap(listOccasions);

function listTitles() {
  return CATALOGUE.flatMap(dhikr => [dhikr, ...dhikr.furtherOccasions]).flatMap(
    ({titles}) => titles ?? [],
  );
}

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('the catalogue', () => {
  it('has 373 dhikrs and 99 Names', () => {
    expect([CATALOGUE.length, NAMES.length]).toEqual([373, 99]);
  });

  it('matches the schema, which requires every language', () => {
    const dhikrs = [...CATALOGUE, ...NAMES];

    expect(dhikrSchema.array().parse(dhikrs)).toEqual(dhikrs);
  });

  it('uses each id once across dhikrs and occasions', () => {
    expect(findDuplicates(OCCASIONS.map(({id}) => id))).toEqual([]);
  });

  it('is numbered consecutively by sortOrder', () => {
    expect(CATALOGUE.map(dhikr => dhikr.sortOrder)).toEqual(
      CATALOGUE.map((_, index) => index + 1),
    );
  });

  it('has one dhikr for each sequence of Arabic letters', () => {
    const letterSequences = CATALOGUE.map(dhikr =>
      dhikr.arabic.replace(/\P{Lo}/gu, ''),
    );

    expect(findDuplicates(letterSequences)).toEqual([]);
  });

  it('has an occasion in every category', () => {
    const categories = OCCASIONS.flatMap(occasion => occasion.categories);

    expect(new Set(categories)).toEqual(
      new Set(
        listGroups().flatMap(group => group.categories.map(({id}) => id)),
      ),
    );
  });

  it.each(LANGUAGES)('has distinct titles in %s', language => {
    const titles = listTitles().map(texts => texts[language]);

    expect(findDuplicates(titles)).toEqual([]);
  });

  it('keeps titles within the maximum length', () => {
    const titles = listTitles().flatMap(Object.values);

    expect(titles.filter(title => title.length > MAX_TITLE_LENGTH)).toEqual([]);
  });

  it('writes English transliterations in ASCII', () => {
    const nonAsciiTransliterations = [...CATALOGUE, ...NAMES]
      .map(dhikr => dhikr.transliteration)
      .filter(transliteration => /\P{ASCII}/u.test(transliteration));

    expect(nonAsciiTransliterations).toEqual([]);
  });

  it('has one transliterated and translated line for each verse', () => {
    const misalignedDhikrs = CATALOGUE.filter(dhikr =>
      [
        dhikr.transliteration,
        dhikr.turkishTransliteration,
        ...(dhikr.isSummary
          ? []
          : [dhikr.translations.en, dhikr.translations.tr]),
      ].some(
        text => text.split('\n').length !== dhikr.arabic.split('\n').length,
      ),
    );

    expect(misalignedDhikrs.map(({id}) => id)).toEqual([]);
  });

  it('indexes every id under the group of its first category', () => {
    const listIds = dhikrs => dhikrs.flatMap(listOccasions).map(({id}) => id);
    const groupIndexes = listGroups().map(({id, categories}) => [
      id,
      listIds(
        CATALOGUE.filter(dhikr =>
          categories.some(category => category.id === dhikr.categories[0]),
        ),
      ),
    ]);

    expect(idsByFile).toEqual({
      ...Object.fromEntries(groupIndexes),
      'names-of-allah': listIds(NAMES),
    });
  });

  it('summarizes only the passages over 200 words', () => {
    const longDhikrs = CATALOGUE.filter(
      ({arabic}) =>
        arabic.match(/\p{Lo}\S*/gu).length > MAX_TRANSLATED_WORD_COUNT,
    );

    expect(
      CATALOGUE.filter(dhikr => dhikr.isSummary).map(({id}) => id),
    ).toEqual(longDhikrs.map(({id}) => id));
  });

  it('takes each placeholder from the Arabic', () => {
    const invalidDhikrs = CATALOGUE.filter(
      ({arabic, placeholder = ''}) => !arabic.includes(placeholder),
    );

    expect(invalidDhikrs).toEqual([]);
  });

  it('gives the ten customary formulas no virtue or count', () => {
    const customaryOccasions = OCCASIONS.filter(({source}) => source === null);

    expect(customaryOccasions).toEqual(
      Array(10).fill(
        expect.objectContaining({
          virtues: null,
          statesVirtue: false,
          repeatCount: null,
        }),
      ),
    );
  });

  it('says what the narration states for every cited occasion', () => {
    expect(OCCASIONS.filter(({source, virtues}) => source && !virtues)).toEqual(
      [],
    );
  });

  it("gives the 13 disputed occasions al-Albani's opposing grade", () => {
    const graders = OCCASIONS.filter(isDisputed).map(
      ({source}) => source.opposing.gradedBy,
    );

    expect(graders).toEqual(Array(13).fill('albani'));
  });

  it("names a grader for every citation outside the Qur'an, al-Bukhari and Muslim", () => {
    const citationsWithoutGrader = OCCASIONS.flatMap(occasion => [
      ...(occasion.source ? [occasion.source] : []),
      ...occasion.supportingSources,
    ]).filter(
      ({collection, gradedBy}) =>
        gradedBy === null && !UNGRADED_COLLECTIONS.includes(collection),
    );

    expect(citationsWithoutGrader).toEqual([]);
  });
});

describe('findDhikr', () => {
  it('returns the dhikr with the given id', () => {
    expect(findDhikr('alhamdulillah')?.transliteration).toBe('Alhamdulillah');
  });

  it('returns a Name of Allah', () => {
    expect(findDhikr('name-al-aziz')?.titles).toEqual({
      en: 'Al-‘Aziz',
      tr: 'El-Azîz',
      ar: 'العزيز',
    });
  });

  it('returns undefined for the id of a further occasion', () => {
    expect(findDhikr('subhanallah-after-prayer')).toBeUndefined();
  });
});

describe('findOccasion', () => {
  it("returns a dhikr's own occasion for the dhikr id", () => {
    expect(findOccasion('subhanallah')).toMatchObject({
      dhikr: {id: 'subhanallah'},
      occasion: {id: 'subhanallah', repeatCount: 100},
    });
  });

  it('returns a further occasion with its dhikr', () => {
    expect(findOccasion('allahu-akbar-after-prayer')).toMatchObject({
      dhikr: {id: 'allahu-akbar'},
      occasion: {id: 'allahu-akbar-after-prayer', repeatCount: 34},
    });
  });

  it('returns undefined for an unknown id', () => {
    expect(findOccasion('unknown')).toBeUndefined();
  });
});
