import {BUILT_IN_LIBRARY} from '../library/library';
import {listDhikrs} from './catalogue';
import {listCategorySections, listCollectionEntries} from './collection';
import {listOccasions} from './dhikr';
import {listCategories, listGroups} from './groups';

describe('listCollectionEntries', () => {
  it('lists every dhikr once without a filter', () => {
    const entries = listCollectionEntries('all', [], BUILT_IN_LIBRARY);

    expect(entries.map(({dhikr}) => dhikr)).toEqual(listDhikrs());
  });

  it('lists the favourites that the catalogue has, in its order', () => {
    const entries = listCollectionEntries(
      'favourites',
      ['name-al-wadud', 'unknown-id', 'hasbunallah'],
      BUILT_IN_LIBRARY,
    );

    expect(entries.map(({dhikr}) => dhikr.id)).toEqual([
      'hasbunallah',
      'name-al-wadud',
    ]);
  });
});

describe('listCategorySections', () => {
  it('lists a dhikr under a further occasion, with that count', () => {
    const [section] = listCategorySections(listCategories(['after-prayer']));

    expect(section.data[0]).toMatchObject({
      dhikr: {id: 'subhanallah'},
      occasion: {repeatCount: 33},
    });
  });

  it('reaches every occasion through the groups', () => {
    const listedIds = listGroups()
      .flatMap(group => listCategorySections(group.categories))
      .flatMap(section => section.data.map(({occasion}) => occasion.id));

    expect(new Set(listedIds)).toEqual(
      new Set(
        listDhikrs()
          .flatMap(listOccasions)
          .map(({id}) => id),
      ),
    );
  });
});
