import React from 'react';
import {useTranslation} from 'react-i18next';
import {useDescribeFailure} from '../../hooks/sync/useDescribeFailure';
import {useSync} from '../../hooks/sync/useSync';
import {useSyncActions} from '../../hooks/sync/useSyncActions';
import Banner from '../common/Banner';
import ConfirmationDialog from '../common/ConfirmationDialog';

/** Becomes a banner if the account proves to be deleted already. */
const DeleteAccountDialog: React.FC<{onClose: () => void}> = ({onClose}) => {
  const {t} = useTranslation();
  const {deleteAccount} = useSyncActions();
  const {account, isSignedIn} = useSync(state => state);
  const describeFailure = useDescribeFailure();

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
      describeError={error =>
        isSignedIn
          ? describeFailure(t('sync.deleteAccount.failure'), error)
          : t('sync.deleteAccount.signInFailure')
      }
      isDestructive
      onConfirm={deleteAccount}
      onClose={onClose}
    />
  );
};

export default DeleteAccountDialog;
