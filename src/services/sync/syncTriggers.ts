import {
  combineSubscriptions,
  type Unsubscribe,
} from '../../platform/subscription';
import {subscribeToEvent} from '../appEvents';
import type {AppServices} from '../appServices';
import type {SyncEngine} from './syncEngine';

const TAP_CHANGE_KINDS = ['addTaps', 'removeTaps', 'markStep', 'unmarkStep'];

/** Starts a sync now, and after each event that calls for one. */
export function startSyncTriggers(
  {dependencies, events, settingsStore, syncStore}: AppServices,
  {api, canSync, loadStatus, scheduler, session}: SyncEngine,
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
      const {userId, dataEpoch} = account;
      // Deleting the account also revokes the credential, and only the server
      // can tell the two apart. `callAuthorized` stores a deletion.
      await session
        .callAuthorized(userId, accessToken =>
          api.pull(accessToken, {since: 0, dataEpoch}),
        )
        .catch(() => undefined);
      await session.endSession(userId);
    }
  }

  function checkCredential(): void {
    endRevokedSession().catch(reportError).then(scheduler.requestAttempt);
  }

  function schedulePush(isCounting: boolean): void {
    if (canSync()) {
      syncStore.setState(state =>
        state.hasPendingRecords ? state : {hasPendingRecords: true},
      );
      if (isCounting) {
        scheduler.scheduleTapPush();
      } else {
        scheduler.scheduleEditPush();
      }
    }
  }

  function pushPendingRecords(): void {
    if (syncStore.getState().hasPendingRecords) {
      scheduler.requestAttempt();
    }
  }

  checkCredential();
  return combineSubscriptions([
    identityProvider.addRevocationListener(checkCredential),
    appLifecycle.addListener(state => {
      scheduler.setIsForeground(state === 'foreground');
      if (state === 'foreground') {
        scheduler.requestAttempt();
      } else {
        // A suspended app's timers would not fire.
        pushPendingRecords();
      }
    }),
    connectivity.addListener(isOnline => {
      syncStore.setState({isOnline});
      scheduler.requestAttempt();
    }),
    subscribeToEvent(events, 'countingStored', changes =>
      schedulePush(changes.some(({kind}) => TAP_CHANGE_KINDS.includes(kind))),
    ),
    subscribeToEvent(events, 'editStored', () => {
      schedulePush(false);
      // Setting the goal settles the conflict.
      if (syncStore.getState().account?.goalConflict) {
        loadStatus().catch(reportError);
      }
    }),
    subscribeToEvent(events, 'countingScreenClosed', pushPendingRecords),
    settingsStore.subscribe(({device}, previous) => {
      if (device.syncOn !== previous.device.syncOn) {
        scheduler.requestAttempt();
      }
    }),
    scheduler.dispose,
  ]);
}
