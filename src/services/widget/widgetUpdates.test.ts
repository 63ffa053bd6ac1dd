import {flushPromises} from '../../../test/flushPromises';
import {startServices} from '../../../test/startServices';
import {HOUR_MS} from '../../utils/dates';

async function startWidgets() {
  const stores = await startServices();
  const {widgetStore, clock} = stores.device;
  const getEntries = () => widgetStore.snapshot?.entries ?? [];
  return {...stores, widgetStore, clock, getEntries};
}

describe('the widget snapshot', () => {
  it('has today’s figures and texts', async () => {
    const {tapCounter, getEntries} = await startWidgets();

    await tapCounter(40);

    expect(getEntries()[0]).toEqual({
      date: '2027-01-10',
      total: 40,
      goal: 100,
      streak: 0,
      progress: 0.4,
      totalText: '40',
      goalText: 'of 100',
      statusText: '60 left',
      streakText: 'Start a streak',
      accessibilityLabel: '40 of 100. 60 left. Start a streak',
    });
  });

  it('caps the progress at 1', async () => {
    const {tapCounter, getEntries} = await startWidgets();

    await tapCounter(120);

    expect(getEntries()[0].progress).toBe(1);
  });

  it('ends the streak tomorrow while today’s goal is open', async () => {
    const {tapCounter, clock, getEntries} = await startWidgets();
    await tapCounter(100);

    await clock.advance(11 * HOUR_MS);

    expect(getEntries()).toMatchObject([
      {date: '2027-01-11', total: 0, streak: 1},
      {date: '2027-01-12', total: 0, streak: 0},
      {date: '2027-01-13', total: 0, streak: 0},
    ]);
  });

  it('follows the goal', async () => {
    const {setGoal, getEntries} = await startWidgets();

    await setGoal(1500);
    await flushPromises();

    expect(getEntries()[1]).toMatchObject({goal: 1500, goalText: 'of 1,500'});
  });

  it('follows the language', async () => {
    const {setLanguage, widgetStore, getEntries} = await startWidgets();

    await setLanguage('ar');
    await flushPromises();

    expect(widgetStore.snapshot?.isRightToLeft).toBe(true);
    expect(getEntries()[0]).toMatchObject({
      totalText: 'صفر',
      goalText: 'من ١٠٠',
    });
  });

  it('is written on every tap, with reloads coalesced', async () => {
    const {tapCounter, widgetStore} = await startWidgets();
    const writeSnapshot = jest.spyOn(widgetStore, 'writeSnapshot');
    const reloadWidgets = jest.spyOn(widgetStore, 'reloadWidgets');

    await tapCounter(100, 100);

    expect(writeSnapshot).toHaveBeenCalledTimes(100);
    expect(reloadWidgets).toHaveBeenCalledTimes(2);
  });

  it('joins the taps that arrive during a write into the next one', async () => {
    const {tapCounter, widgetStore, clock} = await startWidgets();
    const writtenTotals: number[] = [];
    widgetStore.writeSnapshot = ({entries}) => {
      writtenTotals.push(entries[0].total);
      return clock.createDelay(50);
    };

    await tapCounter(5);
    await clock.advance(100);

    expect(writtenTotals).toEqual([1, 5]);
  });

  it('requests the pending reload on backgrounding', async () => {
    const {tapCounter, widgetStore, setLifecycleState} = await startWidgets();
    await tapCounter(3);
    const reloadWidgets = jest.spyOn(widgetStore, 'reloadWidgets');

    await setLifecycleState('background');

    expect(reloadWidgets).toHaveBeenCalledTimes(1);
  });

  it('reloads at once after a write that ends in the background', async () => {
    const {tapCounter, widgetStore, clock, setLifecycleState} =
      await startWidgets();
    widgetStore.writeSnapshot = () => clock.createDelay(50);
    await tapCounter(1);
    await setLifecycleState('background');
    const reloadWidgets = jest.spyOn(widgetStore, 'reloadWidgets');

    await clock.advance(50);

    expect(reloadWidgets).toHaveBeenCalledTimes(1);
  });
});
