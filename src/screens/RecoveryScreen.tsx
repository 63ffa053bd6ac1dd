import React from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '../components/common/Banner';
import Button from '../components/common/Button';
import MessageScreen from '../components/common/MessageScreen';
import type {StartupFailure} from '../hooks/common/useAppStartup';

interface RecoveryScreenProps {
  /** `render`: a screen threw. */
  failure: StartupFailure | 'render';
  onRecover: () => void;
  /** Sets a corrupt database aside. */
  onReplaceDatabase?: () => void;
}

const RecoveryScreen: React.FC<RecoveryScreenProps> = ({
  failure,
  onRecover,
  onReplaceDatabase,
}) => {
  const {t} = useTranslation();
  if (failure === 'corruption' || failure === 'setAside') {
    return (
      <MessageScreen
        icon="database-alert-outline"
        title={t('sync.corruption.title')}
        message={t('sync.corruption.message')}>
        {failure === 'setAside' && (
          <Banner tone="error" message={t('sync.corruption.failure')} />
        )}
        <Button
          title={t('sync.corruption.setAside')}
          onPress={onReplaceDatabase}
        />
        <Button
          title={t('common.tryAgain')}
          variant="plain"
          onPress={onRecover}
        />
      </MessageScreen>
    );
  }
  const isStartup = failure === 'startup';
  return (
    <MessageScreen
      icon={isStartup ? 'database-alert-outline' : 'alert-circle-outline'}
      title={t(`common.errors.${failure}Title`)}
      message={t(`common.errors.${failure}Message`)}>
      <Button
        title={t(isStartup ? 'common.tryAgain' : 'common.errors.returnHome')}
        onPress={onRecover}
      />
    </MessageScreen>
  );
};

export default RecoveryScreen;
