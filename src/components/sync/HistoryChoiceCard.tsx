import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormMutation} from '../../hooks/common/mutations';
import {useSyncActions} from '../../hooks/sync/useSyncActions';
import type {PendingSignIn} from '../../model/sync/syncAccount';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ConfirmationDialog from '../common/ConfirmationDialog';
import StatusCard from './StatusCard';

interface HistoryChoiceCardProps {
  historyOwner: NonNullable<PendingSignIn['historyOwner']>;
}

/** Asks whether to merge or erase the local records on a sign-in to another account. */
const HistoryChoiceCard: React.FC<HistoryChoiceCardProps> = ({
  historyOwner,
}) => {
  const {t} = useTranslation();
  const {resolveSignIn} = useSyncActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const {mutate, isPending, isError} = useFormMutation(resolveSignIn);
  return (
    <StatusCard
      icon="account-switch-outline"
      title={t(`sync.${historyOwner}.title`)}
      message={t(`sync.${historyOwner}.message`)}>
      {isError && (
        <Banner tone="error" message={t('common.errors.saveFailed')} />
      )}
      <Button
        title={t('sync.otherAccount.merge')}
        isBusy={isPending}
        onPress={() => mutate('merge')}
      />
      <Button
        title={t('sync.otherAccount.erase')}
        variant="danger"
        disabled={isPending}
        onPress={() => setIsConfirming(true)}
      />
      <Button
        title={t('common.cancel')}
        variant="plain"
        disabled={isPending}
        onPress={() => mutate(null)}
      />
      {isConfirming && (
        <ConfirmationDialog
          icon="trash-can-outline"
          title={t('sync.otherAccount.eraseTitle')}
          message={t(`sync.${historyOwner}.eraseMessage`)}
          confirmTitle={t('sync.otherAccount.eraseConfirm')}
          isDestructive
          onConfirm={() => resolveSignIn('erase')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </StatusCard>
  );
};

export default HistoryChoiceCard;
