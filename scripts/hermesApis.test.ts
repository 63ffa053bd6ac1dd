import {findMissingApiUses} from './hermesApis';

it.each([
  ['dates.toSorted()', 'dates.toSorted'],
  ['dates?.toSorted()', 'dates?.toSorted'],
  ['Object.groupBy(tallies, getDate)', 'Object.groupBy'],
  ['structuredClone(record)', 'structuredClone'],
  ['new TextDecoder()', 'TextDecoder'],
  ['new Intl.Segmenter()', 'Intl.Segmenter'],
  ['totals.values().reduce(add)', 'totals.values().reduce'],
])('reports %s', (code, api) => {
  expect(findMissingApiUses(code, () => 'src/a.ts')).toEqual([
    `src/a.ts: ${api}`,
  ]);
});

it.each([
  'dates.toReversed()',
  'Object.values(totals).map(format)',
  '// Hermes lacks structuredClone.',
])('accepts %s', code => {
  expect(findMissingApiUses(code, () => 'src/a.ts')).toEqual([]);
});

it('reports only the unreviewed API of a reviewed package', () => {
  const sourcePath = '/app/node_modules/i18next/index.js';

  expect(
    findMissingApiUses('Intl.Locale; Intl.Segmenter', () => sourcePath),
  ).toEqual([`${sourcePath}: Intl.Segmenter`]);
});
