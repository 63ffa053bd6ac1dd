import {normalizeSearchText} from '../../utils/searchText';
import {getRecitationText} from './arabicText';
import {findDhikr, listDhikrs} from './catalogue';

const CATALOGUE = listDhikrs();

describe('getRecitationText', () => {
  it('gives the basmala of a surah its own line', () => {
    const [firstLine] = getRecitationText(findDhikr('al-ikhlas')!).split('\n');

    expect(normalizeSearchText(firstLine)).toBe('بسم الله الرحمن الرحيم');
  });

  it('changes no word of any dhikr', () => {
    const wordLists = CATALOGUE.map(dhikr =>
      getRecitationText(dhikr).split(/\s/),
    );

    expect(wordLists).toEqual(CATALOGUE.map(dhikr => dhikr.arabic.split(/\s/)));
  });
});
