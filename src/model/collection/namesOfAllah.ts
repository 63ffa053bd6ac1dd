import {evidence, names} from '../../assets/catalogue/namesOfAllah.json';
import type {Dhikr, LocalizedText} from './dhikr';

/** Places the Names after every other dhikr. */
const FIRST_SORT_ORDER = 10_001;
const VOWEL_MARKS = /[\u064b-\u0652\u0670]/g;

type SharedEvidence = Pick<
  Dhikr,
  'virtues' | 'notes' | 'source' | 'supportingSources'
>;

function appendSharedNotes({en, tr, ar}: LocalizedText): LocalizedText {
  return {
    en: `${en}\n\n${evidence.notes.en}`,
    tr: `${tr}\n\n${evidence.notes.tr}`,
    ar: `${ar}\n\n${evidence.notes.ar}`,
  };
}

/** Returns the 99 Names in the narration's order, as countable dhikrs. */
export function createNameDhikrs(): Dhikr[] {
  return names.map((name, index) => ({
    ...name,
    ...(evidence as SharedEvidence),
    notes: name.notes ? appendSharedNotes(name.notes) : evidence.notes,
    sortOrder: FIRST_SORT_ORDER + index,
    titles: {
      en: name.transliteration.replace(/-'/g, '-‘').replace(/'/g, '’'),
      tr: name.turkishTransliteration,
      ar: name.arabic.replace(VOWEL_MARKS, ''),
    },
    defaultTarget: null,
    categories: [],
    onlyAfterPrayer: null,
    statesVirtue: true,
    furtherOccasions: [],
  }));
}
