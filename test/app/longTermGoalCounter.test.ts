import {fireEvent} from '@testing-library/react-native';
import {TODAY} from '../createDevice';
import {launchHistory, saveCount} from '../historyFlows';
import {createLongTermGoalRecord, createRunRecords} from '../historyRecords';
import {
  GOAL_DHIKR_ID,
  launchForm,
  launchGoal,
  saveTotal,
} from '../longTermGoalFlows';

async function completeGoalWithEyesClosed() {
  const app = await launchGoal({total: 101});
  await app.press('Count');
  await app.press('More options');
  await app.press(/^Eyes closed/);
  await app.tap();
  await app.advanceTime(0);
  return app;
}

describe("a long-term goal's counter", () => {
  it('opens with one press from Home, and follows taps and undo', async () => {
    const app = await launchHistory([createLongTermGoalRecord(TODAY)]);
    await app.pressTestId('tab-home');

    await app.press(/0 of 70,000/);
    await app.tap(3);
    await app.pressTestId('undo-button');

    expect(app.getByTestId('goal-line')).toHaveTextContent(/^2 of 70,000/);
  });

  it("has rounds of 100, and leaves the dhikr's own target", async () => {
    const app = await launchGoal();
    await app.openLink(`dhakir://counter/${GOAL_DHIKR_ID}`);
    await app.press('Target');
    await app.press('500', 'radio');
    await app.press('Save');
    await app.press('Back');

    await app.press(/100 of 70,000/);
    await app.tap();
    expect(app.getByText('of 100')).toBeOnTheScreen();
    await app.press('Back');
    await app.openLink(`dhakir://counter/${GOAL_DHIKR_ID}`);

    expect(app.getByText('of 500')).toBeOnTheScreen();
  });

  it('shows the completion after the last tap', async () => {
    const app = await launchGoal({total: 102});
    await app.press('Count');

    await app.tap(2);
    await app.advanceTime(0);

    expect(app.getByText('May Allah accept it from you')).toBeOnTheScreen();
  });

  it('plays the goal cue once, after the last tap', async () => {
    const app = await launchGoal({total: 102});
    await app.press('Count');

    await app.tap(2);
    await app.advanceTime(0);

    expect(app.device.haptics.cues).toEqual(['tap', 'tap', 'goal']);
  });

  it('plays the goal cue with eyes closed, and keeps counting', async () => {
    const app = await completeGoalWithEyesClosed();

    await app.tap();
    await app.advanceTime(0);

    expect(app.device.haptics.cues).toEqual(['tap', 'goal', 'tap']);
  });

  it('shows the completion when eyes-closed mode ends', async () => {
    const app = await completeGoalWithEyesClosed();

    fireEvent(app.getByText('Hold here to leave'), 'pressIn');
    await app.advanceTime(2000);
    await app.advanceTime(0);

    expect(app.getByText('May Allah accept it from you')).toBeOnTheScreen();
  });

  it("starts the next day's amount at midnight", async () => {
    const app = await launchGoal({total: 1100, endDate: '2027-01-11'});
    await app.press('Count');
    await app.returnAt('2027-01-10T23:59:00+03:00');
    await app.tap(2);

    await app.advanceTime(120_000);
    await app.tap();

    expect(app.getByTestId('goal-line')).toHaveTextContent(
      /^103 of 1,100 · 997 more today/,
    );
  });

  it('stays open after a completion on another screen', async () => {
    const app = await launchGoal({total: 200});
    await app.press('Back');
    await app.pressTestId('tab-home');
    await app.press(/100 of 200/);
    await app.tap();
    await app.pressTestId('goal-line');
    await app.press('Add from beads');
    await saveCount(app, '99');

    await app.press('Back');
    await app.advanceTime(0);

    expect(app.getByTestId('goal-line')).toHaveTextContent(/Goal complete/);
  });

  it("counts one of the user's own dhikrs", async () => {
    const id = '00000000-0000-4000-8000-000000000001';
    const data = {
      name: 'My teacher’s dua',
      arabic: null,
      transliteration: null,
      meaning: null,
      target: 11,
      createdAt: 1,
      isArchived: false,
    };
    const app = await launchForm([
      {type: 'customDhikr', id, updatedAt: 1, deleted: false, data},
    ]);
    await app.press('Choose a dhikr');
    await app.typeText('Search the collection', 'teacher');
    await app.press(/^My teacher’s dua/, 'radio');
    await saveTotal(app, '1000');

    await app.press('Count');
    await app.tap(2);

    expect(app.getByTestId('goal-line')).toHaveTextContent(/^2 of 1,000/);
  });

  it('is due on Home once nothing else is', async () => {
    const app = await launchHistory(
      [
        createLongTermGoalRecord(TODAY, {total: 1000, endDate: '2027-01-11'}),
        ...createRunRecords(TODAY, [33, 33, 34], {prayer: 'dhuhr'}),
      ],
      {time: `${TODAY}T14:00:00+03:00`},
    );

    await app.pressTestId('tab-home');

    expect(app.getByTestId('due-button')).toHaveTextContent(/500 more today/);
  });
});
