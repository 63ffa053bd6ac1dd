import {Modal} from 'react-native';
import {loadLibrary} from '../../src/services/db/libraryRepository';
import {
  chooseFile,
  getPreviewRow,
  exportFile,
  launchBackup,
  openBackup,
  runOperation,
} from '../backupFlows';
import {TODAY} from '../createDevice';
import {saveCount} from '../historyFlows';
import {
  createLongTermGoalRecord,
  createSessionRecords,
} from '../historyRecords';
import type {LaunchedApp} from '../launchApp';
import {
  launchCustomLibrary,
  launchWithRecords,
  openTodayInHistory,
} from '../libraryFlows';
import {
  createCustomDhikrRecord,
  createCustomRoutineRecord,
} from '../libraryRecords';

// Shadda precedes fatha, an order that Unicode normalization would reverse.
const PASTED_ARABIC = '\u200fيَا رَب\u0651\u064e\n\nيَا لَطِيفُ (٣)\u200f';
const DHIKR = createCustomDhikrRecord({
  arabic: 'يَا لَطِيفُ',
  transliteration: 'Ya Latif',
  meaning: 'O Most Gentle',
});
const {name} = DHIKR.data;
const EXACT = {normalizer: (text: string) => text};

async function launchForm(records = []) {
  const app = await launchCustomLibrary(records);
  await app.press(/^New dhikr/);
  return app;
}

async function launchDetail(records = []) {
  const app = await launchCustomLibrary([DHIKR, ...records]);
  await app.pressTestId(`dhikr-row-${DHIKR.id}`);
  return app;
}

async function deleteDhikr(app: LaunchedApp) {
  await app.press('Edit dhikr');
  await app.press('Delete dhikr');
  await app.press('Delete');
}

describe("a custom dhikr's form", () => {
  it('is offered by a search without a match, with the query as the name', async () => {
    const app = await launchWithRecords();
    await app.pressTestId('tab-collection');
    await app.typeText('Search the collection', 'Qzx wxq');

    await app.press('Add your own dhikr');
    await app.press('Save');

    expect(app.getByRole('heading', {name: 'Qzx wxq'})).toBeOnTheScreen();
    expect(app.getByText('Mine')).toBeOnTheScreen();
  });

  it('shows pasted text as it was, in its own direction', async () => {
    const app = await launchForm();
    await app.typeText('Name', 'Pasted');
    await app.typeText('Arabic', PASTED_ARABIC);
    await app.typeText('Meaning', '<b>{{name}}</b>\r\nيا رب!');

    await app.press('Save');

    expect(app.getByText(PASTED_ARABIC, EXACT)).toBeOnTheScreen();
    expect(
      app.getByText('<b>{{name}}</b>\n\u2068يا رب!\u2069', EXACT),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Name', 'n'.repeat(61), 'A name can have at most 60 characters.'],
    [
      'Name',
      'TEACHER’S DUA',
      `You already use the name “${name}”. Choose another name.`,
    ],
    ['Arabic', 'ن'.repeat(5001), 'A text can have at most 5,000 characters.'],
    ['Meaning', 'a\0b', /^The text contains a character that cannot be saved/],
    ['Target', '100001', 'The number must be from 1 to 100,000.'],
  ])(
    'names the rule that an invalid %s breaks, and keeps it (%#)',
    async (label, text, expectedMessage) => {
      const app = await launchForm([DHIKR]);
      await app.typeText('Name', 'Another');
      await app.typeText(label, text);

      await app.press('Save');

      expect(app.getByText(expectedMessage)).toBeOnTheScreen();
      expect(app.getByLabelText(label).props.value).toBe(text);
    },
  );

  it('states the limit of 500 dhikrs', async () => {
    const app = await launchForm(
      Array.from({length: 500}, (_, index) =>
        createCustomDhikrRecord({name: `Dhikr ${index}`}),
      ),
    );

    expect(app.getByText(/^You can keep up to 500 dhikrs/)).toBeOnTheScreen();
    expect(app.getByRole('button', {name: 'Save'})).toBeDisabled();
  });

  it('asks before it discards a change', async () => {
    const app = await launchForm();
    await app.typeText('Meaning', 'Typed');

    await app.press('Back');

    expect(app.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('presents a new dialog for each attempt to leave', async () => {
    const app = await launchForm();
    await app.typeText('Meaning', 'Typed');
    await app.openLink('dhakir://general-counter');
    const firstModal = app.UNSAFE_getByType(Modal).instance;

    await app.openLink('dhakir://general-counter');

    expect(app.UNSAFE_getByType(Modal).instance === firstModal).toBe(false);
  });

  it('gives a changed target to a counter that is already open', async () => {
    const app = await launchDetail();
    await app.press('Count');
    await app.tap(2);
    await app.press('Back');
    await app.press('Edit dhikr');
    await app.typeText('Target', '11');

    await app.press('Save');
    await app.press('Count');

    expect(app.getByText('of 11')).toBeOnTheScreen();
  });
});

describe('a custom dhikr', () => {
  it('is found by its meaning', async () => {
    const app = await launchWithRecords([DHIKR]);
    await app.pressTestId('tab-collection');

    await app.typeText('Search the collection', 'o most gentle');

    expect(app.getByRole('button', {name: `${name}, Mine`})).toBeOnTheScreen();
  });

  it('is the only dhikr under the filter "Mine"', async () => {
    const app = await launchWithRecords([DHIKR]);
    await app.pressTestId('tab-collection');

    await app.press('Mine', 'radio');

    expect(app.getByTestId(/^dhikr-row-/)).toHaveAccessibleName(
      `${name}, Mine`,
    );
  });

  it('can be created under the filter "Mine"', async () => {
    const app = await launchWithRecords();
    await app.pressTestId('tab-collection');

    await app.press('Mine', 'radio');

    expect(app.getByRole('button', {name: /^New dhikr/})).toBeOnTheScreen();
  });

  it('can be a favourite', async () => {
    const app = await launchDetail();

    await app.press('Favourite', 'switch');
    await app.press('Back');
    await app.press('Back');
    await app.press('Favourites', 'radio');

    expect(
      app.getByRole('button', {name: `${name}, Mine, Favourite`}),
    ).toBeOnTheScreen();
  });

  it('is counted with its text, under its name on the Lock Screen', async () => {
    const app = await launchDetail();
    await app.press('Count');

    await app.tap(3);
    await app.advanceTime(1000);

    expect(app.getByText('Ya Latif')).toBeOnTheScreen();
    expect(app.device.liveActivity.getLastCall().content).toMatchObject({
      title: name,
      countText: '3',
      url: `dhakir://counter/${DHIKR.id}`,
    });
  });

  it('is shared without a source', async () => {
    const app = await launchDetail();

    await app.press('Share');

    expect(app.device.sharedTexts).toEqual([
      `${name}\n\nيَا لَطِيفُ\n\nYa Latif\n\nO Most Gentle`,
    ]);
  });

  it('takes a manual entry', async () => {
    const app = await launchWithRecords([
      DHIKR,
      ...createSessionRecords(TODAY, 1),
    ]);
    await openTodayInHistory(app);
    await app.press('Add a count');
    await app.press('Choose a dhikr');
    await app.press(name, 'radio');

    await saveCount(app, '40');

    expect(
      app.device.database.selectValue(
        `SELECT count FROM tallies WHERE dhikr_id = '${DHIKR.id}'`,
      ),
    ).toBe(40);
  });

  it('is restored from a backup with its routine, and named in the preview', async () => {
    const routine = createCustomRoutineRecord([{dhikrId: DHIKR.id, target: 3}]);
    const source = await launchWithRecords([DHIKR, routine]);
    await openBackup(source);
    const text = await exportFile(source);
    source.unmount();
    const app = await launchBackup();

    await chooseFile(app, text);
    expect(getPreviewRow(app, 'Other records')).toHaveTextContent(/own dhikrs/);
    await runOperation(app, 'Import');

    expect(await loadLibrary(app.device.database)).toMatchObject({
      customDhikrs: [{id: DHIKR.id, ...DHIKR.data}],
      customRoutines: [JSON.parse(JSON.stringify(routine.data))],
    });
  });
});

describe('deleting a custom dhikr', () => {
  it('removes it from the list, and its texts from the database', async () => {
    const app = await launchDetail();

    await deleteDhikr(app);

    expect(app.getByText('New dhikr')).toBeOnTheScreen();
    expect(app.queryByText(name)).toBeNull();
    expect(
      app.device.database.selectValue(
        "SELECT COUNT(*) FROM json_records WHERE data LIKE '%Latif%'",
      ),
    ).toBe(0);
  });

  it('keeps its counts in History under its name', async () => {
    const app = await launchDetail(
      createSessionRecords(TODAY, 7, {dhikrId: DHIKR.id}),
    );

    await deleteDhikr(app);
    await openTodayInHistory(app);

    expect(app.getByText(name)).toBeOnTheScreen();
  });

  it('keeps its goal on Home, and drops it as the last-used dhikr', async () => {
    const app = await launchDetail([
      createLongTermGoalRecord(TODAY, {dhikrId: DHIKR.id}),
      ...createSessionRecords(TODAY, 7, {dhikrId: DHIKR.id, status: 'open'}),
    ]);

    await deleteDhikr(app);
    await app.openLink('dhakir://');

    expect(app.getByText(name)).toBeOnTheScreen();
    expect(app.queryByTestId('last-used')).toBeNull();
  });
});
