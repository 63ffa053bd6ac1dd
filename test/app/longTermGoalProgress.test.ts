import {exportFile, importFile, openBackup} from '../backupFlows';
import {TODAY} from '../createDevice';
import {saveCount} from '../historyFlows';
import {createRunRecords} from '../historyRecords';
import {launchApp} from '../launchApp';
import {createCount, expectGoalCount, launchGoal} from '../longTermGoalFlows';

describe("a long-term goal's progress", () => {
  it("sums its dhikr's counters and routines from the start date", async () => {
    const app = await launchGoal({startDate: '2026-11-20'}, [
      ...createCount('2026-11-19', 1),
      ...createCount('2026-11-20', 20),
      ...createCount('2026-12-01', 3000),
      ...createRunRecords('2027-01-06', [33, 33, 34, 7]),
    ]);

    expectGoalCount(app, '3,127');
  });

  it("keeps the daily amount while today's count grows", async () => {
    const app = await launchGoal({total: 1100, endDate: '2027-01-11'});

    await app.press('Add from beads');
    await saveCount(app, '200');

    expect(app.getByText(/^300 more today/)).toBeOnTheScreen();
    expect(app.getByText(/^500 a day/)).toBeOnTheScreen();
  });

  it('spreads a missed amount over the remaining days at midnight', async () => {
    const app = await launchGoal({total: 1100, endDate: '2027-01-11'});

    await app.returnAt('2027-01-11T09:00:00+03:00');

    expect(app.getByText(/^1,000 a day/)).toBeOnTheScreen();
  });

  it('offers a new date after the end date', async () => {
    const app = await launchGoal({total: 1100, endDate: '2027-01-09'});

    await app.press('Choose a new date');
    await app.pressTestId('goal-end-date');
    await app.press('Tuesday 19 January 2027');
    await app.press('Save');

    expect(
      app.getByText('100 a day to finish by 19 January'),
    ).toBeOnTheScreen();
  });

  it('stays in History with the date of its completion', async () => {
    const app = await launchGoal({total: 150}, [
      ...createCount('2027-01-07', 50),
      ...createCount('2027-01-08', 50),
    ]);

    await app.press('Done');

    expect(app.getByText('150 · Completed on 7 January')).toBeOnTheScreen();
  });

  it('is unfinished again after the deletion of an entry', async () => {
    const app = await launchGoal({total: 150}, createCount(TODAY, 50));
    await app.press('Done');

    await app.pressTestId(`day-row-${TODAY}`);
    await app.press(/^Delete .*50$/);
    await app.press('Delete 50');
    await app.press('Back');

    expect(app.getByText('100 of 150')).toBeOnTheScreen();
  });

  it('reaches another device through a backup', async () => {
    const source = await launchGoal({initialCount: 5000});
    await source.press('Back');
    await openBackup(source);
    const text = await exportFile(source);
    source.unmount();

    const app = await launchApp();
    await openBackup(app);
    await importFile(app, text);
    await app.press('Back');
    await app.pressTestId('tab-home');

    expect(app.getByText('5,100 of 70,000')).toBeOnTheScreen();
  });
});
