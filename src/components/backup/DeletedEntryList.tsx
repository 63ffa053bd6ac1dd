import React from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from '../../contexts/ThemeContext';
import {useTitles} from '../../hooks/library/useTitles';
import {formatLongDate} from '../../i18n/formatDate';
import {isolateText} from '../../i18n/textDirection';
import type {DeletedEntry} from '../../model/backup/entryRestoration';
import ListGroup from '../common/ListGroup';
import AmountRow from './AmountRow';

interface DeletedEntryListProps extends React.PropsWithChildren {
  entries: DeletedEntry[];
}

/** `children` are further rows, below the entries. */
const DeletedEntryList: React.FC<DeletedEntryListProps> = ({
  entries,
  children,
}) => {
  const {t} = useTranslation();
  const {getCounterTitle, getRunTitle} = useTitles();
  const {language, locale} = useTheme();
  const getTitle = ({parent, dhikrId, customName}: DeletedEntry): string => {
    if (customName !== undefined) {
      return isolateText(customName, language);
    }
    return parent?.type === 'sequenceRun'
      ? getRunTitle(parent.data)
      : getCounterTitle(parent?.data ?? {dhikrId, label: null});
  };

  return (
    <ListGroup title={t('backup.deletedEntries.title')}>
      {entries.map(entry => (
        <AmountRow
          key={`${entry.parentId}:${entry.date}`}
          icon="delete-outline"
          title={getTitle(entry)}
          amount={entry.count}
          details={[formatLongDate(entry.date, locale)]}
        />
      ))}
      {children}
    </ListGroup>
  );
};

export default DeletedEntryList;
