import React from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from '../../contexts/ThemeContext';
import {isolateText} from '../../i18n/textDirection';
import type {Backup} from '../../model/backup/backup';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import AmountRow from './AmountRow';
import {getSettingTitle} from './settingTitles';

// A file can hold any number of names, of any length.
const MAX_NAME_COUNT = 20;
const MAX_NAME_LENGTH = 60;

interface ImportOmissionsProps {
  backup: Backup;
}

/** Names what the import skips; renders nothing for a complete file. */
const ImportOmissions: React.FC<ImportOmissionsProps> = ({
  backup: {
    exportedAt,
    omissions: {settingNames, tableNames},
  },
}) => {
  const {t} = useTranslation();
  const {language} = useTheme();
  if (exportedAt !== null && settingNames.length + tableNames.length === 0) {
    return null;
  }
  const formatNames = (names: string[]): string[] =>
    names
      .slice(0, MAX_NAME_COUNT)
      .map(name => isolateText(name.slice(0, MAX_NAME_LENGTH), language));

  return (
    <ListGroup title={t('backup.omissions.title')}>
      {exportedAt === null && (
        <ListRow
          icon="calendar-question-outline"
          title={t('backup.omissions.exportDate')}
          caption={t('backup.omissions.exportDateCaption')}
        />
      )}
      <AmountRow
        icon="cog-off-outline"
        title={t('backup.omissions.settings')}
        amount={settingNames.length}
        details={formatNames(
          settingNames.map(name => getSettingTitle(name, t)),
        )}
      />
      <AmountRow
        icon="file-question-outline"
        title={t('backup.omissions.tables')}
        amount={tableNames.length}
        details={formatNames(tableNames)}
      />
    </ListGroup>
  );
};

export default ImportOmissions;
