import {
  exportBackup,
  importBackup,
  previewImport,
} from '../../../src/services/backup/backupActions';
import type {ImportChoices} from '../../../src/model/backup/backup';
import {createPickedFile} from '../../fakes/fileAccess';
import {flushPromises} from '../../flushPromises';
import type {SyncClient} from './syncClient';

/** Runs the zero-delay timer that `operation` waits for. */
async function completeOperation<Result>(
  client: SyncClient,
  operation: Promise<Result>,
) {
  await flushPromises();
  await client.device.clock.advance(0);
  return operation;
}

export async function exportText(client: SyncClient) {
  await completeOperation(client, exportBackup(client));
  return client.device.fileAccess.savedFiles.at(-1)!.text;
}

/** Returns the summary that the preview showed. */
export async function importText(
  client: SyncClient,
  text: string,
  choices?: ImportChoices,
) {
  client.device.fileAccess.pickedFile = createPickedFile(text);
  const {backup, summary} = (await completeOperation(
    client,
    previewImport(client),
  ))!;
  await completeOperation(client, importBackup(client, backup, choices));
  return summary;
}
