import {createDevice} from '../../../test/createDevice';
import {flushPromises} from '../../../test/flushPromises';
import {createCoreServices} from '../coreServices';

async function startWithTaps(tapCount: number) {
  const device = createDevice();
  const {counterStore, databaseQueue} = await createCoreServices(device);
  async function addStoredTap() {
    counterStore.getState().addTap();
    await flushPromises();
  }
  for (let index = 0; index < tapCount; index++) {
    await addStoredTap();
  }
  return {...device, addStoredTap, databaseQueue};
}

it('stores consecutive taps in one tally and its caches', async () => {
  const {database} = await startWithTaps(5);

  expect(
    database.selectRows('SELECT count, total FROM tallies, daily_totals'),
  ).toEqual([{count: 5, total: 5}]);
});

it('dates a continued tally by its latest tap', async () => {
  const {addStoredTap, clock, database} = await startWithTaps(3);
  await clock.advance(1000);

  await addStoredTap();

  expect(
    database.selectRows('SELECT last_tap_at, changed_at FROM tallies'),
  ).toEqual([{last_tap_at: clock.now(), changed_at: clock.now()}]);
});

it('stores a tap whose previous tally another task removed', async () => {
  const {addStoredTap, database, databaseQueue} = await startWithTaps(3);
  await databaseQueue.runTask(() =>
    database.executeBatch([{sql: 'DELETE FROM tallies'}]),
  );

  await addStoredTap();

  expect(database.selectRows('SELECT count FROM tallies')).toEqual([
    {count: 1},
  ]);
});
