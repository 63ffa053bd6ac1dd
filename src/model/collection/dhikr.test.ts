import {findDhikr} from './catalogue';
import {dhikrSchema, listOccasions} from './dhikr';

const dhikr = findDhikr('subhanallah');

describe('dhikrSchema', () => {
  it('rejects a text that lacks a language', () => {
    const virtues = {en: dhikr.virtues.en, ar: dhikr.virtues.ar};

    const {error} = dhikrSchema.safeParse({...dhikr, virtues});

    expect(error?.issues).toMatchObject([{path: ['virtues', 'tr']}]);
  });

  it('rejects a blank text', () => {
    const titles = {...dhikr.titles, ar: ' '};

    const {error} = dhikrSchema.safeParse({...dhikr, titles});

    expect(error?.issues).toMatchObject([{path: ['titles', 'ar']}]);
  });
});

describe('listOccasions', () => {
  it("lists the dhikr's own occasion before the further occasions", () => {
    expect(listOccasions(dhikr).slice(0, 3)).toMatchObject([
      {id: 'subhanallah', repeatCount: 100, categories: ['praise']},
      {id: 'subhanallah-after-prayer', repeatCount: 33},
      {id: 'subhanallah-before-sleep', repeatCount: 33},
    ]);
  });
});
