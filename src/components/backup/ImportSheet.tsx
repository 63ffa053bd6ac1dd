import React from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import type {OperationState} from '../../hooks/backup/useBackup';
import {formatLongDate} from '../../i18n/formatDate';
import type {ImportPreview} from '../../model/backup/importSummary';
import {toLocalDate} from '../../utils/dates';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import Sheet from '../common/Sheet';
import FailureBanner from './FailureBanner';
import ImportChanges from './ImportChanges';

interface ImportSheetProps {
  preview: ImportPreview;
  state: OperationState;
  onConfirm: () => void;
  onClose: () => void;
}

const ImportSheet: React.FC<ImportSheetProps> = ({
  preview: {fileName, backup, summary},
  state,
  onConfirm,
  onClose,
}) => {
  const {t} = useTranslation();
  const {locale} = useTheme();
  const {clock} = useServices().dependencies;
  const date = formatLongDate(toLocalDate(backup.exportedAt, clock), locale);
  const isImporting = state.isPending;
  return (
    <Sheet
      title={t(
        summary.hasChanges
          ? 'backup.preview.title'
          : 'backup.preview.nothingNewTitle',
      )}
      onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="file-document-outline"
          title={fileName}
          caption={t('backup.preview.exportedOn', {date})}
        />
      </ListGroup>
      {summary.hasChanges ? (
        <>
          <ImportChanges summary={summary} />
          <FailureBanner state={state} />
          <Button
            title={t(
              isImporting ? 'backup.preview.running' : 'backup.preview.confirm',
            )}
            isBusy={isImporting}
            onPress={onConfirm}
          />
        </>
      ) : (
        <>
          <Banner
            icon="check-circle-outline"
            message={t('backup.preview.nothingNew')}
          />
          <Button title={t('common.done')} onPress={onClose} />
        </>
      )}
    </Sheet>
  );
};

export default ImportSheet;
