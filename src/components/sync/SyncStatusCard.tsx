import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSync, useSyncMessage, useSyncStatus} from '../../hooks/sync/useSync';
import {useSyncActions} from '../../hooks/sync/useSyncActions';
import type {SyncStatus} from '../../model/sync/syncStatus';
import Button from '../common/Button';
import AppleSignInButton from './AppleSignInButton';
import StatusCard from './StatusCard';
import {STATUS_ICONS} from './statusIcons';

const ATTENTION_STATUSES: SyncStatus[] = [
  'signInNeeded',
  'accountDeleted',
  'upgradeRequired',
  'quotaExceeded',
  'recordsFailed',
];

/** Their messages advise a backup. */
const BACKUP_STATUSES: SyncStatus[] = ['accountDeleted', 'quotaExceeded'];

const SyncStatusCard: React.FC = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {status, title} = useSyncStatus();
  const message = useSyncMessage(status);
  const {syncNow} = useSyncActions();
  const {account, isSignedIn, isOnline, isSyncing, isSyncRequested} = useSync(
    state => state,
  );

  if (!account || (account.deletionSource && account.isSignedOut)) {
    return (
      <StatusCard
        icon="cellphone-link"
        title={t('sync.introduction.title')}
        message={t('sync.introduction.message')}>
        <AppleSignInButton />
      </StatusCard>
    );
  }
  return (
    <StatusCard
      icon={STATUS_ICONS[status]}
      title={title}
      message={message}
      needsAttention={ATTENTION_STATUSES.includes(status)}>
      {BACKUP_STATUSES.includes(status) && (
        <Button
          title={t('backup.export.start')}
          variant="secondary"
          icon="tray-arrow-up"
          onPress={() => navigation.navigate('Backup')}
        />
      )}
      {!isSignedIn && <AppleSignInButton />}
      {isSignedIn && status !== 'off' && (
        <Button
          title={t('sync.syncNow')}
          variant="secondary"
          icon="sync"
          isBusy={isSyncing || isSyncRequested}
          disabled={!isOnline || status === 'throttled'}
          onPress={syncNow}
        />
      )}
    </StatusCard>
  );
};

export default SyncStatusCard;
