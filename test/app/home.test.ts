import {createDevice} from '../createDevice';
import {launchApp, type LaunchedApp} from '../launchApp';
import {completeSequence, countOnGeneralCounter} from '../userFlows';

function launchAt(time: string) {
  return launchApp(createDevice({time: `${time}+03:00`}));
}

function getDueButton(app: LaunchedApp) {
  return app.getByTestId('due-button');
}

function listRoutineTitles(app: LaunchedApp) {
  return app
    .getAllByText(/^(Morning adhkar|Evening adhkar|Before sleep)$/)
    .map(element => element.props.children);
}

describe('the due button', () => {
  it.each([
    ['07:20', 'Fajr'],
    ['13:20', 'Dhuhr'],
    ['16:00', 'Asr'],
    ['18:10', 'Maghrib'],
    ['00:30', 'Isha'],
  ])('at %s opens the sequence after %s', async (time, prayer) => {
    const app = await launchAt(`2027-01-10T${time}`);
    expect(
      app.getByRole('button', {name: `${prayer}, Due now`}),
    ).toBeOnTheScreen();

    await app.pressTestId('due-button');

    expect(app.getByTestId('tap-area')).toBeOnTheScreen();
    expect(app.getByText(`After ${prayer}`)).toBeOnTheScreen();
  });

  it.each([
    ['07:20', /^Morning adhkar/],
    ['16:00', /^Evening adhkar/],
    ['22:30', /^Before sleep/],
  ])('at %s offers %s after the prayer', async (time, expectedText) => {
    const app = await launchAt(`2027-01-10T${time}`);

    await completeSequence(app);

    expect(getDueButton(app)).toHaveTextContent(expectedText);
  });

  it('prefers an unfinished run to the current prayer', async () => {
    const app = await launchAt('2027-01-10T07:20');
    await app.press(/^Morning adhkar/);
    await app.tap();

    await app.press('Back');

    expect(getDueButton(app)).toHaveTextContent(/^Morning adhkarContinue/);
  });

  it('drops the unfinished run of an earlier prayer', async () => {
    const app = await launchAt('2027-01-10T18:40');
    await app.pressTestId('due-button');
    await app.tap(20);
    await app.press('Back');

    await app.returnAt('2027-01-10T19:40+03:00');

    expect(getDueButton(app)).toHaveTextContent(/^After IshaBegin/);
  });

  it('gives way to the next prayer time when nothing is due', async () => {
    const app = await launchAt('2027-01-10T13:20');

    await completeSequence(app);

    expect(app.queryByTestId('due-button')).toBeNull();
    expect(app.getByText(/^Asr is at about 15:\d[05]$/)).toBeOnTheScreen();
  });

  it('follows the clock while Home stays open', async () => {
    const app = await launchAt('2027-01-10T12:30');

    await app.advanceTime(30 * 60_000);

    expect(getDueButton(app)).toHaveTextContent(/^After Dhuhr/);
  });
});

describe('the Today list', () => {
  it('keeps its edited order after a relaunch', async () => {
    let app = await launchApp();
    await app.press('Edit');
    await app.press('Move Before sleep up');
    await app.press('Move Morning adhkar down');

    app = await app.relaunch();

    expect(listRoutineTitles(app)).toEqual([
      'Before sleep',
      'Morning adhkar',
      'Evening adhkar',
    ]);
  });

  it('neither lists nor offers a hidden routine', async () => {
    const app = await launchAt('2027-01-10T07:20');
    await app.press('Edit');
    await app.press('Hide Morning adhkar');
    await app.press('Close');

    await completeSequence(app);

    expect(listRoutineTitles(app)).toEqual(['Evening adhkar', 'Before sleep']);
  });

  it('adds the routine that is hidden by default', async () => {
    const app = await launchApp();
    expect(app.queryByText('On waking')).toBeNull();

    await app.press('Edit');
    await app.press('Add On waking');
    await app.press('Close');

    expect(app.getByRole('button', {name: /^On waking/})).toBeOnTheScreen();
  });
});

it('shows one prompt at a time', async () => {
  const app = await launchApp();

  await countOnGeneralCounter(app, 1);
  expect(app.queryByText('Choose your daily goal')).toBeNull();
  await app.press('Dismiss');

  expect(app.getByText('Choose your daily goal')).toBeOnTheScreen();
});

describe('the Hijri date', () => {
  it.each([
    ['2027-01-15T17:00', '7 Sha‘ban 1448 · Fri 15 Jan'],
    ['2027-01-15T18:30', 'Night of 8 Sha‘ban 1448'],
    ['2027-01-16T04:00', 'Night of 8 Sha‘ban 1448'],
    ['2027-01-16T07:00', '8 Sha‘ban 1448 · Sat 16 Jan'],
  ])('at %s reads %s', async (time, expectedText) => {
    const app = await launchAt(time);

    expect(app.getByText(expectedText)).toBeOnTheScreen();
  });

  it('follows the adjustment, as does the season', async () => {
    const app = await launchAt('2027-02-07T13:00');
    await app.pressTestId('tab-settings');
    await app.press(/^Hijri date/);
    await app.press('1 day ahead', 'radio');
    await app.press('Close');

    await app.pressTestId('tab-home');

    expect(app.getByText('1 Ramadan 1448 · Sun 7 Feb')).toBeOnTheScreen();
    expect(app.getByRole('button', {name: /^Ramadan/})).toBeOnTheScreen();
  });
});

describe('the seasonal line', () => {
  it.each([
    ['2027-01-14T19:00', /^Friday/, /Abu Dawud.*1047/],
    ['2027-02-08T13:00', /^Ramadan/, /Abu Dawud.*2357/],
    ['2027-02-27T19:00', /^Last ten nights/, /Ibn Majah.*3850/],
    ['2027-05-08T13:00', /^Ten days/, /Tirmidhi.*3585/],
  ])('at %s reads %s and leads to %s', async (time, line, source) => {
    const app = await launchAt(time);

    await app.press(line);

    expect(app.getByText(source)).toBeOnTheScreen();
  });

  it('ends on Friday at Maghrib', async () => {
    const app = await launchAt('2027-01-15T18:30');

    expect(app.queryByText(/^Friday/)).toBeNull();
  });
});
