import MiniSearch, {type Query} from 'minisearch';
import {
  normalizeSearchText,
  reduceToConsonants,
  unifySpelling,
} from '../../utils/searchText';

export interface SearchTexts {
  /** In every language. */
  titles: string[];
  /** The words that are recited, in each script. */
  recitations: string[];
  keywords: string[];
  occasions: string[];
  meanings: string[];
  /** Such as "Muslim 2698" and "2:255". */
  references: string[];
}

export interface SearchIndex<Item> {
  /** Indexes a few more items ahead of a search; false once none is left. */
  indexNextBatch(): boolean;
  /** Returns the matches, best first; for a blank `query`, every item. */
  search(query: string): readonly Item[];
}

const FIELD_BOOSTS: Record<keyof SearchTexts, number> = {
  titles: 5,
  keywords: 5,
  occasions: 2,
  recitations: 1.5,
  meanings: 0.7,
  references: 0.7,
};

/** Words that a query can add to any subject, as in "dua for sleep". */
const STOP_WORDS = new Set(
  normalizeSearchText(`dua duaa duas dhikr dhikrs zikr adhkar azkar supplication
    a an the for to of on in at when while what say my is and surah surat sura
    duası duaları zikir zikri zikirleri için okunacak okunan edilecek suresi
    دعاء أدعية ذكر أذكار عند في من ما يقال سورة سيدنا`).split(' '),
);

const BATCH_SIZE = 8;
/** Later words of a query or a recitation match only as part of a phrase. */
const OPENING_WORD_COUNT = 10;
const MIN_STEM_LENGTH = 4;
/** A match that scores less than this fraction of the best one is noise. */
const MIN_RELATIVE_SCORE = 0.04;

/** An item's texts as whole phrases, without spaces. */
interface Phrases {
  exactNames: string[];
  exactRecitations: string[];
  nameConsonants: string[];
  recitationConsonants: string[];
}

type PhraseTest = (phrases: Phrases) => boolean;

function removeSpaces(text: string): string {
  return text.replace(/ /g, '');
}

function listContentWords(phrase: string): string[] {
  const words = phrase.split(' ');
  const contentWords = words.filter(word => !STOP_WORDS.has(word));
  return contentWords.length > 0 ? contentWords : words;
}

/**
 * Returns tests for a match of the whole `phrase`, strongest first. With fewer
 * consonants than each requires, unrelated words match by chance.
 */
function listPhraseTests(phrase: string): PhraseTest[] {
  const letters = removeSpaces(phrase);
  const consonants = reduceToConsonants(phrase);
  return [
    ({exactNames}) => exactNames.includes(letters),
    ({nameConsonants}) =>
      consonants.length >= 5 && nameConsonants.includes(consonants),
    ({exactRecitations}) =>
      letters.length >= 6 &&
      exactRecitations.some(text => text.startsWith(letters)),
    ({recitationConsonants}) =>
      consonants.length >= 6 &&
      recitationConsonants.some(text => text.startsWith(consonants)),
    ({recitationConsonants}) =>
      consonants.length >= 9 &&
      recitationConsonants.some(text => text.includes(consonants)),
    // A pasted text can have other words around the recitation.
    ({recitationConsonants}) =>
      recitationConsonants.some(
        text => text.length >= 12 && consonants.includes(text),
      ),
  ];
}

/** The weakest match: the letters of `phrase` anywhere in a recitation. */
function createFragmentTest(phrase: string): PhraseTest {
  const letters = removeSpaces(phrase);
  return ({exactRecitations}) =>
    letters.length >= 5 &&
    exactRecitations.some(text => text.includes(letters));
}

/** Returns what `word` could be without a suffix: "ezan" for "ezandan". */
function listStems(word: string): string[] {
  return Array.from({length: word.length - MIN_STEM_LENGTH}, (_, index) =>
    word.slice(0, MIN_STEM_LENGTH + index),
  );
}

function createWordQuery(phrase: string): Query {
  const words = listContentWords(phrase)
    .slice(0, OPENING_WORD_COUNT)
    .map(unifySpelling);
  const isWord = (term: string): boolean => !/\d/.test(term);
  return {
    queries: [
      {
        queries: words,
        prefix: term => isWord(term) && (term.length > 2 || words.length === 1),
        fuzzy: term => isWord(term) && term.length >= 5 && 0.2,
      },
      {queries: words.flatMap(listStems), boostTerm: () => 0.6},
    ],
  };
}

/**
 * Searches `items`, of which earlier ones win a tie. Nothing is indexed until
 * `indexNextBatch` or a query of two letters or more.
 */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getTitle: (item: Item) => string,
  getTexts: (item: Item) => SearchTexts,
): SearchIndex<Item> {
  const itemPhrases: Phrases[] = [];
  const wordIndex = new MiniSearch({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: text => [...new Set(text.split(' '))],
    processTerm: unifySpelling,
    searchOptions: {
      boost: FIELD_BOOSTS,
      processTerm: term => term,
      // A long list of keywords or a long text is no less relevant.
      bm25: {k: 0.5, b: 0.3, d: 0.5},
      boostDocument: index => 1.3 - (0.3 * index) / items.length,
    },
  });

  function indexItem(item: Item): void {
    const texts = getTexts(item);
    const titles = texts.titles.map(normalizeSearchText);
    const recitations = texts.recitations.map(normalizeSearchText);
    const references = texts.references.map(normalizeSearchText);
    const names = [...titles, ...recitations];
    wordIndex.add({
      id: itemPhrases.length,
      titles: titles.join(' '),
      recitations: recitations
        .flatMap(text => text.split(' ', OPENING_WORD_COUNT))
        .join(' '),
      keywords: normalizeSearchText(texts.keywords.join(' ')),
      occasions: normalizeSearchText(texts.occasions.join(' ')),
      meanings: normalizeSearchText(texts.meanings.join(' ')),
      references: references.join(' '),
    });
    const nameConsonants = names.map(reduceToConsonants);
    itemPhrases.push({
      exactNames: [...names, ...references].map(removeSpaces),
      exactRecitations: recitations.map(removeSpaces),
      nameConsonants,
      recitationConsonants: nameConsonants.slice(titles.length),
    });
  }

  function indexItems(count: number): void {
    const start = itemPhrases.length;
    items.slice(start, start + count).forEach(indexItem);
  }

  function searchPhrases(tests: PhraseTest[]): number[] {
    const indexes = itemPhrases.map((_phrases, index) => index);
    return tests.flatMap(isMatch =>
      indexes.filter(index => isMatch(itemPhrases[index])),
    );
  }

  function searchWords(phrase: string): number[] {
    const results = wordIndex.search(createWordQuery(phrase));
    return results
      .filter(({score}) => score >= results[0].score * MIN_RELATIVE_SCORE)
      .map(({id}) => id);
  }

  return {
    indexNextBatch: () => {
      indexItems(BATCH_SIZE);
      return itemPhrases.length < items.length;
    },

    search: query => {
      const phrase = normalizeSearchText(query);
      if (phrase === '') {
        return items;
      }
      if (phrase.length === 1) {
        return items.filter(item =>
          ` ${normalizeSearchText(getTitle(item))}`.includes(` ${phrase}`),
        );
      }
      indexItems(items.length);
      const indexes = new Set([
        ...searchPhrases(listPhraseTests(phrase)),
        ...searchWords(phrase),
        ...searchPhrases([createFragmentTest(phrase)]),
      ]);
      return [...indexes].map(index => items[index]);
    },
  };
}
