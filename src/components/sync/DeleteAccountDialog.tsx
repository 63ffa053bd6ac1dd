import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSync} from '../../hooks/sync/useSync';
import {useSyncActions} from '../../hooks/sync/useSyncActions';
import type {SyncFailure} from '../../model/sync/syncStatus';
import {classifyFailure} from '../../services/sync/syncFailure';
import Banner from '../common/Banner';
import ConfirmationDialog from '../common/ConfirmationDialog';

/** Becomes a banner if the account proves to be deleted already. */
const DeleteAccountDialog: React.FC<{onClose: () => void}> = ({onClose}) => {
  const {t} = useTranslation();
  const {deleteAccount} = useSyncActions();
  const {account, isSignedIn} = useSync(state => state);
  const [failure, setFailure] = useState<SyncFailure>('unknown');

  if (account?.deletionSource === 'remote') {
    return (
      <Banner tone="error" message={t('sync.deleteAccount.alreadyDeleted')} />
    );
  }
  return (
    <ConfirmationDialog
      icon="account-remove-outline"
      title={t('sync.deleteAccount.title')}
      message={t('sync.deleteAccount.message')}
      confirmTitle={t('sync.deleteAccount.confirm')}
      failureMessage={
        isSignedIn
          ? `${t('sync.deleteAccount.failure')} ${t(`sync.causes.${failure}`)}`
          : t('sync.deleteAccount.signInFailure')
      }
      isDestructive
      onConfirm={() =>
        deleteAccount().catch(error => {
          setFailure(classifyFailure(error));
          throw error;
        })
      }
      onClose={onClose}
    />
  );
};

export default DeleteAccountDialog;
