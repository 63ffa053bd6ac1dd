import {createSearchIndex} from './searchIndex';

const TITLES = ['Morning walk', 'Walk', 'My dua', 'Evening'];

function createIndex(titles = TITLES) {
  const getTexts = jest.fn((title: string) => ({
    titles: [title],
    recitations: [],
    keywords: [],
    occasions: [],
    meanings: [],
    references: [],
  }));
  return {getTexts, ...createSearchIndex(titles, title => title, getTexts)};
}

it('ranks an exact title above an earlier match', () => {
  expect(createIndex().search('walk')).toEqual(['Walk', 'Morning walk']);
});

it.each([
  ['a typo', 'evaning'],
  ['a suffix', 'evenings'],
  ['an extra word', 'quiet evening'],
  ['a stop word', 'dua for the evening'],
  ['an unfinished word', 'eve'],
])('forgives %s', (_description, query) => {
  expect(createIndex().search(query)).toEqual(['Evening']);
});

it('matches a query of only stop words as text', () => {
  expect(createIndex().search('dua')).toEqual(['My dua']);
});

it('answers the first letter from the titles, without indexing', () => {
  const {search, getTexts} = createIndex();

  expect(search('m')).toEqual(['Morning walk', 'My dua']);
  expect(getTexts).not.toHaveBeenCalled();
});

it('indexes the remaining items when a query interrupts the batches', () => {
  const titles = [...Array(20).fill('Walk'), 'Evening'];
  const {search, indexNextBatch, getTexts} = createIndex(titles);
  expect(indexNextBatch()).toBe(true);

  expect(search('evening')).toEqual(['Evening']);
  expect(indexNextBatch()).toBe(false);
  expect(getTexts).toHaveBeenCalledTimes(titles.length);
});
