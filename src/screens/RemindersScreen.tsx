import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../components/common/EmptyState';
import Hint from '../components/common/Hint';
import IconButton from '../components/common/IconButton';
import ListGroup from '../components/common/ListGroup';
import QueryResult from '../components/common/QueryResult';
import ScrollScreen from '../components/common/ScrollScreen';
import PermissionBanner from '../components/reminder/PermissionBanner';
import PracticeReminderRow from '../components/reminder/PracticeReminderRow';
import ReminderSheet, {
  type ReminderEdit,
} from '../components/reminder/ReminderSheet';
import LocationRows from '../components/settings/LocationRows';
import {usePracticeReminders} from '../hooks/reminder/usePracticeReminders';
import {MAX_PRACTICE_REMINDER_COUNT} from '../model/limits';

/** The reminders of routines, dhikrs and long-term goals. */
const RemindersScreen: React.FC = () => {
  const {t} = useTranslation();
  const query = usePracticeReminders();
  const [edit, setEdit] = useState<ReminderEdit>();
  const reminders = query.data?.reminders ?? [];
  const isAtLimit = reminders.length >= MAX_PRACTICE_REMINDER_COUNT;
  const addAction = {
    title: t('reminders.practice.add'),
    onPress: () => setEdit({}),
  };

  return (
    <ScrollScreen
      title={t('reminders.practice.title')}
      headerAction={
        reminders.length > 0 && (
          <IconButton
            icon="plus"
            color="primary"
            label={addAction.title}
            disabled={isAtLimit}
            onPress={addAction.onPress}
          />
        )
      }>
      <PermissionBanner />
      <QueryResult query={query}>
        {data =>
          reminders.length === 0 ? (
            <EmptyState
              icon="bell-outline"
              title={t('reminders.practice.empty.title')}
              message={t('reminders.practice.empty.message')}
              action={addAction}
            />
          ) : (
            <>
              <ListGroup>
                {reminders.map(reminder => (
                  <PracticeReminderRow
                    key={reminder.id}
                    data={data}
                    reminder={reminder}
                    showsSubject
                    onEdit={() => setEdit({editedReminder: reminder})}
                  />
                ))}
              </ListGroup>
              <Hint
                text={t(
                  `reminders.practice.${isAtLimit ? 'limitReached' : 'hint'}`,
                  {maxCount: MAX_PRACTICE_REMINDER_COUNT},
                )}
              />
              <ListGroup>
                <LocationRows />
              </ListGroup>
            </>
          )
        }
      </QueryResult>
      {query.data && edit && (
        <ReminderSheet
          data={query.data}
          {...edit}
          onClose={() => setEdit(undefined)}
        />
      )}
    </ScrollScreen>
  );
};

export default RemindersScreen;
