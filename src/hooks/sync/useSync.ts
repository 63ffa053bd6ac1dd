import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import {formatShortDate} from '../../i18n/formatDate';
import {
  getSyncPrompt,
  getSyncStatus,
  type SyncPrompt,
  type SyncStatus,
} from '../../model/sync/syncStatus';
import type {SyncState} from '../../stores/syncStore';
import {toLocalDate} from '../../utils/dates';
import {useFocusedStore} from '../common/useFocusedStore';
import {useFormatTime} from '../common/useFormatTime';
import {useSettings} from '../settings/useSettings';

export function useSync<Slice>(
  selectSlice: (state: SyncState) => Slice,
): Slice {
  return useFocusedStore(useServices().syncStore, selectSlice);
}

export function useSyncStatus(): {status: SyncStatus; title: string} {
  const {t} = useTranslation();
  const isSyncOn = useSettings(state => state.device.syncOn);
  const status = useSync(state => getSyncStatus(state, isSyncOn));
  const count = useSync(state => state.failedRecordCount);
  const title =
    status === 'recordsFailed'
      ? t('sync.failedRecords', {count})
      : t(`sync.titles.${status}`);
  return {status, title};
}

/** Explains `status`, with the cause of a failure. */
export function useSyncMessage(status: SyncStatus): string {
  const {t} = useTranslation();
  const {isSignedIn, outcome, throttledUntil} = useSync(state => state);
  const formatTimestamp = useFormatTimestamp();
  if (status === 'deletionPending' && !isSignedIn) {
    return t('sync.messages.deletionAwaitsSignIn');
  }
  if (
    status === 'retrying' &&
    (outcome === 'network' || outcome === 'server')
  ) {
    return t(`sync.messages.${outcome}Failure`);
  }
  return t(`sync.messages.${status}`, {time: formatTimestamp(throttledUntil)});
}

export function useSyncPrompt(): SyncPrompt | null {
  const isSyncOn = useSettings(state => state.device.syncOn);
  return useSync(state => getSyncPrompt(state, isSyncOn));
}

export function useLastSyncTime(): string | undefined {
  const formatTimestamp = useFormatTimestamp();
  const syncedAt = useSync(state => state.account?.lastSyncedAt ?? null);
  return syncedAt === null ? undefined : formatTimestamp(syncedAt);
}

/** For example "13:05" today, and "Sun 10 Jan 13:05" on other days. */
export function useFormatTimestamp(): (timestamp: number) => string {
  const {dependencies, timeStore} = useServices();
  const {clock} = dependencies;
  const formatTime = useFormatTime();
  const {locale} = useTheme();
  const today = useFocusedStore(timeStore, state =>
    toLocalDate(state.currentMinute, clock),
  );
  return timestamp => {
    const date = toLocalDate(timestamp, clock);
    const time = formatTime(timestamp);
    return date === today ? time : `${formatShortDate(date, locale)} ${time}`;
  };
}
