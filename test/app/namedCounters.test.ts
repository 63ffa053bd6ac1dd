import {EDIT_PUSH_DELAY_MS} from '../../src/services/sync/syncScheduler';
import {launchHistory, saveCount} from '../historyFlows';
import {createSessionRecords} from '../historyRecords';
import {TODAY} from '../createDevice';
import {createSyncFixture} from '../sync/support/syncClient';
import {launchSignedIn} from '../sync/support/syncFlows';
import {launchGeneralCounter} from '../userFlows';

async function startCounter(app, label) {
  await app.press('Counters');
  await app.press('New counter');
  await app.typeText('Name', label);
  await app.press('Start counting');
}

async function launchNamedCounter(label: string) {
  const app = await launchGeneralCounter();
  await startCounter(app, label);
  await app.tap(4);
  return app;
}

async function renameCounter(app, label) {
  await app.press('More options');
  await app.press('Rename');
  await app.typeText('Name', label);
  await app.press('Save');
}

function getCountsByLabel(app) {
  return app.device.database.selectRows(
    `SELECT label, count FROM tallies
      JOIN counter_sessions session ON session.id = parent_id ORDER BY label`,
  );
}

it('resumes each counter at its own count', async () => {
  const app = await launchGeneralCounter();
  await startCounter(app, 'Salawat');
  await app.tap(7);
  await startCounter(app, 'Istighfar');
  await app.tap(2);

  await app.press('Counters');
  await app.press(/^Salawat/, 'radio');

  expect(app.getByTestId('count-value')).toHaveTextContent('7');
});

it('never relabels earlier taps', async () => {
  const app = await launchGeneralCounter();
  await app.tap(5);

  await startCounter(app, 'Salawat');
  await app.tap(3);

  expect(getCountsByLabel(app)).toEqual([
    {label: null, count: 5},
    {label: 'Salawat', count: 3},
  ]);
});

it('reopens the counter that was used last', async () => {
  const firstLaunch = await launchGeneralCounter();
  await firstLaunch.tap(5);
  await firstLaunch.advanceTime(1000);
  await startCounter(firstLaunch, 'Salawat');

  const app = await firstLaunch.relaunch();
  await app.pressTestId('shortcut-general-counter');

  expect(app.getByRole('heading', {name: 'Salawat'})).toBeOnTheScreen();
});

it('resumes a counter whose name is typed again', async () => {
  const app = await launchGeneralCounter();
  await startCounter(app, 'Ya Latif');
  await app.tap(4);

  await startCounter(app, ' Ya  Latif ');

  expect(app.getByTestId('count-value')).toHaveTextContent('4');
});

it.each(["'); DROP TABLE tallies; --", '<b>{{count}}</b>', '📿'.repeat(60)])(
  'stores the name %s unchanged',
  async label => {
    const app = await launchGeneralCounter();

    await startCounter(app, label);
    await app.tap();

    expect(getCountsByLabel(app)).toEqual([{label, count: 1}]);
  },
);

it('refuses a name of 61 characters with its rule', async () => {
  const app = await launchGeneralCounter();

  await startCounter(app, 'a'.repeat(61));

  expect(
    app.getByText('A name can have at most 60 characters.'),
  ).toBeOnTheScreen();
  expect(
    app.device.database.selectRows('SELECT * FROM counter_sessions'),
  ).toEqual([]);
});

it.each(['Salawat', 'Free dhikr'])(
  'reopens the chosen "%s", not the one tapped last',
  async name => {
    const firstLaunch = await launchNamedCounter('Salawat');
    await firstLaunch.advanceTime(1000);
    await startCounter(firstLaunch, 'Istighfar');
    await firstLaunch.tap();
    await firstLaunch.press('Counters');
    await firstLaunch.press(new RegExp(`^${name}`), 'radio');

    const app = await firstLaunch.relaunch();
    await app.pressTestId('shortcut-general-counter');

    expect(app.getByRole('heading', {name})).toBeOnTheScreen();
  },
);

describe('a refused name', () => {
  it.each([
    ['Salawat', 'salawat', /already use the name “Salawat”/],
    ['Salawat', 'Sala\u200bwat', /already use the name “Salawat”/],
    ['İstiğfar', 'ISTIĞFAR', /already use the name “İstiğfar”/],
    ['استغفار', 'اِسْتِغْفَار', /already use the name/],
    ['Salawat', 'free dhikr', /“Free dhikr” is the counter without a name/],
    ['Salawat', 'SERBEST ZİKİR', /is the counter without a name/],
    ['Salawat', 'ذكر مطلق', /is the counter without a name/],
    ['Salawat', '\u200b', /no visible characters/],
    ['Salawat', '\u3164 \u2800', /no visible characters/],
  ])(
    'beside "%s", %j names its cause',
    async (label, text, expectedMessage) => {
      const app = await launchNamedCounter(label);

      await startCounter(app, text);

      expect(app.getByText(expectedMessage)).toBeOnTheScreen();
    },
  );

  it('is refused for a manual entry too', async () => {
    const app = await launchHistory(
      createSessionRecords(TODAY, 5, {label: 'Salawat'}),
    );
    await app.press('Add a count');
    await app.press(/Choose a dhikr/);
    await app.press('New name');
    await app.typeText('Name', 'salawat');

    await saveCount(app, '5');

    expect(app.getByText(/already use the name “Salawat”/)).toBeOnTheScreen();
  });
});

describe('finishing', () => {
  async function launchConfirmation() {
    const app = await launchNamedCounter('Salawat');
    await app.press('More options');
    await app.press(/^Finish/);
    return app;
  }

  it('says that the counter will be removed', async () => {
    const app = await launchConfirmation();

    expect(app.getByText(/“Salawat” will be removed/)).toBeOnTheScreen();
  });

  it('keeps the count on cancel', async () => {
    const app = await launchConfirmation();

    await app.press('Cancel');

    expect(app.getByTestId('count-value')).toHaveTextContent('4');
  });

  it('removes the counter from Home', async () => {
    const app = await launchConfirmation();

    await app.press('Finish and remove');

    expect(app.queryByText(/Salawat/)).toBeNull();
  });

  it('does not reopen the counter', async () => {
    const app = await launchConfirmation();
    await app.press('Finish and remove');

    await app.pressTestId('shortcut-general-counter');

    expect(app.getByRole('heading', {name: 'Free dhikr'})).toBeOnTheScreen();
  });
});

describe('renaming', () => {
  it.each(['Salawat', 'SALWAT'])('to "%s" continues the count', async label => {
    const app = await launchNamedCounter('Salwat');

    await renameCounter(app, label);
    await app.tap();

    expect(getCountsByLabel(app)).toEqual([{label, count: 5}]);
  });

  it('relabels the earlier entries in History', async () => {
    const app = await launchHistory(
      createSessionRecords(TODAY, 5, {label: 'Salwat'}),
    );
    await app.openLink('dhakir://general-counter');
    await startCounter(app, 'Salwat');

    await renameCounter(app, 'Salawat');

    expect(getCountsByLabel(app)).toEqual([{label: 'Salawat', count: 5}]);
  });

  it('refuses the name of another counter', async () => {
    const app = await launchNamedCounter('Salawat');
    await startCounter(app, 'Istighfar');

    await renameCounter(app, 'Salawat');

    expect(app.getByText(/already use the name “Salawat”/)).toBeOnTheScreen();
  });

  it('reaches the open counter of another device', async () => {
    const fixture = createSyncFixture();
    const app = await launchSignedIn(fixture);
    await app.openLink('dhakir://general-counter');
    await startCounter(app, 'Salwat');
    await app.tap(4);
    await app.advanceTime(EDIT_PUSH_DELAY_MS);
    const tablet = await fixture.addClient();
    await tablet.signIn();
    await tablet.counterStore.getState().openCounter();

    await renameCounter(app, 'Salawat');
    await app.advanceTime(EDIT_PUSH_DELAY_MS);
    await tablet.sync();

    expect(tablet.counterStore.getState().counter).toMatchObject({
      label: 'Salawat',
      count: 4,
    });
  });
});
