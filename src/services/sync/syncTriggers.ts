import {
  combineSubscriptions,
  type Unsubscribe,
} from '../../platform/subscription';
import {subscribeToEvent} from '../appEvents';
import type {AppServices} from '../appServices';
import type {SyncEngine} from './syncEngine';

/** Starts a sync now, and after each event that calls for one. */
export function startSyncTriggers(
  {dependencies, events, settingsStore, syncStore}: AppServices,
  {canSync, loadStatus, scheduler, session}: SyncEngine,
): Unsubscribe {
  const {appLifecycle, connectivity, identityProvider, reportError} =
    dependencies;

  async function endRevokedSession(): Promise<void> {
    await loadStatus();
    const {account, isSignedIn} = syncStore.getState();
    if (
      account &&
      isSignedIn &&
      (await identityProvider.isCredentialRevoked(account.subject))
    ) {
      await session.endSession(account.userId);
    }
  }

  function checkCredential(): void {
    endRevokedSession().catch(reportError).then(scheduler.requestAttempt);
  }

  function schedulePush(): void {
    if (canSync()) {
      syncStore.setState(state =>
        state.hasPendingRecords ? state : {hasPendingRecords: true},
      );
      scheduler.debounceAttempt();
    }
  }

  checkCredential();
  return combineSubscriptions([
    identityProvider.addRevocationListener(checkCredential),
    appLifecycle.addListener(state => {
      // A suspended app's debounce timer would not fire.
      if (state === 'foreground' || syncStore.getState().hasPendingRecords) {
        scheduler.requestAttempt();
      }
    }),
    connectivity.addListener(isOnline => {
      syncStore.setState({isOnline});
      scheduler.requestAttempt();
    }),
    subscribeToEvent(events, 'countingStored', schedulePush),
    subscribeToEvent(events, 'editStored', schedulePush),
    settingsStore.subscribe(({device}, previous) => {
      if (device.syncOn !== previous.device.syncOn) {
        scheduler.requestAttempt();
      }
    }),
    scheduler.dispose,
  ]);
}
