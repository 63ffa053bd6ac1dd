import {TODAY} from '../createDevice';
import {launchHistory} from '../historyFlows';
import {
  createLongTermGoalRecord,
  createSessionRecords,
} from '../historyRecords';
import {type LaunchedApp} from '../launchApp';
import {createCustomDhikrRecord} from '../libraryRecords';
import {
  createCount,
  expectGoalCount,
  launchForm,
  launchGoal,
  saveTotal,
} from '../longTermGoalFlows';

async function chooseDhikr(app: LaunchedApp) {
  await app.press('Choose a dhikr');
  await app.typeText('Search the collection', 'astaghfirullah');
  await app.press(/^Seeking forgiveness/, 'radio');
}

describe("a long-term goal's form", () => {
  it('creates a goal with an end date and an earlier count', async () => {
    const app = await launchForm();

    await chooseDhikr(app);
    await app.press('40 days', 'radio');
    await app.typeText('Already counted', '10,000');
    await saveTotal(app, '70 000');

    expectGoalCount(app, '10,000');
    expect(app.getByText('60,000 left')).toBeOnTheScreen();
    expect(
      app.getByText('1,500 a day to finish by 18 February'),
    ).toBeOnTheScreen();
  });

  it('says above Save that a field is invalid', async () => {
    const app = await launchForm();
    await chooseDhikr(app);

    await saveTotal(app, '');

    expect(app.getByText('Check the marked field.')).toBeOnTheScreen();
  });

  it('shows the daily amount of the entered values', async () => {
    const app = await launchForm();

    await app.typeText('Total', '70 000');
    await app.typeText('Already counted', '10,000');
    await app.press('40 days', 'radio');

    expect(app.getByText('1,500 a day')).toBeOnTheScreen();
  });

  it("takes the earlier days' counts off an edited goal's daily amount", async () => {
    const app = await launchGoal({total: 800}, createCount(TODAY, 70));
    await app.press('Edit goal');

    await app.press('7 days', 'radio');

    expect(app.getByText('100 a day')).toBeOnTheScreen();
  });

  it('shows no daily amount for an end date that has passed', async () => {
    const app = await launchGoal({endDate: '2027-01-09'});

    await app.press('Choose a new date');

    expect(app.queryByText(/a day$/)).toBeNull();
  });

  it('opens the new goal without a chart until its first count', async () => {
    const app = await launchForm();
    await chooseDhikr(app);

    await saveTotal(app, '1000');

    expectGoalCount(app, '0');
    expect(app.queryByLabelText(/^Chart/)).toBeNull();
  });

  it("includes the start day's earlier taps, and says so", async () => {
    const app = await launchForm(createCount(TODAY, 300));

    await chooseDhikr(app);
    expect(app.getByText(/Today’s 300 in Dhakir/)).toBeOnTheScreen();
    await saveTotal(app, '1000');

    expectGoalCount(app, '300');
  });

  it('excludes the taps that completed another goal today', async () => {
    const app = await launchGoal({total: 500}, createCount(TODAY, 430));

    await app.press('New goal');
    await saveTotal(app, '500');

    expectGoalCount(app, '30');
  });

  it('takes a dhikr that is written from its picker', async () => {
    const app = await launchForm();
    await app.press('Choose a dhikr');
    await app.typeText('Search the collection', 'Qzx');

    await app.press('Add your own dhikr');
    await app.press('Save');

    expect(app.getByTestId('goal-dhikr')).toHaveTextContent(/Qzx/);
  });

  it('does not start from a deleted dhikr', async () => {
    const dhikr = createCustomDhikrRecord({isArchived: true});
    const app = await launchHistory([
      dhikr,
      createLongTermGoalRecord(TODAY, {dhikrId: dhikr.id, total: 5}),
      ...createSessionRecords(TODAY, 5, {dhikrId: dhikr.id}),
    ]);
    await app.press(/^Teacher’s dua/);

    await app.press('New goal');

    expect(app.getByTestId('goal-dhikr')).toHaveTextContent(/Choose a dhikr/);
  });

  it('names the greatest total, and keeps the text', async () => {
    const app = await launchForm();

    await saveTotal(app, '10000001');

    expect(
      app.getByText('The number must be from 1 to 10,000,000.'),
    ).toBeOnTheScreen();
    expect(app.getByText('Choose the dhikr for this goal.')).toBeOnTheScreen();
    expect(app.getByDisplayValue('10000001')).toBeOnTheScreen();
  });

  it('rejects an earlier count that reaches the total', async () => {
    const app = await launchForm();

    await app.typeText('Already counted', '1000');
    await saveTotal(app, '1000');

    expect(app.getByText(/less than the total/)).toBeOnTheScreen();
  });

  it('names the limit of unfinished goals', async () => {
    const app = await launchForm(
      Array.from({length: 20}, () => createLongTermGoalRecord(TODAY)),
    );

    expect(app.getByText(/20 unfinished goals/)).toBeOnTheScreen();
    expect(app.queryByLabelText('Total')).toBeNull();
  });

  it('keeps a changed form when leaving is cancelled', async () => {
    const app = await launchForm();
    await app.typeText('Total', '500');

    await app.press('Back');
    await app.press('Cancel');

    expect(app.getByDisplayValue('500')).toBeOnTheScreen();
  });

  it('discards a changed form when leaving is confirmed', async () => {
    const app = await launchForm();
    await app.typeText('Total', '500');

    await app.press('Back');
    await app.press('Discard');

    expect(app.getByTestId('home-total')).toBeOnTheScreen();
  });

  it('deletes the goal and keeps its counts', async () => {
    const app = await launchGoal();

    await app.press('Edit goal');
    await app.press('Delete goal');
    await app.press('Delete');

    expect(app.queryByText('100 of 70,000')).toBeNull();
    expect(app.getByLabelText(/^Tue 5 Jan, 100 of 100/)).toBeOnTheScreen();
  });
});
