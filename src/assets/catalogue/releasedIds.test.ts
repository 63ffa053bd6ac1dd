// Users' data stores these ids. Append to the lists; never rename or remove.
import releasedIds from '../../../test/fixtures/catalogue-ids.json';
import {listDhikrs, listNamesOfAllah} from '../../model/collection/catalogue';

describe('released catalogue ids', () => {
  it('keeps every dhikr id', () => {
    const dhikrIds = [...listDhikrs(), ...listNamesOfAllah()].map(({id}) => id);

    expect(new Set(dhikrIds)).toEqual(new Set(releasedIds.dhikrIds));
  });

  it('keeps every further occasion id', () => {
    const occasionIds = listDhikrs().flatMap(dhikr =>
      dhikr.furtherOccasions.map(occasion => occasion.id),
    );

    expect(new Set(occasionIds)).toEqual(
      new Set(releasedIds.furtherOccasionIds),
    );
  });
});
