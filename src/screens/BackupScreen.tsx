import React from 'react';
import {useTranslation} from 'react-i18next';
import FailureBanner from '../components/backup/FailureBanner';
import ImportSheet from '../components/backup/ImportSheet';
import OperationCard from '../components/backup/OperationCard';
import SuccessBanner from '../components/backup/SuccessBanner';
import Button from '../components/common/Button';
import Hint from '../components/common/Hint';
import ScrollScreen from '../components/common/ScrollScreen';
import {useBackup} from '../hooks/backup/useBackup';

const BackupScreen: React.FC = () => {
  const {t} = useTranslation();
  const {isBusy, getState, preview, startOperation, closePreview} = useBackup();
  const {isPending: isExporting, invalidRecordCount} = getState('export');
  const isReading = getState('preview').isPending;
  return (
    <ScrollScreen title={t('settings.backup')}>
      <OperationCard
        icon="tray-arrow-up"
        title={t('backup.export.title')}
        description={t('backup.export.description')}>
        <FailureBanner state={getState('export')} />
        {getState('export').isSuccess && (
          <SuccessBanner
            message={
              invalidRecordCount
                ? t('backup.export.succeededPartly', {
                    recordCount: invalidRecordCount,
                  })
                : t('backup.export.succeeded')
            }
          />
        )}
        <Button
          title={t(
            isExporting ? 'backup.export.running' : 'backup.export.start',
          )}
          isBusy={isExporting}
          disabled={isBusy && !isExporting}
          onPress={() => startOperation({operation: 'export'})}
        />
      </OperationCard>
      <OperationCard
        icon="tray-arrow-down"
        title={t('backup.import.title')}
        description={t('backup.import.description')}>
        <FailureBanner state={getState('preview')} />
        {getState('import').isSuccess && (
          <SuccessBanner message={t('backup.import.succeeded')} />
        )}
        <Button
          variant="secondary"
          title={t(isReading ? 'backup.import.running' : 'backup.import.start')}
          isBusy={isReading}
          disabled={isBusy && !isReading}
          onPress={() => startOperation({operation: 'preview'})}
        />
      </OperationCard>
      <Hint text={t('backup.privacyNote')} />
      {preview && (
        <ImportSheet
          preview={preview}
          state={getState('import')}
          onConfirm={choices =>
            startOperation({
              operation: 'import',
              backup: preview.backup,
              choices,
            })
          }
          onClose={closePreview}
        />
      )}
    </ScrollScreen>
  );
};

export default BackupScreen;
