import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDeviceSetting} from '../../hooks/settings/useSettings';
import {useLastSyncTime, useSync} from '../../hooks/sync/useSync';
import {useSyncActions} from '../../hooks/sync/useSyncActions';
import ConfirmationDialog from '../common/ConfirmationDialog';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import SwitchRow from '../common/SwitchRow';

/** The switch and the account's actions, while the user is signed in. */
const AccountGroups: React.FC = () => {
  const {t} = useTranslation();
  const {deleteAccount, signOut} = useSyncActions();
  const isSignedIn = useSync(state => state.isSignedIn);
  const [isSyncOn, setIsSyncOn] = useDeviceSetting('syncOn');
  const lastSyncTime = useLastSyncTime();
  const [dialog, setDialog] = useState<'signOut' | 'deleteAccount' | null>(
    null,
  );
  const closeDialog = (): void => setDialog(null);
  return (
    <>
      {isSignedIn && (
        <>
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
          <ListGroup title={t('sync.account')}>
            <ListRow
              icon="logout"
              title={t('sync.signOut.action')}
              onPress={() => setDialog('signOut')}
            />
            <ListRow
              icon="account-remove-outline"
              title={t('sync.deleteAccount.action')}
              isDestructive
              onPress={() => setDialog('deleteAccount')}
            />
          </ListGroup>
        </>
      )}
      {dialog === 'signOut' && (
        <ConfirmationDialog
          icon="logout"
          title={t('sync.signOut.title')}
          message={t('sync.signOut.message')}
          confirmTitle={t('sync.signOut.confirm')}
          onConfirm={signOut}
          onClose={closeDialog}
        />
      )}
      {dialog === 'deleteAccount' && (
        <ConfirmationDialog
          icon="account-remove-outline"
          title={t('sync.deleteAccount.title')}
          message={t('sync.deleteAccount.message')}
          confirmTitle={t('sync.deleteAccount.confirm')}
          failureMessage={t(
            isSignedIn
              ? 'sync.deleteAccount.failure'
              : 'sync.deleteAccount.signInFailure',
          )}
          isDestructive
          onConfirm={deleteAccount}
          onClose={closeDialog}
        />
      )}
    </>
  );
};

export default AccountGroups;
