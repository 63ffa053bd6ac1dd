import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormMutation} from '../../hooks/common/mutations';
import {useFormatTimestamp} from '../../hooks/sync/useSync';
import {useSyncActions} from '../../hooks/sync/useSyncActions';
import type {PendingSignIn} from '../../model/sync/syncAccount';
import Banner from '../common/Banner';
import Button from '../common/Button';
import HistoryChoiceCard from './HistoryChoiceCard';
import StatusCard from './StatusCard';

/** Names the account's pending deletion, then asks about the device's history. */
const PendingSignInCard: React.FC<{pendingSignIn: PendingSignIn}> = ({
  pendingSignIn: {deletionRequestedAt, historyOwner},
}) => {
  const {t} = useTranslation();
  const formatTimestamp = useFormatTimestamp();
  const [isDeletionAccepted, setIsDeletionAccepted] = useState(false);
  const {mutate, isPending, isError} = useFormMutation(
    useSyncActions().resolveSignIn,
  );

  if (deletionRequestedAt === null || isDeletionAccepted) {
    return historyOwner && <HistoryChoiceCard historyOwner={historyOwner} />;
  }
  return (
    <StatusCard
      icon="delete-clock-outline"
      title={t('sync.waitingDeletion.title')}
      message={t('sync.waitingDeletion.message', {
        time: formatTimestamp(deletionRequestedAt),
      })}
      needsAttention>
      {isError && (
        <Banner tone="error" message={t('common.errors.saveFailed')} />
      )}
      <Button
        title={t('sync.waitingDeletion.confirm')}
        variant="danger"
        isBusy={isPending}
        onPress={() =>
          historyOwner ? setIsDeletionAccepted(true) : mutate('merge')
        }
      />
      <Button
        title={t('common.cancel')}
        variant="plain"
        disabled={isPending}
        onPress={() => mutate(null)}
      />
    </StatusCard>
  );
};

export default PendingSignInCard;
