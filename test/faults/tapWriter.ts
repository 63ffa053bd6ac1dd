// A child process of killedWriter.test.ts. It taps through the real stores on
// the database file in argv[2], and prints each count that has been committed.
import {writeSync} from 'node:fs';
import {createCoreServices} from '../../src/services/coreServices';
import {HOUR_MS} from '../../src/utils/dates';
import {createDevice} from '../createDevice';

const MAX_WRITE_COUNT = 100_000;

async function writeTaps(databasePath: string) {
  const device = createDevice({databasePath});
  const {counterStore, databaseQueue} = await createCoreServices(device);
  await counterStore
    .getState()
    .openCounter({dhikrId: 'subhanallah', label: null});

  for (let writeIndex = 0; writeIndex < MAX_WRITE_COUNT; writeIndex++) {
    device.clock.setTime(device.clock.now() + HOUR_MS);
    for (let tapIndex = 0; tapIndex <= writeIndex % 3; tapIndex++) {
      counterStore.getState().addTap();
    }
    await databaseQueue.runTask(async () => undefined);
    writeSync(1, `${counterStore.getState().counter.count}\n`);
  }
}

writeTaps(process.argv[2]);
