import {listDhikrs} from './catalogue';
import {filterCollection} from './collection';

const CATALOGUE = listDhikrs();

describe('filterCollection', () => {
  it('lists every dhikr once without a filter', () => {
    const items = filterCollection(CATALOGUE, 'all', []);

    expect(items.map(({dhikr}) => dhikr)).toEqual(CATALOGUE);
  });

  it('ignores a favourite id that the catalogue lacks', () => {
    const items = filterCollection(CATALOGUE, 'favourites', [
      'unknown-id',
      'hasbunallah',
    ]);

    expect(items.map(({dhikr}) => dhikr.id)).toEqual(['hasbunallah']);
  });
});
