import {createDevice} from '../createDevice';
import {launchApp, type LaunchedApp} from '../launchApp';
import {
  addPracticeReminder,
  listPracticeTimes,
  openPracticeReminders,
} from '../reminderFlows';
import {launchAt} from '../routineFlows';
import {completeSequence} from '../userFlows';

const TROMSO = {latitude: 69.65, longitude: 18.96};

function expectButton(app: LaunchedApp, name: string) {
  expect(app.getByRole('button', {name})).toBeOnTheScreen();
}

function returnInTimeZone(app: LaunchedApp, timeZone: string, time: string) {
  app.device.clock.setTimeZone(timeZone);
  return app.returnAt(time);
}

describe('Fajr, completed in Istanbul before a flight to New York', () => {
  async function launchAfterFlight() {
    const app = await launchAt('2027-01-10T07:20');
    await completeSequence(app);
    await returnInTimeZone(app, 'America/New_York', '2027-01-10T13:00-05:00');
    return app;
  }

  it('stays done on Home', async () => {
    expectButton(await launchAfterFlight(), 'Fajr, Done');
  });

  it('stays on its day in History', async () => {
    const app = await launchAfterFlight();

    await app.pressTestId('tab-history');
    await app.pressTestId('day-row-2027-01-10');

    expect(app.getByLabelText('Fajr, Done')).toBeOnTheScreen();
  });
});

describe('Maghrib, completed in New York before a night flight to Dubai', () => {
  const ARRIVAL = ['Asia/Dubai', '2027-06-21T19:15+04:00'] as const;

  async function launchBeforeFlight() {
    const app = await launchApp(
      createDevice({
        time: '2027-06-20T20:45-04:00',
        timeZone: 'America/New_York',
      }),
    );
    await completeSequence(app);
    return app;
  }

  it('leaves the next Maghrib due', async () => {
    const app = await launchBeforeFlight();

    await returnInTimeZone(app, ...ARRIVAL);

    expectButton(app, 'Maghrib, Due now');
  });

  it('does not silence the next Maghrib’s reminder', async () => {
    const app = await launchBeforeFlight();
    await openPracticeReminders(app);
    await addPracticeReminder(app, 'After Maghrib');

    await returnInTimeZone(app, ...ARRIVAL);

    expect(listPracticeTimes(app.device)[0]).toMatch(/^06-21 19:/);
  });
});

describe('in Tromsø', () => {
  it.each([
    ['2027-06-21T03:00+02:00', 'Fajr'],
    ['2027-06-21T22:00+02:00', 'Asr'],
    ['2027-06-22T00:30+02:00', 'Isha'],
    ['2027-12-21T08:00+01:00', 'Fajr'],
    ['2027-12-21T14:30+01:00', 'Maghrib'],
    ['2027-12-21T20:00+01:00', 'Isha'],
  ])('at %s offers %s', async (time, prayer) => {
    const app = await launchApp(createDevice({time, timeZone: 'Europe/Oslo'}));
    app.device.geolocation.result = {status: 'located', position: TROMSO};
    await app.pressTestId('tab-settings');

    await app.press(/^Use my location/, 'switch');

    await app.pressTestId('tab-home');
    expectButton(app, `${prayer}, Due now`);
  });
});
