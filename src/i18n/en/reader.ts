export const reader = {
  text: 'Text',
  textOptions: 'Text options',
  smallerText: 'Smaller text',
  largerText: 'Larger text',
  parts: {
    arabic: 'Arabic',
    pronunciation: 'Pronunciation',
    meaning: 'Meaning',
  },
  virtueAndSource: 'Virtue and source',
  source: 'Source',
  more: 'More',
} as const;
