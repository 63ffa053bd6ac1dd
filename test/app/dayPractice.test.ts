import {TODAY} from '../createDevice';
import {launchHistory} from '../historyFlows';
import {createRunRecords, createSessionRecords} from '../historyRecords';

const YESTERDAY = '2027-01-09';

describe('a day in History', () => {
  it('marks the completed prayers and routines', async () => {
    const app = await launchHistory([
      ...createRunRecords(YESTERDAY, [33, 33, 34]),
      ...createRunRecords(YESTERDAY, [5], {
        prayer: 'dhuhr',
        status: 'abandoned',
      }),
      ...createRunRecords(YESTERDAY, [1], {
        routineId: 'morning',
        prayer: 'none',
      }),
    ]);

    await app.pressTestId(`day-row-${YESTERDAY}`);

    expect(app.getByLabelText('Fajr, Done')).toBeOnTheScreen();
    expect(app.getByLabelText('Dhuhr, nothing recorded')).toBeOnTheScreen();
    expect(app.getByLabelText('Morning adhkar, Done')).toBeOnTheScreen();
  });

  it('includes its Isha that was counted after midnight', async () => {
    const app = await launchHistory([
      ...createSessionRecords(YESTERDAY, 1),
      ...createRunRecords(TODAY, [33, 33, 34], {
        prayer: 'isha',
        startedAt: Date.parse(`${TODAY}T00:30:00+03:00`),
      }),
    ]);

    await app.pressTestId(`day-row-${YESTERDAY}`);

    expect(app.getByLabelText('Isha, Done')).toBeOnTheScreen();
  });
});

it("charts a dhikr's last 30 days on its detail", async () => {
  const dhikrId = 'astaghfirullah';
  const app = await launchHistory([
    ...createSessionRecords('2026-12-11', 900, {dhikrId}),
    ...createSessionRecords('2026-12-12', 70, {dhikrId}),
    ...createSessionRecords(TODAY, 500),
    ...createRunRecords(TODAY, [33, 33, 34, 3]),
  ]);

  await app.pressTestId('tab-collection');
  await app.typeText('Search the collection', dhikrId);
  await app.press(/^Seeking forgiveness/);

  expect(
    app.getByLabelText('Chart: Last 30 days. Total: 73. Highest day: 70.'),
  ).toBeOnTheScreen();
});
