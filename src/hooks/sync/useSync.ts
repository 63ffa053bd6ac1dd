import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import {formatShortDate} from '../../i18n/formatDate';
import {getSyncStatus, type SyncStatus} from '../../model/sync/syncStatus';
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

/** For example "13:05" today, and "Sun 10 Jan 13:05" later. */
export function useLastSyncTime(): string | undefined {
  const {dependencies, timeStore} = useServices();
  const {clock} = dependencies;
  const formatTime = useFormatTime();
  const {locale} = useTheme();
  const today = useFocusedStore(timeStore, state =>
    toLocalDate(state.currentMinute, clock),
  );
  const syncedAt = useSync(state => state.account?.lastSyncedAt ?? null);
  if (syncedAt === null) {
    return undefined;
  }
  const date = toLocalDate(syncedAt, clock);
  const time = formatTime(syncedAt);
  return date === today ? time : `${formatShortDate(date, locale)} ${time}`;
}
