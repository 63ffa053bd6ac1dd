import {randomUUID} from 'node:crypto';
import {createStep} from '../../src/model/library/customRoutines';
import {
  archiveCustomRecord,
  saveCustomDhikr,
  saveCustomRoutine,
} from '../../src/services/library/libraryActions';
import {flushPromises} from '../flushPromises';
import {createDhikrInput, createRoutineInput} from '../libraryRecords';
import {createSyncFixture, type SyncClient} from './support/syncClient';

const DHIKR = createDhikrInput({arabic: 'يَا لَطِيفُ'});
const ROUTINE = createRoutineInput([
  {dhikrId: DHIKR.id, target: 5},
  {dhikrId: 'subhanallah', target: 5},
]);

/** Both clients hold `DHIKR`, `ROUTINE` and one unused record of each type. */
async function startClients() {
  const fixture = createSyncFixture();
  const first = await fixture.addSignedInClient();
  await saveCustomDhikr(first, DHIKR);
  await saveCustomDhikr(first, createDhikrInput({name: 'Unused'}));
  await saveCustomRoutine(first, ROUTINE);
  await saveCustomRoutine(
    first,
    createRoutineInput(ROUTINE.steps, {name: 'Unused'}),
  );
  await first.sync();
  const second = await fixture.addSignedInClient();
  fixture.skipTime();
  return {...fixture, first, second};
}

async function tapRoutine(client: SyncClient, stepIndex = 0) {
  const {openSequence, dispatchAction} = client.sequenceStore.getState();
  const routine = client.readLibrary().findRoutine(ROUTINE.id)!;
  await openSequence(routine);
  dispatchAction({
    type: 'selectStep',
    stepNumber: routine.steps[stepIndex].number,
  });
  dispatchAction({type: 'addTap'});
  await flushPromises();
}

function listStepCounts(client: SyncClient) {
  const {steps} = client.sequenceStore.getState().sequence;
  return steps.map(({dhikrId, count}) => [dhikrId, count]);
}

function saveWithStep(client: SyncClient, dhikrId: string) {
  const step = createStep({dhikrId, target: 5}, randomUUID());
  return saveCustomRoutine(client, {
    ...ROUTINE,
    steps: [step, ...ROUTINE.steps],
  });
}

it("applies another device's edit to an open run, and keeps its counts", async () => {
  const {first, second, syncAll} = await startClients();
  await tapRoutine(first);

  await saveWithStep(second, 'alhamdulillah');
  await syncAll([second, first]);

  expect(listStepCounts(first)).toEqual([
    ['alhamdulillah', 0],
    [DHIKR.id, 1],
    ['subhanallah', 0],
  ]);
});

it('gives no count to the step that another device added at the same time', async () => {
  const {first, second, syncAll, skipTime} = await startClients();
  await saveWithStep(first, 'astaghfirullah');
  await tapRoutine(first);
  skipTime();
  await saveWithStep(second, 'alhamdulillah');

  await syncAll([first, second]);

  expect(listStepCounts(first)[0]).toEqual(['alhamdulillah', 0]);
  expect(second.getTotal()).toBe(1);
});

it("keeps a deleted dhikr's name on every device, and its text on none", async () => {
  const {first, second, syncAll} = await startClients();

  await archiveCustomRecord(first, 'customDhikr', DHIKR.id);
  await syncAll([first, second]);

  const library = second.readLibrary();
  expect(library.findDhikr(DHIKR.id)).toMatchObject({
    titles: {en: DHIKR.name},
    arabic: '',
  });
  expect(library.findRoutine(ROUTINE.id)!.steps).toEqual([ROUTINE.steps[1]]);
});

it.each([
  ['is still pending', false],
  ['has reached the server', true],
])(
  '"Delete all my data" keeps only what names a later tap that %s',
  async (_name, isPushed) => {
    const {first, second, syncAll, skipTime} = await startClients();
    await second.setOnline(false);
    await second.deleteAllData();
    skipTime();
    await first.setOnline(isPushed);
    await tapRoutine(first, 1);
    await first.sync();
    skipTime();

    await syncAll([second, first]);

    for (const client of [first, second]) {
      expect(client.readLibrary()).toMatchObject({
        customDhikrs: [{id: DHIKR.id}],
        customRoutines: [{id: ROUTINE.id}],
      });
    }
  },
);

it('keeps each push within 1 MiB when every text has its maximum length', async () => {
  const {server, addClient, addSignedInClient} = createSyncFixture();
  const uploader = await addClient();
  const text = '📿'.repeat(5000);
  for (let index = 0; index < 40; index++) {
    await saveCustomDhikr(
      uploader,
      createDhikrInput({arabic: text, transliteration: text, meaning: text}),
    );
  }

  await uploader.signIn();

  const byteCounts = server.requests
    .filter(({input}) => input.records)
    .map(({input}) => Buffer.byteLength(JSON.stringify(input)));
  expect(byteCounts).toHaveLength(3);
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(1024 * 1024);
  expect((await addSignedInClient()).readLibrary().customDhikrs).toHaveLength(
    40,
  );
});
