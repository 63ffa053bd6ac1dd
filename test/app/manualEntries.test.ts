import {fireEvent} from '@testing-library/react-native';
import {TODAY} from '../createDevice';
import {launchHistory, saveCount} from '../historyFlows';
import {createSessionRecords} from '../historyRecords';
import {actAndFlush} from '../launchApp';
import {setDailyGoal} from '../userFlows';

async function launchCounterChoice(
  ...parameters: Parameters<typeof launchHistory>
) {
  const app = await launchHistory(...parameters);
  await app.press('Add a count');
  await app.press(/Choose a dhikr/);
  return app;
}

describe('a manual entry', () => {
  it('adds 500 counted on beads to yesterday and restores the streak', async () => {
    const app = await launchHistory(
      ['2027-01-07', '2027-01-08', TODAY].flatMap(date =>
        createSessionRecords(date, 100),
      ),
    );
    expect(app.getByLabelText('Current streak: 1')).toBeOnTheScreen();

    await app.press(/^Saturday 9 January/);
    await app.press('Add a count');
    await saveCount(app, '500');
    await app.press('Back');

    expect(app.getByLabelText('Current streak: 4')).toBeOnTheScreen();
    expect(
      app.getByLabelText('Yesterday, 500 of 100, goal reached'),
    ).toBeOnTheScreen();
  });

  it('reaches Home when it is for today', async () => {
    const app = await launchHistory();

    await app.press('Add a count from beads');
    await saveCount(app, '٣٣');
    await app.pressTestId('tab-home');

    expect(app.getByTestId('home-total')).toHaveTextContent('33');
  });

  it("keeps yesterday's goal on a fresh install after a goal change", async () => {
    const app = await launchHistory();
    await app.press('Add a count');
    await app.press('Yesterday', 'radio');
    await saveCount(app, '150');

    await setDailyGoal(app, '300');
    await app.pressTestId('tab-history');

    expect(
      app.getByLabelText('Yesterday, 150 of 100, goal reached'),
    ).toBeOnTheScreen();
  });

  it('can be dated in a month before the first record', async () => {
    const app = await launchHistory();
    await app.press('Add a count');

    await app.press('Other day', 'radio');
    await app.press('Previous month');
    await app.press(/^Tuesday 15 December/);
    await saveCount(app, '70');

    expect(app.getByLabelText('Tue 15 Dec 2026, 70 of 100')).toBeOnTheScreen();
  });

  it('reopens the calendar on the month of the chosen day', async () => {
    const app = await launchHistory();
    await app.press('Add a count');
    await app.press('Other day', 'radio');
    await app.press('Previous month');
    await app.press(/^Tuesday 15 December/);

    await app.press('Tue 15 Dec 2026', 'radio');

    expect(app.getByText('December 2026')).toBeOnTheScreen();
  });

  it('offers a search without a match as the new label', async () => {
    const app = await launchCounterChoice();
    await actAndFlush(() =>
      fireEvent.changeText(app.getByRole('searchbox'), 'Ya Latif'),
    );

    await app.press('New name');

    expect(app.getByLabelText('Name')).toHaveDisplayValue('Ya Latif');
  });

  const launchWithManyLabels = () =>
    launchCounterChoice(
      Array.from({length: 200}, (_, index) =>
        createSessionRecords(TODAY, 1, {label: `Counter ${index}`}),
      ).flat(),
    );

  it('renders only the first of many labels', async () => {
    const app = await launchWithManyLabels();

    expect(app.getAllByRole('radio').length).toBeLessThan(20);
  });

  it('finds one of many labels by search', async () => {
    const app = await launchWithManyLabels();

    await actAndFlush(() =>
      fireEvent.changeText(app.getByRole('searchbox'), 'counter 150'),
    );

    expect(app.getByRole('radio', {name: 'Counter 150'})).toBeOnTheScreen();
  });

  it('accepts a dhikr that was found by search', async () => {
    const app = await launchCounterChoice();

    await actAndFlush(() =>
      fireEvent.changeText(app.getByRole('searchbox'), 'HAWLA power'),
    );
    await app.press(/^La hawla wa la quwwata/, 'radio');
    await saveCount(app, '10');
    await app.pressTestId(`day-row-${TODAY}`);

    expect(
      app.getByLabelText('Delete La hawla wa la quwwata, 10'),
    ).toBeOnTheScreen();
  });

  it('accepts the label of a closed counter', async () => {
    const app = await launchCounterChoice(
      createSessionRecords('2027-01-01', 1, {label: 'Beads'}),
    );

    await app.press('Beads', 'radio');
    await saveCount(app, '10');
    await app.pressTestId(`day-row-${TODAY}`);

    expect(app.getByLabelText('Delete Beads, 10')).toBeOnTheScreen();
  });

  it('accepts a new label as plain text', async () => {
    const app = await launchCounterChoice();

    await app.press('New name');
    await app.typeText('Name', "  Mum's {{value}} $t(common.back) ");
    await saveCount(app, '10');
    await app.pressTestId(`day-row-${TODAY}`);

    expect(
      app.getByLabelText("Delete Mum's {{value}} $t(common.back), 10"),
    ).toBeOnTheScreen();
  });

  it('requires a name for a new label', async () => {
    const app = await launchCounterChoice();

    await app.press('New name');
    await saveCount(app, '10');

    expect(
      app.getByText('Enter a name of up to 60 characters.'),
    ).toBeOnTheScreen();
  });

  it.each(['', '0', '1.5', '100001'])(
    'refuses the count "%s" and names the rule',
    async countText => {
      const app = await launchHistory();
      await app.press('Add a count');

      await saveCount(app, countText);

      expect(app.getByText(/from 1 to 100,000/)).toBeOnTheScreen();
      expect(app.device.database.selectRows('SELECT * FROM tallies')).toEqual(
        [],
      );
    },
  );

  async function launchAfterFailedSave() {
    const app = await launchHistory();
    await app.press('Add a count');
    app.device.database.failingWriteCount = 1;
    await saveCount(app, '500');
    return app;
  }

  it('stays in the form after a failed save', async () => {
    const app = await launchAfterFailedSave();

    expect(app.getByText(/could not be saved/)).toBeOnTheScreen();
  });

  it('is stored once when a failed save is retried', async () => {
    const app = await launchAfterFailedSave();

    await app.press('Add');

    expect(
      app.getByLabelText('Today, 500 of 100, goal reached'),
    ).toBeOnTheScreen();
  });
});
