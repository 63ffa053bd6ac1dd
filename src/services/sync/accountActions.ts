import type {
  HistoryChoice,
  PendingSignIn,
  SignIn,
  SyncAccount,
} from '../../model/sync/syncAccount';
import type {AppServices} from '../appServices';
import {hasRecords} from '../db/recordRepository';
import {loadSyncMetadata} from '../db/syncRepository';
import {disableUnlistedDefaultTime} from '../reminder/reminderActions';
import {updateDeviceSettings} from '../settings/settingsActions';
import {
  storeAccountDeletion,
  storeAccountJoin,
  storeSignedOut,
} from './accountChanges';
import {clearDisplayedData} from './dataDeletion';
import {restoreDeletionCopy} from './deletionCopy';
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

/** Returns what the user must answer before `result` takes effect, if anything. */
async function loadPendingSignIn(
  {databaseQueue}: AppServices,
  result: SignIn,
): Promise<PendingSignIn | null> {
  const {account, pendingDeletions} = await databaseQueue.runTask(
    loadSyncMetadata,
  );
  // The sync screen has already named this account's own pending deletion.
  if (account?.userId === result.userId) {
    return null;
  }
  const isOwnHistory =
    account === null ||
    (account.subject === result.subject && account.deletionSource === 'local');
  const needsChoice =
    !isOwnHistory && (await databaseQueue.runTask(hasRecords));
  const owner = account?.deletionSource ? 'deletedAccount' : 'otherAccount';
  const deletionRequestedAt =
    pendingDeletions[result.userId]?.requestedAt ?? null;
  return needsChoice || deletionRequestedAt !== null
    ? {...result, historyOwner: needsChoice ? owner : null, deletionRequestedAt}
    : null;
}

/** Turns sync on, or stops at `pendingSignIn` if the user must answer first. */
export async function signIn(services: AppServices): Promise<void> {
  const {databaseQueue, dependencies, syncStore} = services;
  const credential = await dependencies.identityProvider.signIn();
  if (!credential) {
    return;
  }
  const {subject, ...request} = credential;
  const {api, loadStatus} = requireSyncEngine(services);
  const result = {...(await api.signIn(request)), subject};
  const account = await loadAccount(services);
  // One Apple identity gets a new userId only after its account was deleted.
  if (account?.subject === subject && account.userId !== result.userId) {
    await storeAccountDeletion(databaseQueue, account.userId, 'remote');
  }
  await restoreDeletionCopy(services, result.userId);
  const pendingSignIn = await loadPendingSignIn(services, result);
  if (pendingSignIn) {
    syncStore.setState({pendingSignIn});
    await loadStatus();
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
    // First, so that an interruption leaves no tokens on a signed-out device.
    await requireSyncEngine(services).session.endSession(account.userId);
    await storeSignedOut(services.databaseQueue, true);
    await applyAccountChange(services);
  }
}

/**
 * Deletes the account and the server's copy; the device keeps its records. It
 * rejects if the account was already deleted, since the same Apple identity may
 * by then have a new account that holds the records.
 */
export async function deleteAccount(services: AppServices): Promise<void> {
  const {api, session} = requireSyncEngine(services);
  const account = await loadAccount(services);
  if (!account) {
    return;
  }
  try {
    await session.callAuthorized(account.userId, api.deleteAccount);
    await storeAccountDeletion(services.databaseQueue, account.userId, 'local');
    await session.endSession(account.userId);
    await updateDeviceSettings(services, {syncOn: false}).catch(
      services.dependencies.reportError,
    );
  } finally {
    // A refusal can have ended the session.
    await applyAccountChange(services);
  }
}
