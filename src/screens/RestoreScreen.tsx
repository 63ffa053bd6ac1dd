import React from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../components/common/Button';
import MessageScreen from '../components/common/MessageScreen';
import {useServices} from '../contexts/ServicesContext';
import type {RestoreRouteName} from '../navigation/routes';

interface RestoreScreenProps {
  /** Without `routeName`, the user continues with the empty database. */
  onChoose: (routeName?: RestoreRouteName) => void;
}

/** Follows the replacement of a corrupt database. */
const RestoreScreen: React.FC<RestoreScreenProps> = ({onChoose}) => {
  const {t} = useTranslation();
  const isSyncAvailable = useServices().syncEngine !== null;
  return (
    <MessageScreen
      icon="backup-restore"
      title={t('sync.restore.title')}
      message={t('sync.restore.message')}>
      {isSyncAvailable && (
        <Button
          title={t('sync.restore.sync')}
          onPress={() => onChoose('Sync')}
        />
      )}
      <Button
        title={t('sync.restore.backup')}
        variant={isSyncAvailable ? 'secondary' : 'primary'}
        onPress={() => onChoose('Backup')}
      />
      <Button
        title={t('sync.restore.skip')}
        variant="plain"
        onPress={() => onChoose()}
      />
    </MessageScreen>
  );
};

export default RestoreScreen;
