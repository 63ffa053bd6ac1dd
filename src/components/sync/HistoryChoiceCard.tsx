import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSubmission} from '../../hooks/common/useSubmission';
import {useSync} from '../../hooks/sync/useSync';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ConfirmationDialog from '../common/ConfirmationDialog';
import StatusCard from './StatusCard';

/** Asks what becomes of the device's history on joining another account. */
const HistoryChoiceCard: React.FC = () => {
  const {t} = useTranslation();
  const resolveSignIn = useSync(state => state.resolveSignIn);
  const [isConfirming, setIsConfirming] = useState(false);
  const {submit, isPending, hasFailed} = useSubmission();
  return (
    <StatusCard
      icon="account-switch-outline"
      title={t('sync.otherAccount.title')}
      message={t('sync.otherAccount.message')}>
      {hasFailed && (
        <Banner tone="error" message={t('common.errors.saveFailed')} />
      )}
      <Button
        title={t('sync.otherAccount.merge')}
        isBusy={isPending}
        onPress={() => submit(() => resolveSignIn('merge'))}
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
        onPress={() => submit(() => resolveSignIn(null))}
      />
      {isConfirming && (
        <ConfirmationDialog
          icon="trash-can-outline"
          title={t('sync.otherAccount.eraseTitle')}
          message={t('sync.otherAccount.eraseMessage')}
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
