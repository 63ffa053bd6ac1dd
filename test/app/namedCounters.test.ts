import {launchGeneralCounter} from '../userFlows';

async function startCounter(app, label) {
  await app.press('Counters');
  await app.press('New counter');
  await app.typeText('Name', label);
  await app.press('Start counting');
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
