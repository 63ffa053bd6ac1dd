import {
  exportBackup,
  importBackup,
  previewImport,
} from '../../src/services/backup/backupActions';
import {createPickedFile} from '../fakes/fileAccess';
import {flushPromises} from '../flushPromises';
import {createSyncFixture, type SyncClient} from './support/syncClient';

/** Runs the zero-delay timer that `operation` waits for. */
async function completeOperation<Result>(
  client: SyncClient,
  operation: Promise<Result>,
) {
  await flushPromises();
  await client.device.clock.advance(0);
  return operation;
}

/** Two synced devices with 7 taps, and a backup of those taps. */
async function createBackedUpPair() {
  const fixture = createSyncFixture();
  const first = await fixture.addSignedInClient();
  await first.tap(7);
  await first.sync();
  const second = await fixture.addSignedInClient();
  await completeOperation(first, exportBackup(first));
  const {text} = first.device.fileAccess.savedFiles[0];
  fixture.skipTime();

  const restoreBackup = async (client: SyncClient) => {
    fixture.skipTime();
    client.device.fileAccess.pickedFile = createPickedFile(text);
    const {backup, summary} = (await completeOperation(
      client,
      previewImport(client),
    ))!;
    await completeOperation(client, importBackup(client, backup));
    return summary;
  };
  const syncAll = async () => {
    for (const client of [first, second, first]) {
      await client.setOnline(true);
      await client.sync();
    }
    return [first.getTotal(), second.getTotal(), fixture.getServerTotal()];
  };
  return {first, second, restoreBackup, syncAll};
}

describe('a restore after "Delete all my data"', () => {
  it.each([true, false])(
    'reaches every device from the deleting one (online: %s)',
    async isOnline => {
      const {first, restoreBackup, syncAll} = await createBackedUpPair();
      await first.setOnline(isOnline);
      await first.deleteAllData();

      await restoreBackup(first);

      expect(await syncAll()).toEqual([7, 7, 7]);
    },
  );

  it('learns of the deletion on another device before it previews', async () => {
    const {first, second, restoreBackup, syncAll} = await createBackedUpPair();
    await first.deleteAllData();
    await first.sync();

    const summary = await restoreBackup(second);

    expect(summary.addedCount).toBe(7);
    expect(await syncAll()).toEqual([7, 7, 7]);
  });

  it.each(['first', 'second'] as const)(
    'stays when the %s device was offline and the deletion arrives later',
    async offlineName => {
      const pair = await createBackedUpPair();
      const {first, second, restoreBackup, syncAll} = pair;
      await pair[offlineName].setOnline(false);
      await first.deleteAllData();
      await first.sync();

      await restoreBackup(second);

      expect(await syncAll()).toEqual([7, 7, 7]);
    },
  );
});
