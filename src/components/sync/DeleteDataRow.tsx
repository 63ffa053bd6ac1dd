import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSync} from '../../hooks/sync/useSync';
import {useSyncActions} from '../../hooks/sync/useSyncActions';
import {hasPendingDeletion} from '../../model/sync/syncAccount';
import type {SyncState} from '../../stores/syncStore';
import ConfirmationDialog from '../common/ConfirmationDialog';
import ListRow from '../common/ListRow';

function selectScope({
  account,
  isSignedIn,
}: SyncState): 'device' | 'account' | 'signedOutAccount' {
  if (!account || account.deletionSource) {
    return 'device';
  }
  return isSignedIn ? 'account' : 'signedOutAccount';
}

const DeleteDataRow: React.FC = () => {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const {deleteAllData} = useSyncActions();
  const scope = useSync(selectScope);
  const isDeletionPending = useSync(hasPendingDeletion);
  return (
    <>
      <ListRow
        testID="delete-data-row"
        icon="trash-can-outline"
        title={t('sync.deleteData.action')}
        caption={isDeletionPending ? t('sync.deleteData.pending') : undefined}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          icon="trash-can-outline"
          title={t('sync.deleteData.title')}
          message={t(`sync.deleteData.messages.${scope}`)}
          confirmTitle={t('sync.deleteData.confirm')}
          describeError={() => t('sync.deleteData.failure')}
          isDestructive
          onConfirm={deleteAllData}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default DeleteDataRow;
