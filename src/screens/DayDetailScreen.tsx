import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../components/common/Button';
import ConfirmationDialog from '../components/common/ConfirmationDialog';
import AddEntrySheet from '../components/history/AddEntrySheet';
import DayEntryList from '../components/history/DayEntryList';
import type {TitledEntry} from '../components/history/EntryRow';
import StackScreen from '../components/common/StackScreen';
import QueryResult from '../components/common/QueryResult';
import {useTheme} from '../contexts/ThemeContext';
import {useDayEntries, useDeleteEntry} from '../hooks/history/useDayEntries';
import {useToday} from '../hooks/goal/useProgress';
import {formatLongDate} from '../i18n/formatDate';
import {getDayTitle} from '../i18n/titles';
import type {RootScreenProps} from '../navigation/routes';

const DayDetailScreen: React.FC<RootScreenProps<'DayDetail'>> = ({route}) => {
  const {date} = route.params;
  const {t} = useTranslation();
  const {locale} = useTheme();
  const today = useToday();
  const dayEntries = useDayEntries(date);
  const deleteEntry = useDeleteEntry();
  const [isAdding, setIsAdding] = useState(false);
  const [entryToDelete, setEntryToDelete] = useState<TitledEntry>();

  return (
    <StackScreen
      title={getDayTitle(date, today, t, locale)}
      footer={
        <Button
          title={t('history.entry.title')}
          icon="plus"
          onPress={() => setIsAdding(true)}
        />
      }>
      <QueryResult query={dayEntries}>
        {entries => (
          <DayEntryList {...entries} onRequestDeletion={setEntryToDelete} />
        )}
      </QueryResult>
      {isAdding && (
        <AddEntrySheet
          initialDate={date}
          isDateFixed
          onClose={() => setIsAdding(false)}
        />
      )}
      {entryToDelete && (
        <ConfirmationDialog
          icon="trash-can-outline"
          isDestructive
          title={t('history.deletion.title')}
          message={t(
            entryToDelete.isOpen
              ? 'history.deletion.openMessage'
              : 'history.deletion.message',
            {
              value: entryToDelete.count,
              title: entryToDelete.title,
              date: formatLongDate(date, locale),
            },
          )}
          confirmTitle={t('history.deletion.confirm', {
            value: entryToDelete.count,
          })}
          onConfirm={() => deleteEntry(entryToDelete)}
          onClose={() => setEntryToDelete(undefined)}
        />
      )}
    </StackScreen>
  );
};

export default DayDetailScreen;
