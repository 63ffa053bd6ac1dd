import {VERSION_1_BACKUP} from '../../../test/backupFlows';
import {parseBackup} from './parseBackup';
import {serializeBackup} from './serializeBackup';

function createImmediateClock() {
  return {
    now: () => 0,
    getUtcOffset: () => 0,
    startTimer: jest.fn(callback => {
      callback();
      return () => undefined;
    }),
  };
}

const parseText = (text: string) => parseBackup(text, createImmediateClock());

function editFixture(editFile: (file) => unknown) {
  const file = JSON.parse(VERSION_1_BACKUP);
  editFile(file);
  return JSON.stringify(file);
}

it('reads back what serializeBackup wrote', async () => {
  const backup = await parseText(VERSION_1_BACKUP);

  expect(backup.records).toHaveLength(14);
  expect(await parseText(serializeBackup(backup))).toEqual({
    ...backup,
    records: expect.arrayContaining(backup.records),
  });
});

it.each([
  ['a byte order mark', `\ufeff${VERSION_1_BACKUP}`],
  ['CRLF line endings', VERSION_1_BACKUP.replace(/\n/g, '\r\n')],
  ['tab indentation', JSON.stringify(JSON.parse(VERSION_1_BACKUP), null, '\t')],
  ['decomposed accents', VERSION_1_BACKUP.normalize('NFD')],
  ['an unknown field', editFixture(file => (file.note = 'old phone'))],
])('reads a file with %s identically', async (_, text) => {
  expect(await parseText(text)).toEqual(await parseText(VERSION_1_BACKUP));
});

it('reports an exported file truncated at any length as damaged', async () => {
  const text = serializeBackup(await parseText(VERSION_1_BACKUP));

  for (let length = 1; length < text.length; length++) {
    await expect(parseText(text.slice(0, length))).rejects.toMatchObject({
      failure: {code: 'damagedFile'},
    });
  }
});

it.each([
  ['only white space', '\ufeff \r\n', 'emptyFile'],
  ['CSV', 'date,count\n2027-01-01,33', 'foreignFile'],
  ['JSON null', 'null', 'foreignFile'],
  ['another format marker', '{"format":"tasbih","version":9}', 'foreignFile'],
])('refuses a file with %s', async (_, text, code) => {
  await expect(parseText(text)).rejects.toMatchObject({failure: {code}});
});

it.each([
  ['version', editFixture(file => delete file.version)],
  ['records', editFixture(file => (file.records.note = file.records.tally))],
  ['records.tally', editFixture(file => delete file.records.tally)],
  [
    'records.tally.rows',
    editFixture(file => file.records.tally.rows.push(null)),
  ],
  [
    'preferences.appearance',
    editFixture(file => (file.preferences.appearance = 'sepia')),
  ],
])('names the invalid field %s', async (fieldPath, text) => {
  await expect(parseText(text)).rejects.toMatchObject({
    failure: {code: 'invalidField', fieldPath},
  });
});

it.each([
  ['tally', 'date', '2027-02-30'],
  ['tally', 'deviceId', 7],
  ['counterSession', 'label', 'x'.repeat(61)],
  ['dayGoal', 'updatedAt', 'yesterday'],
  ['setting', 'value', ['25:00']],
])(
  'names the row with an invalid %s %s',
  async (recordType, columnName, value) => {
    const text = editFixture(file => {
      const {columns, rows} = file.records[recordType];
      rows[1][columns.indexOf(columnName)] = value;
    });

    await expect(parseText(text)).rejects.toMatchObject({
      failure: {code: 'invalidRecord', recordType, rowNumber: 2, columnName},
    });
  },
);

it('keeps the latest of duplicate records', async () => {
  const text = editFixture(file => {
    file.records.dayGoal.rows = [
      ['2027-01-08', 1, false, 100],
      ['2027-01-08', 3, false, 300],
      ['2027-01-08', 2, false, 200],
    ];
  });

  const {records} = await parseText(text);

  expect(records.filter(({type}) => type === 'dayGoal')).toMatchObject([
    {data: {goal: 300}},
  ]);
});

it('yields to the event loop while validating a large table', async () => {
  const clock = createImmediateClock();
  const text = editFixture(({records: {tally}}) => {
    tally.rows = Array(5000).fill(tally.rows[0]);
  });

  await parseBackup(text, clock);

  expect(clock.startTimer).toHaveBeenCalledTimes(2);
});
