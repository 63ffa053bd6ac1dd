import {flushPromises} from '../../../test/flushPromises';
import {startServices} from '../../../test/startServices';
import {getBuiltInRoutine} from '../../model/routine/routines';
import {STEP_ADVANCE_DELAY_MS} from '../../model/routine/sequence';
import {findDhikr} from '../../model/collection/catalogue';
import {MINUTE_MS} from '../../utils/dates';

const DHIKR_KEY = {dhikrId: 'subhanallah', label: null};
const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

async function startActivity() {
  const stores = await startServices();
  const {liveActivity, clock} = stores.device;
  return {...stores, liveActivity, clock};
}

describe('the Live Activity', () => {
  it('removes orphans at launch and does not start before a tap', async () => {
    const {liveActivity, counterStore, clock} = await startActivity();

    await counterStore.getState().openNamedCounter('Salawat');
    await clock.advance(MINUTE_MS);

    expect(liveActivity.calls).toEqual([{method: 'end', content: null}]);
  });

  it('starts on the first tap with the counter’s content', async () => {
    const {liveActivity, counterStore, tapCounter, clock} =
      await startActivity();
    await counterStore.getState().openCounter(DHIKR_KEY);
    counterStore.getState().setTarget(50);

    await tapCounter(1);

    expect(liveActivity.getLastCall()).toEqual({
      method: 'start',
      content: {
        title: findDhikr(DHIKR_KEY.dhikrId)?.titles.en,
        subtitle: 'Dhakir · Today 1 of 100',
        countText: '1',
        targetText: '/ 50',
        progress: 0.02,
        isRightToLeft: false,
        url: 'dhakir://counter/subhanallah',
        expiresAt: clock.now() + IDLE_TIMEOUT_MS,
      },
    });
  });

  it('shows the round after the target', async () => {
    const {liveActivity, counterStore, tapCounter} = await startActivity();
    await counterStore.getState().openCounter(DHIKR_KEY);
    counterStore.getState().setTarget(4);

    await tapCounter(5, 1000);

    expect(liveActivity.getLastCall().content).toMatchObject({
      countText: '5',
      targetText: 'Round 2',
      progress: 0.25,
    });
  });

  it('reaches 100 taps in ten seconds in at most 11 updates', async () => {
    const {liveActivity, tapCounter, clock} = await startActivity();

    await tapCounter(100, 100);
    await clock.advance(5000);

    expect(liveActivity.countCalls('start')).toBe(1);
    expect(liveActivity.countCalls('update')).toBeLessThanOrEqual(11);
    expect(liveActivity.getLastCall().content?.countText).toBe('100');
  });

  it('follows an undo without extending its expiry', async () => {
    const {liveActivity, counterStore, tapCounter, clock} =
      await startActivity();
    await tapCounter(3);
    const expiresAt = clock.now() + IDLE_TIMEOUT_MS;
    await clock.advance(MINUTE_MS);

    counterStore.getState().undoTap();
    await flushPromises();

    expect(liveActivity.getLastCall()).toMatchObject({
      method: 'update',
      content: {countText: '2', expiresAt},
    });
  });

  it.each(['closeSession', 'resetSession'] as const)(
    'ends at once on the final count after %s',
    async action => {
      const {liveActivity, counterStore, tapCounter, clock} =
        await startActivity();
      await tapCounter(7);
      const expiresAt = clock.now();

      counterStore.getState()[action]();
      await flushPromises();
      await clock.advance(IDLE_TIMEOUT_MS);

      expect(liveActivity.getLastCall()).toMatchObject({
        method: 'end',
        content: {countText: '7', expiresAt},
      });
    },
  );

  it('ends on 100 when the sequence completes', async () => {
    const {liveActivity, sequenceStore, clock} = await startActivity();
    await sequenceStore
      .getState()
      .openSequence(getBuiltInRoutine('post-prayer'), 'asr');

    for (let index = 0; index < 100; index++) {
      await clock.advance(STEP_ADVANCE_DELAY_MS);
      sequenceStore.getState().dispatchAction({type: 'addTap'});
      await flushPromises();
    }

    expect(liveActivity.getLastCall()).toMatchObject({
      method: 'end',
      content: {title: 'After Asr', countText: '100', expiresAt: clock.now()},
    });
  });

  it('ends five minutes after the last tap', async () => {
    const {liveActivity, tapCounter, clock} = await startActivity();
    await tapCounter(2, MINUTE_MS);

    await clock.advance(4 * MINUTE_MS - 1);
    expect(liveActivity.getLastCall().method).toBe('update');
    await clock.advance(1);

    expect(liveActivity.getLastCall()).toMatchObject({
      method: 'end',
      content: {countText: '2'},
    });
  });

  it('hands the final count and expiry to the system on backgrounding', async () => {
    const {liveActivity, tapCounter, clock, setLifecycleState} =
      await startActivity();
    await tapCounter(9);
    const expiresAt = clock.now() + IDLE_TIMEOUT_MS;

    await setLifecycleState('background');
    await clock.advance(2000);

    expect(liveActivity.getLastCall()).toMatchObject({
      method: 'end',
      content: {countText: '9', expiresAt},
    });
  });

  it.each([
    [4, 'start'],
    [5, 'end'],
  ])(
    'on a return after %i minutes, calls %s',
    async (minuteCount, expectedMethod) => {
      const {liveActivity, tapCounter, clock, setLifecycleState} =
        await startActivity();
      await tapCounter(9);
      await setLifecycleState('background');

      clock.setTime(clock.now() + minuteCount * MINUTE_MS);
      await setLifecycleState('foreground');

      expect(liveActivity.getLastCall().method).toBe(expectedMethod);
    },
  );

  it('is removed when a reload no longer finds its session', async () => {
    const {liveActivity, tapCounter, saveEdit} = await startActivity();
    await tapCounter(3);

    await saveEdit(['counterSession'], () => [
      {sql: 'DELETE FROM counter_sessions'},
    ]);
    await flushPromises();

    expect(liveActivity.getLastCall()).toEqual({method: 'end', content: null});
    expect(liveActivity.countCalls('end')).toBe(2);
  });

  it('makes no further call while it is unavailable', async () => {
    const {liveActivity, tapCounter} = await startActivity();
    const start = jest
      .spyOn(liveActivity, 'start')
      .mockRejectedValue(new Error('Simulated denial'));

    await tapCounter(5, 1000);

    expect(start).toHaveBeenCalledTimes(1);
    expect(liveActivity.countCalls('update')).toBe(0);
  });
});
