import React from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../components/common/AppText';
import FailureBanner from '../components/backup/FailureBanner';
import ImportSheet from '../components/backup/ImportSheet';
import OperationCard from '../components/backup/OperationCard';
import SuccessBanner from '../components/backup/SuccessBanner';
import Button from '../components/common/Button';
import ScrollScreen from '../components/common/ScrollScreen';
import {useBackup} from '../hooks/backup/useBackup';

const BackupScreen: React.FC = () => {
  const {t} = useTranslation();
  const {
    isBusy,
    getState,
    preview,
    startExport,
    startPreview,
    startImport,
    closePreview,
  } = useBackup();
  const isExporting = getState('export').status === 'running';
  const isReading = getState('preview').status === 'running';
  return (
    <ScrollScreen title={t('settings.backup')}>
      <OperationCard
        icon="tray-arrow-up"
        title={t('backup.export.title')}
        description={t('backup.export.description')}>
        <FailureBanner state={getState('export')} />
        {getState('export').status === 'succeeded' && (
          <SuccessBanner message={t('backup.export.succeeded')} />
        )}
        <Button
          title={t(
            isExporting ? 'backup.export.running' : 'backup.export.start',
          )}
          isBusy={isExporting}
          disabled={isBusy && !isExporting}
          onPress={startExport}
        />
      </OperationCard>
      <OperationCard
        icon="tray-arrow-down"
        title={t('backup.import.title')}
        description={t('backup.import.description')}>
        <FailureBanner state={getState('preview')} />
        {getState('import').status === 'succeeded' && (
          <SuccessBanner message={t('backup.import.succeeded')} />
        )}
        <Button
          variant="secondary"
          title={t(isReading ? 'backup.import.running' : 'backup.import.start')}
          isBusy={isReading}
          disabled={isBusy && !isReading}
          onPress={startPreview}
        />
      </OperationCard>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('backup.privacyNote')}
      </AppText>
      {preview && (
        <ImportSheet
          preview={preview}
          state={getState('import')}
          onConfirm={() => startImport(preview.backup)}
          onClose={closePreview}
        />
      )}
    </ScrollScreen>
  );
};

export default BackupScreen;
