import React, {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import type {OperationState} from '../../hooks/backup/useBackup';
import {formatLongDate} from '../../i18n/formatDate';
import type {ImportChoices} from '../../model/backup/backup';
import type {ImportPreview} from '../../model/backup/importSummary';
import type {JoinSide} from '../../model/goal/goalJoin';
import {toLocalDate} from '../../utils/dates';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import Sheet from '../common/Sheet';
import SwitchRow from '../common/SwitchRow';
import DeletedEntryList from './DeletedEntryList';
import FailureBanner from './FailureBanner';
import ImportChanges from './ImportChanges';
import ImportGoalChoice from './ImportGoalChoice';
import ImportOmissions from './ImportOmissions';

const TEXT_KEYS = {
  import: {title: 'backup.preview.title', action: 'backup.preview.confirm'},
  restore: {
    title: 'backup.deletedEntries.sheetTitle',
    action: 'backup.deletedEntries.restore',
  },
  nothingNew: {title: 'backup.preview.nothingNewTitle', action: 'common.done'},
} as const;

interface ImportSheetProps {
  preview: ImportPreview;
  state: OperationState;
  onConfirm: (choices: ImportChoices) => void;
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
  const {hasChanges, deletedEntries, goalConflict} = summary;
  const hasDeletedEntries = deletedEntries.length > 0;
  const unchangedMode = hasDeletedEntries ? 'restore' : 'nothingNew';
  const mode = hasChanges ? 'import' : unchangedMode;
  const [pickedSide, setPickedSide] = useState<JoinSide>('device');
  const [shouldRestoreEntries, setShouldRestoreEntries] = useState(
    mode === 'restore',
  );
  const exportCaption =
    backup.exportedAt === null
      ? undefined
      : t('backup.preview.exportedOn', {
          date: formatLongDate(toLocalDate(backup.exportedAt, clock), locale),
        });
  const confirmImport = (): void =>
    onConfirm({
      shouldRestoreEntries,
      pickedSide: goalConflict ? pickedSide : undefined,
    });

  const scrollRef = useRef<ScrollView>(null);
  const hasFailed = state.failure !== undefined;
  // The failure's banner is at the top of the content.
  useEffect(() => {
    if (hasFailed) {
      scrollRef.current?.scrollTo({y: 0, animated: false});
    }
  }, [hasFailed]);

  return (
    <Sheet
      title={t(TEXT_KEYS[mode].title)}
      onClose={onClose}
      scrollRef={scrollRef}
      footer={
        <Button
          title={t(
            state.isPending ? 'backup.preview.running' : TEXT_KEYS[mode].action,
          )}
          isBusy={state.isPending}
          onPress={mode === 'nothingNew' ? onClose : confirmImport}
        />
      }>
      <FailureBanner state={state} />
      <ListGroup>
        <ListRow
          icon="file-document-outline"
          title={fileName}
          caption={exportCaption}
        />
      </ListGroup>
      {hasChanges && goalConflict && (
        <ImportGoalChoice
          goalConflict={goalConflict}
          pickedSide={pickedSide}
          onPick={setPickedSide}
        />
      )}
      {hasChanges && (
        <ImportChanges
          summary={summary}
          goalSummary={summary.goalSummaries[pickedSide]}
        />
      )}
      {hasDeletedEntries && (
        <DeletedEntryList entries={deletedEntries}>
          {hasChanges && (
            <SwitchRow
              icon="restore"
              title={t('backup.deletedEntries.restoreSwitch')}
              isOn={shouldRestoreEntries}
              onChange={setShouldRestoreEntries}
            />
          )}
        </DeletedEntryList>
      )}
      {!hasChanges && (
        <Banner
          icon="check-circle-outline"
          message={t(
            hasDeletedEntries
              ? 'backup.deletedEntries.nothingElse'
              : 'backup.preview.nothingNew',
          )}
        />
      )}
      <ImportOmissions backup={backup} />
    </Sheet>
  );
};

export default ImportSheet;
