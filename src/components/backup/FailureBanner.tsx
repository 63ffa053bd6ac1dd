import type {TFunction} from 'i18next';
import React from 'react';
import {useTranslation} from 'react-i18next';
import type {OperationState} from '../../hooks/backup/useBackup';
import type {BackupFailure} from '../../model/backup/backupError';
import {MAX_FILE_MEGABYTES} from '../../model/limits';
import Banner from '../common/Banner';

function describeFailure(failure: BackupFailure, t: TFunction): string {
  switch (failure.code) {
    case 'invalidRecord':
      return t('backup.errors.invalidRecord', {
        tableName: t(`backup.recordTypes.${failure.recordType}`),
        rowNumber: failure.rowNumber,
        columnName: failure.columnName,
      });
    case 'invalidField':
      return t('backup.errors.invalidField', {fieldPath: failure.fieldPath});
    case 'fileTooLarge':
    case 'exportTooLarge':
      return t(`backup.errors.${failure.code}`, {
        megabytes: MAX_FILE_MEGABYTES,
      });
    default:
      return t(`backup.errors.${failure.code}`);
  }
}

interface FailureBannerProps {
  state: OperationState;
}

/** Names the cause of a failed operation; renders nothing in other states. */
const FailureBanner: React.FC<FailureBannerProps> = ({state}) => {
  const {t} = useTranslation();
  return state.failure ? (
    <Banner tone="error" message={describeFailure(state.failure, t)} />
  ) : null;
};

export default FailureBanner;
