import React from 'react';
import {useTranslation} from 'react-i18next';
import type {OperationState} from '../../hooks/useBackup';
import {MAX_FILE_MEGABYTES} from '../../services/backup/backupFormat';
import Banner from '../Banner';

interface FailureBannerProps {
  state: OperationState;
}

/** Names the cause of a failed operation; renders nothing in other states. */
const FailureBanner: React.FC<FailureBannerProps> = ({state}) => {
  const {t} = useTranslation();
  if (state.status !== 'failed') {
    return null;
  }
  const {failure} = state;
  const message =
    failure.code === 'invalidRecord'
      ? t('backup.errors.invalidRecord', {
          tableName: t(`backup.recordTypes.${failure.recordType}`),
          rowNumber: failure.rowNumber,
          columnName: failure.columnName,
        })
      : t(`backup.errors.${failure.code}`, {
          ...failure,
          megabytes: MAX_FILE_MEGABYTES,
        });
  return <Banner tone="error" message={message} />;
};

export default FailureBanner;
