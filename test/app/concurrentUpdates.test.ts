import fc from 'fast-check';
import {createDevice, type Device} from '../createDevice';
import {flushPromises} from '../flushPromises';
import {startServices} from '../startServices';
import {setReminderSwitches} from '../../src/services/reminder/reminderActions';
import {deleteAllData} from '../../src/services/sync/dataDeletion';

const QUEUE_FLUSH_DURATION_MS = 10_000;
const ACTIONS = [
  'tap',
  'tap',
  'tap',
  'undo',
  'finish',
  'changeGoal',
  'reopenApp',
  'deleteAllData',
] as const;

type Action = (typeof ACTIONS)[number];

/** Makes each native call take effect only after `delayMs`. */
function delayNativeCalls(device: Device, delayMs: number) {
  const {clock, liveActivity, notifier, widgetStore} = device;
  const delayMethods = (target: object, methodNames: string[]) => {
    for (const name of methodNames) {
      const method = Reflect.get(target, name);
      Reflect.set(target, name, async (...args: unknown[]) => {
        await clock.createDelay(delayMs);
        return method(...args);
      });
    }
  };
  delayMethods(notifier, ['schedule', 'cancel', 'cancelAll']);
  delayMethods(liveActivity, ['start', 'update', 'end']);
  delayMethods(widgetStore, ['writeSnapshot', 'clearSnapshot']);
}

async function runActions(steps: [Action, number][], delayMs: number) {
  const device = createDevice();
  const services = await startServices(device);
  const {counterStore, setGoal} = services;
  const expected = {total: 0, count: 0, goal: 2, remindersOn: true};
  await setGoal(expected.goal);
  await setReminderSwitches(services, {remindersOn: true});
  await flushPromises();
  delayNativeCalls(device, delayMs);

  const addCount = (difference: number) => {
    expected.total += difference;
    expected.count += difference;
  };
  const actions: Record<Action, () => unknown> = {
    tap: () => {
      addCount(1);
      counterStore.getState().addTap();
    },
    undo: () => {
      addCount(expected.count > 0 ? -1 : 0);
      counterStore.getState().undoTap();
    },
    finish: () => {
      expected.count = 0;
      counterStore.getState().closeSession();
    },
    changeGoal: () => {
      expected.goal = expected.goal === 2 ? 4 : 2;
      return setGoal(expected.goal);
    },
    reopenApp: async () => {
      await services.setLifecycleState('background');
      await services.setLifecycleState('foreground');
    },
    deleteAllData: async () => {
      Object.assign(expected, {total: 0, count: 0, goal: 100});
      expected.remindersOn = false;
      const deletion = deleteAllData(services);
      await flushPromises();
      await device.clock.advance(2 * delayMs);
      await deletion;
    },
  };
  for (const [action, pauseMs] of steps) {
    await actions[action]();
    await flushPromises();
    await device.clock.advance(pauseMs);
  }
  await device.clock.advance(QUEUE_FLUSH_DURATION_MS);
  return {device, expected};
}

it('converges on the current count after any actions with slow native calls', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.tuple(fc.constantFrom(...ACTIONS), fc.constantFrom(0, 100, 1000)),
        {maxLength: 12},
      ),
      fc.constantFrom(10, 400),
      async (steps, delayMs) => {
        const {device, expected} = await runActions(steps, delayMs);

        const {total, count, goal, remindersOn} = expected;
        const notice = device.notifier.findDailyNotice('2027-01-10-20:00');
        expect(notice?.body.match(/\d+/)?.[0]).toBe(
          remindersOn && total < goal ? String(goal - total) : undefined,
        );
        expect(device.widgetStore.snapshot?.entries[0]).toMatchObject({
          total,
          goal,
        });
        const {method, content} = device.liveActivity.getLastCall();
        expect(method === 'end' ? '0' : content?.countText).toBe(String(count));
        expect(device.reportedErrors).toEqual([]);
      },
    ),
    {seed: 1, numRuns: 25},
  ));
