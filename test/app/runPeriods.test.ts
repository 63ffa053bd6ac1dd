import {HOUR_MS, MINUTE_MS} from '../../src/utils/dates';
import {createDevice} from '../createDevice';
import {launchApp, type LaunchedApp} from '../launchApp';
import {
  creditSteps,
  expectStep,
  launchAt,
  launchRoutine,
} from '../routineFlows';
import {countSteps} from '../userFlows';

const STEP_COUNTS = {sleep: 16, evening: 19};

function returnAt(app: LaunchedApp, time: string) {
  return app.returnAt(`${time}+03:00`);
}

async function completeRoutine(routineId: 'sleep' | 'evening', time: string) {
  const app = await launchRoutine(routineId, time);
  await creditSteps(app, STEP_COUNTS[routineId]);
  await app.press('Done');
  return app;
}

function getRoutineRow(app: LaunchedApp, title: string) {
  return app.getByRole('button', {name: new RegExp(`^${title}`)});
}

function expectButton(app: LaunchedApp, name: string) {
  expect(app.getByRole('button', {name})).toBeOnTheScreen();
}

describe('a run from 23:55 to 00:01', () => {
  it('marks Before sleep as done', async () => {
    const app = await launchRoutine('sleep', '2027-01-10T23:55');
    await creditSteps(app, 8);
    await app.advanceTime(6 * MINUTE_MS);

    await creditSteps(app, 8);
    await app.press('Done');

    expect(getRoutineRow(app, 'Before sleep')).toHaveTextContent(/Done/);
  });

  it('marks Isha as done', async () => {
    const app = await launchRoutine('post-prayer', '2027-01-10T23:55');
    await countSteps(app, [33]);
    await app.advanceTime(6 * MINUTE_MS);

    await countSteps(app, [33, 34]);
    await app.press('Done');

    expectButton(app, 'Isha, Done');
  });
});

describe('Before sleep, finished at 23:20', () => {
  it.each([
    ['00:10', /Done/],
    ['06:00', /Done/],
    ['07:20', /16 dhikrs/],
  ])('at %s shows %s', async (time, expectedCaption) => {
    const app = await completeRoutine('sleep', '2027-01-10T23:20');

    await returnAt(app, `2027-01-11T${time}`);

    expect(getRoutineRow(app, 'Before sleep')).toHaveTextContent(
      expectedCaption,
    );
  });
});

describe('a run at 00:20', () => {
  it('leaves the evening adhkar open at 17:30', async () => {
    const app = await completeRoutine('evening', '2027-01-10T00:20');

    await returnAt(app, '2027-01-10T17:30');

    expect(getRoutineRow(app, 'Evening adhkar')).toHaveTextContent(/19 dhikrs/);
  });

  it('leaves Maghrib open at 17:30', async () => {
    const app = await launchAt('2027-01-10T00:20');
    await app.press(/^Maghrib/);
    await countSteps(app, [33, 33, 34]);
    await app.press('Done');
    expectButton(app, 'Maghrib, Done');

    await returnAt(app, '2027-01-10T17:30');

    expectButton(app, 'Maghrib, Not done yet');
  });
});

it('dates a run by the prayer that the user changes it to', async () => {
  const app = await launchRoutine('post-prayer', '2027-01-11T07:20');
  await countSteps(app, [33]);
  await app.press(/After Fajr/);
  await app.press('Isha', 'radio');

  await countSteps(app, [33, 34]);
  await app.press('Done');
  await returnAt(app, '2027-01-11T20:00');

  expectButton(app, 'Isha, Due now');
});

describe('Maghrib, left at 53 taps, in Isha’s time', () => {
  async function leaveMaghrib() {
    const app = await launchRoutine('post-prayer', '2027-01-10T18:30');
    await countSteps(app, [33, 20]);
    await app.press('Back');
    await returnAt(app, '2027-01-10T19:45');
    return app;
  }

  it('gives way to Isha on After prayer', async () => {
    const app = await leaveMaghrib();

    await app.pressTestId('shortcut-after-prayer');

    expectButton(app, 'After Isha');
    expect(app.getByTestId('count-value')).toHaveTextContent('0');
  });

  it('resumes from its bead', async () => {
    const app = await leaveMaghrib();

    await app.press(/^Maghrib/);

    expect(app.getByText('53 of 100')).toBeOnTheScreen();
  });
});

it('changes an untouched sequence from Fajr at 06:40 to Dhuhr at 13:15', async () => {
  const app = await launchAt('2027-03-10T06:40');
  await app.pressTestId('shortcut-after-prayer');
  expectButton(app, 'After Fajr');

  await returnAt(app, '2027-03-10T13:15');

  expectButton(app, 'After Dhuhr');
});

it.each([
  ['18:40', 'After Asr'],
  ['21:10', 'After Maghrib'],
])('in Berlin in May at %s opens %s', async (time, expectedTitle) => {
  const app = await launchApp(
    createDevice({time: `2027-05-10T${time}+02:00`, timeZone: 'Europe/Berlin'}),
  );

  await app.pressTestId('shortcut-after-prayer');

  expectButton(app, expectedTitle);
});

describe('an unfinished daily routine', () => {
  it.each([
    ['07:30', '12:30', '2 of 21', 2],
    ['07:30', '13:30', '1 of 21', 0],
    ['12:50', '13:10', '2 of 21', 2],
    ['14:00', '15:59', '2 of 21', 2],
  ])('left at %s is at %s on step %s', async (start, end, position, count) => {
    const app = await launchRoutine('morning', `2027-01-10T${start}`);
    await countSteps(app, [1, 2]);

    await returnAt(app, `2027-01-10T${end}`);

    expectStep(app, position, count);
  });
});

it('counts a skip as activity in the two idle hours', async () => {
  const firstLaunch = await launchRoutine('post-prayer-full');
  await firstLaunch.tap();
  await firstLaunch.returnAt(firstLaunch.device.clock.now() + 1.5 * HOUR_MS);
  await firstLaunch.press('Skip');
  firstLaunch.device.clock.setTime(firstLaunch.device.clock.now() + HOUR_MS);

  const app = await firstLaunch.relaunch();
  await app.openLink('dhakir://sequence/post-prayer-full');

  expectStep(app, '2 of 15');
});
