import {editBackup, VERSION_2_BACKUP} from '../../../test/backupFlows';
import {parseBackup} from './parseBackup';
import {ROWS_PER_PAGE} from './rowText';

const ROW_COUNT = 2 * ROWS_PER_PAGE + 1;
const clock = {
  now: () => 0,
  getUtcOffset: () => 0,
  startTimer: () => () => undefined,
};

async function parseRecords(text: string) {
  return [...(await parseBackup(text, clock)).records];
}

/** Returns a file with three pages of favourites, after `applyEdit`. */
function createLargeFile(applyEdit: (file) => unknown = () => undefined) {
  return editBackup(VERSION_2_BACKUP, file => {
    file.records.favourite.rows = Array.from(
      {length: ROW_COUNT},
      (_, index) => [`${index}-dhikr`, 1, 1],
    );
    applyEdit(file);
  });
}

function reverseKeys(_key: string, value: unknown) {
  return value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

it('reads each row of a table with several pages', async () => {
  const records = await parseRecords(createLargeFile());

  expect(
    records.filter(({type, deleted}) => type === 'favourite' && !deleted),
  ).toHaveLength(ROW_COUNT);
});

it('reads the keys in any order', async () => {
  const text = createLargeFile();

  const reversedText = JSON.stringify(JSON.parse(text), reverseKeys, 2);

  expect(await parseRecords(reversedText)).toEqual(await parseRecords(text));
});

it.each([
  ['an escape in a key', '"records"', '"rec\\u006frds"'],
  ['an earlier duplicate of a key', '"rows"', '"rows":[[1],[2]],"rows"'],
])('reads a file with %s identically', async (_, keyText, replacement) => {
  const text = createLargeFile();

  const editedText = text.replace(keyText, replacement);

  expect(await parseRecords(editedText)).toEqual(await parseRecords(text));
});

it('reads brackets, quotes and backslashes in a label as text', async () => {
  const label = '"]],[{\\"}\\';
  const text = createLargeFile(({records: {counterSession}}) => {
    counterSession.rows[0][counterSession.columns.indexOf('label')] = label;
  });

  expect(await parseRecords(text)).toContainEqual(
    expect.objectContaining({data: expect.objectContaining({label})}),
  );
});

it('omits an unknown table with nested objects', async () => {
  const text = createLargeFile(file => {
    file.records.notes = {byName: {first: {}, second: []}};
  });

  const {omissions} = await parseBackup(text, clock);

  expect(omissions.tableNames).toEqual(['notes']);
});

it('numbers an invalid row from the start of its table', async () => {
  const text = createLargeFile(file => file.records.favourite.rows.push([]));

  await expect(parseRecords(text)).rejects.toMatchObject({
    failure: {code: 'invalidRecord', rowNumber: ROW_COUNT + 1},
  });
});

it.each([
  [0, 'text'],
  [1, null],
  [1, {}],
  [ROWS_PER_PAGE, 7],
])('refuses the row at index %i that is %p', async (rowIndex, value) => {
  const text = createLargeFile(file =>
    file.records.favourite.rows.splice(rowIndex, 0, value),
  );

  await expect(parseRecords(text)).rejects.toMatchObject({
    failure: {code: 'invalidField', fieldPath: 'records.favourite.rows'},
  });
});

it.each([1, ROWS_PER_PAGE])(
  'reports a missing comma before the row at index %i as damage',
  async rowIndex => {
    const rowStart = `["${rowIndex}-dhikr"`;
    const text = createLargeFile().replace(`,${rowStart}`, rowStart);

    await expect(parseRecords(text)).rejects.toMatchObject({
      failure: {code: 'damagedFile'},
    });
  },
);

it('keeps the latest of duplicates on different pages', async () => {
  const records = await parseRecords(
    createLargeFile(file =>
      file.records.favourite.rows.push(['0-dhikr', 2, 2]),
    ),
  );

  expect(records.filter(({id}) => id === '0-dhikr')).toMatchObject([
    {updatedAt: 2},
  ]);
});

it('keeps only the tombstone of a tally that also has a row', async () => {
  const tally = (await parseRecords(VERSION_2_BACKUP)).find(
    ({type, deleted}) => type === 'tally' && !deleted,
  )!;

  const records = await parseRecords(
    createLargeFile(file =>
      file.records.tombstone.rows.push(['tally', tally.id, 1]),
    ),
  );

  expect(records.filter(({id}) => id === tally.id)).toMatchObject([
    {deleted: true},
  ]);
});
