import type {SyncStatus} from '../../model/sync/syncStatus';
import type {IconName} from '../common/Icon';

export const STATUS_ICONS: Record<SyncStatus, IconName> = {
  off: 'cloud-outline',
  signedOut: 'cloud-outline',
  signInNeeded: 'account-alert-outline',
  accountDeleted: 'account-off-outline',
  upgradeRequired: 'cellphone-arrow-down',
  throttled: 'cloud-clock-outline',
  quotaExceeded: 'cloud-alert-outline',
  changesWaiting: 'cloud-upload-outline',
  deletionPending: 'delete-clock-outline',
  offline: 'cloud-off-outline',
  offlineWithChanges: 'cloud-off-outline',
  syncing: 'cloud-sync-outline',
  retrying: 'cloud-refresh-outline',
  recordsFailed: 'cloud-alert-outline',
  upToDate: 'cloud-check-outline',
};
