import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDeviceSetting} from '../../hooks/settings/useSettings';
import {useLastSyncTime, useSync} from '../../hooks/sync/useSync';
import {useSyncActions} from '../../hooks/sync/useSyncActions';
import ConfirmationDialog from '../common/ConfirmationDialog';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import SwitchRow from '../common/SwitchRow';
import DeleteAccountDialog from './DeleteAccountDialog';

/** The switch and the account's actions, until the user signs out. */
const AccountGroups: React.FC = () => {
  const {t} = useTranslation();
  const {signOut} = useSyncActions();
  const {account, isSignedIn} = useSync(state => state);
  const [isSyncOn, setIsSyncOn] = useDeviceSetting('syncOn');
  const lastSyncTime = useLastSyncTime();
  const [dialog, setDialog] = useState<'signOut' | 'deleteAccount' | null>(
    null,
  );
  const closeDialog = (): void => setDialog(null);
  return (
    <>
      {isSignedIn && (
        <ListGroup>
          <SwitchRow
            icon="cloud-sync-outline"
            title={t('sync.switchTitle')}
            isOn={isSyncOn}
            onChange={setIsSyncOn}
          />
          {lastSyncTime !== undefined && (
            <ListRow
              icon="clock-outline"
              title={t('sync.lastSynced')}
              value={lastSyncTime}
            />
          )}
        </ListGroup>
      )}
      {dialog === 'deleteAccount' && (
        <DeleteAccountDialog onClose={closeDialog} />
      )}
      {account?.isSignedOut === false && (
        <ListGroup title={t('sync.account')}>
          <ListRow
            icon="logout"
            title={t('sync.signOut.action')}
            onPress={() => setDialog('signOut')}
          />
          {isSignedIn && (
            <ListRow
              icon="account-remove-outline"
              title={t('sync.deleteAccount.action')}
              isDestructive
              onPress={() => setDialog('deleteAccount')}
            />
          )}
        </ListGroup>
      )}
      {dialog === 'signOut' && (
        <ConfirmationDialog
          icon="logout"
          title={t('sync.signOut.title')}
          message={t(
            account?.deletionSource
              ? 'sync.signOut.deletedAccountMessage'
              : 'sync.signOut.message',
          )}
          confirmTitle={t('sync.signOut.confirm')}
          onConfirm={signOut}
          onClose={closeDialog}
        />
      )}
    </>
  );
};

export default AccountGroups;
