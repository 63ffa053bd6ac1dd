import {CATALOGUE} from './catalogue';
import {filterCollection} from './collection';
import {CATEGORIES} from './dhikr';

describe('filterCollection', () => {
  it('lists every dhikr once without a filter', () => {
    const items = filterCollection(CATALOGUE, 'all', []);

    expect(items.map(({dhikr}) => dhikr)).toEqual(CATALOGUE);
  });

  it.each(CATEGORIES)('lists at least one dhikr under %s', category => {
    expect(filterCollection(CATALOGUE, category, [])).not.toEqual([]);
  });

  it('lists a dhikr under a further occasion, with that count', () => {
    const [item] = filterCollection(CATALOGUE, 'after_prayer', []);

    expect(item).toMatchObject({dhikr: {id: 'subhanallah'}, repeatCount: 33});
  });

  it('ignores a favourite id that the catalogue lacks', () => {
    const items = filterCollection(CATALOGUE, 'favourites', [
      'unknown-id',
      'hasbunallah',
    ]);

    expect(items.map(({dhikr}) => dhikr.id)).toEqual(['hasbunallah']);
  });
});
