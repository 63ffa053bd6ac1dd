import {CATALOGUE, findDhikr, findOccasion} from './catalogue';
import {CATEGORIES, dhikrSchema, listOccasions} from './dhikr';
import {LANGUAGES} from '../settings/language';

const MAX_TITLE_LENGTH = 28;
const UNGRADED_COLLECTIONS = ['quran', 'bukhari', 'muslim'];
const OCCASIONS = CATALOGUE.flatMap(listOccasions);

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('CATALOGUE', () => {
  it('matches the schema, which requires every language', () => {
    expect(dhikrSchema.array().parse(CATALOGUE)).toEqual(CATALOGUE);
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

    expect(new Set(categories)).toEqual(new Set(CATEGORIES));
  });

  it.each(LANGUAGES)('has distinct titles in %s', language => {
    const titles = CATALOGUE.map(dhikr => dhikr.titles[language]);

    expect(findDuplicates(titles)).toEqual([]);
  });

  it('keeps titles within the maximum length', () => {
    const titles = CATALOGUE.flatMap(dhikr => Object.values(dhikr.titles));

    expect(titles.filter(title => title.length > MAX_TITLE_LENGTH)).toEqual([]);
  });

  it('writes English transliterations in ASCII', () => {
    const nonAsciiTransliterations = CATALOGUE.map(
      dhikr => dhikr.transliteration,
    ).filter(transliteration => /\P{ASCII}/u.test(transliteration));

    expect(nonAsciiTransliterations).toEqual([]);
  });

  it('has one transliterated and translated line for each verse', () => {
    const misalignedDhikrs = CATALOGUE.filter(dhikr =>
      [
        dhikr.transliteration,
        dhikr.turkishTransliteration,
        dhikr.translations.en,
        dhikr.translations.tr,
      ].some(
        text => text.split('\n').length !== dhikr.arabic.split('\n').length,
      ),
    );

    expect(misalignedDhikrs).toEqual([]);
  });

  it('has "istiğfar" in the Turkish title of every forgiveness dhikr', () => {
    const titles = CATALOGUE.filter(dhikr =>
      dhikr.categories.includes('forgiveness'),
    ).map(dhikr => dhikr.titles.tr);

    expect(titles.filter(title => !/[iİ]stiğfar/.test(title))).toEqual([]);
  });

  it("names a grader for every citation outside the Qur'an, al-Bukhari and Muslim", () => {
    const citationsWithoutGrader = OCCASIONS.flatMap(occasion => [
      occasion.source,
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
