import type {
  HistoryChoice,
  SignIn,
  SyncAccount,
} from '../../model/sync/syncAccount';
import type {AppServices} from '../appServices';
import {hasRecords} from '../db/recordRepository';
import {loadSyncMetadata} from '../db/syncRepository';
import {disableUnlistedDefaultTime} from '../reminder/reminderActions';
import {updateDeviceSettings} from '../settings/settingsActions';
import {
  storeAccountJoin,
  storeAccountRemoval,
  storeSignedOut,
} from './accountChanges';
import {clearDisplayedData} from './dataDeletion';
import {applyAccountChange} from './syncActions';
import type {SyncEngine} from './syncEngine';

function requireSyncEngine({syncEngine}: AppServices): SyncEngine {
  if (!syncEngine) {
    throw new Error('Sync requires httpClient and identityProvider.');
  }
  return syncEngine;
}

async function loadAccount({
  databaseQueue,
}: AppServices): Promise<SyncAccount | null> {
  return (await databaseQueue.runTask(loadSyncMetadata)).account;
}

async function completeSignIn(
  services: AppServices,
  result: SignIn,
  choice: HistoryChoice,
): Promise<void> {
  const {databaseQueue} = services;
  if (choice === 'erase') {
    await disableUnlistedDefaultTime(services);
  }
  await requireSyncEngine(services).session.saveTokens(result.userId, result);
  await updateDeviceSettings(services, {syncOn: true});
  if ((await loadAccount(services))?.userId === result.userId) {
    await storeSignedOut(databaseQueue, false);
  } else {
    await storeAccountJoin(services, result, choice);
  }
  if (choice === 'erase') {
    await clearDisplayedData(services);
  }
  await applyAccountChange(services);
}

/** Turns sync on. Stops at `pendingSignIn` if the history is another account's. */
export async function signIn(services: AppServices): Promise<void> {
  const {databaseQueue, dependencies, syncStore} = services;
  const credential = await dependencies.identityProvider.signIn();
  if (!credential) {
    return;
  }
  const {subject, ...request} = credential;
  const {api} = requireSyncEngine(services);
  const result = {...(await api.signIn(request)), subject};
  const account = await loadAccount(services);
  const needsChoice =
    account !== null &&
    account.userId !== result.userId &&
    (await databaseQueue.runTask(hasRecords));
  if (needsChoice) {
    syncStore.setState({pendingSignIn: result});
  } else {
    await completeSignIn(services, result, 'merge');
  }
}

/** Completes `pendingSignIn`, or abandons it when `choice` is null. */
export async function resolveSignIn(
  services: AppServices,
  choice: HistoryChoice | null,
): Promise<void> {
  const {pendingSignIn} = services.syncStore.getState();
  if (pendingSignIn && choice) {
    await completeSignIn(services, pendingSignIn, choice);
  } else if (pendingSignIn) {
    requireSyncEngine(services).session.revokeTokens(pendingSignIn);
  }
  services.syncStore.setState({pendingSignIn: null});
}

export async function signOut(services: AppServices): Promise<void> {
  const account = await loadAccount(services);
  if (account) {
    await requireSyncEngine(services).session.endSession(account.userId);
    await storeSignedOut(services.databaseQueue, true);
    await applyAccountChange(services);
  }
}

/** Deletes the account and the server's copy; the device keeps its records. */
export async function deleteAccount(services: AppServices): Promise<void> {
  const {api, session} = requireSyncEngine(services);
  const account = await loadAccount(services);
  if (!account) {
    return;
  }
  try {
    await session.callAuthorized(account.userId, api.deleteAccount);
    await storeAccountRemoval(services.databaseQueue, account.userId);
    await session.endSession(account.userId);
    await updateDeviceSettings(services, {syncOn: false});
  } finally {
    // A refusal can have ended the session.
    await applyAccountChange(services);
  }
}
