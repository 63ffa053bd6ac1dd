export const collection = {
  search: 'Search the collection',
  searchPlaceholder: 'Search by word or occasion',
  shortSearchPlaceholder: 'Search',
  clearSearch: 'Clear search',
  filters: {
    all: 'All',
    favourites: 'Favourites',
    mine: 'Mine',
  },
  onlyAfterPrayer: {
    fajr: 'After Fajr',
    maghrib: 'After Maghrib',
    witr: 'After Witr',
  },
  repeatCount_one: 'Once',
  repeatCount_other: '{{count}} times',
  favourite: 'Favourite',
  count: 'Count',
  total: 'Total',
  furtherOccasions: 'Other occasions',
  placeholder: 'Say the name or the need in place of',
  share: 'Share',
  shareFailed: 'The text could not be shared. Try again.',
  names: {
    title: 'The 99 Names',
    source: 'Virtue and source',
    grades:
      'The virtue of the Names is sahih. This list of them, from at-Tirmidhi, is graded weak.',
  },
  noMatch: {
    title: 'No dhikr found',
    message: 'Try a shorter word, another spelling or a word from the meaning.',
    action: 'Show all dhikrs',
  },
  noFavourites: {
    title: 'No favourites yet',
    message: 'Open a dhikr and tap the heart to keep it here.',
  },
} as const;
