import {
  editBackup,
  setCell,
  VERSION_1_BACKUP,
  VERSION_2_BACKUP,
} from '../../../test/backupFlows';
import {createSyncedDevice} from '../../../test/historyRecords';
import {preferencesSchema} from '../../model/backup/backup';
import {deviceSettingsSchema} from '../../model/settings/settings';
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

async function parseText(text: string) {
  const backup = await parseBackup(text, createImmediateClock());
  return {...backup, records: [...backup.records]};
}

const editFixture = (applyEdit: (file) => unknown) =>
  editBackup(VERSION_1_BACKUP, applyEdit);

async function serializeRecords(records) {
  const {database} = await createSyncedDevice(records);
  const preferences = preferencesSchema.parse(deviceSettingsSchema.parse({}));
  return (await serializeBackup(database, {exportedAt: 0, preferences})).text;
}

it.each([
  [1, VERSION_1_BACKUP, 14],
  [2, VERSION_2_BACKUP, 21],
])(
  'reads back the records of format %i that serializeBackup wrote',
  async (_, text, recordCount) => {
    const {records, omissions} = await parseText(text);

    const copy = await parseText(await serializeRecords(records));

    expect(omissions).toEqual({settingNames: [], tableNames: []});
    expect(copy.records).toHaveLength(recordCount);
    expect(copy.records).toEqual(expect.arrayContaining(records));
  },
);

it('reads null as the absence of a field that cannot be null', async () => {
  const {records} = await parseText(
    setCell(VERSION_2_BACKUP, 'dayGoal', 'isChosen', null),
  );

  expect(records.find(({type}) => type === 'dayGoal')).toMatchObject({
    data: {isChosen: false},
  });
});

it('omits and names the rows of an unknown setting or record type', async () => {
  const {records, omissions} = await parseText(
    editBackup(VERSION_2_BACKUP, file => {
      file.records.setting.rows.push(['font', 1, 'serif']);
      file.records.tombstone.rows.push(['note', 'first', 1]);
    }),
  );

  expect(records).toHaveLength(21);
  expect(omissions).toEqual({settingNames: ['font'], tableNames: ['note']});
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
  const text = await serializeRecords(
    (
      await parseText(VERSION_1_BACKUP)
    ).records,
  );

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

it('refuses a file without the format marker before parsing it', async () => {
  const parseSpy = jest.spyOn(JSON, 'parse');

  await expect(parseText('{"records":{}}')).rejects.toMatchObject({
    failure: {code: 'foreignFile'},
  });

  expect(parseSpy).not.toHaveBeenCalledWith('{"records":{}}');
});

it.each([
  ['version', editFixture(file => delete file.version)],
  ['records.tally', editFixture(file => delete file.records.tally)],
  [
    'records.tally.rows',
    editFixture(file => file.records.tally.rows.push(null)),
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
