export const collection = {
  search: 'Search the collection',
  searchPlaceholder: 'Search by word or meaning',
  shortSearchPlaceholder: 'Search',
  clearSearch: 'Clear search',
  filters: {
    all: 'All',
    favourites: 'Favourites',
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
  noMatch: {
    title: 'No dhikr found',
    message: 'Try a shorter word, another spelling or a word from the meaning.',
    action: 'Show all dhikrs',
  },
  noFilterMatch: {
    title: 'No match in “{{filter}}”',
    message: 'Try another word, or search the whole collection.',
    action: 'Search all dhikrs',
  },
  noFavourites: {
    title: 'No favourites yet',
    message: 'Open a dhikr and tap the heart to keep it here.',
    action: 'Browse the collection',
  },
} as const;
