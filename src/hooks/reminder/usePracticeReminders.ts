import type {UseQueryResult} from '@tanstack/react-query';
import {useServices} from '../../contexts/ServicesContext';
import {sortByTime} from '../../model/reminder/practiceReminders';
import {
  isSubjectAvailable,
  type SubjectContext,
} from '../../model/reminder/reminderSubjects';
import type {PracticeReminder} from '../../model/sync/practiceReminder';
import {RECORD_TYPES} from '../../model/sync/records';
import {loadReminderData} from '../../services/db/reminderRepository';
import {setPracticeReminderEnabled} from '../../services/reminder/practiceReminderActions';
import {useControlMutation} from '../common/mutations';
import {useRecordQuery} from '../common/queries';
import {useFocusedStore} from '../common/useFocusedStore';
import {useLibrary} from '../library/useLibrary';
import {useSettings} from '../settings/useSettings';
import {useReminders} from './useReminders';

export interface PracticeReminders extends SubjectContext {
  /** Those whose subject is available, in the order of their times today. */
  reminders: PracticeReminder[];
}

export function usePracticeReminders(): UseQueryResult<PracticeReminders> {
  const {deviceId, timeStore} = useServices();
  const library = useLibrary();
  const schedule = useFocusedStore(timeStore, time => time.schedule);
  const scheduleDate = useFocusedStore(timeStore, time => time.scheduleDate);
  const dayStartHour = useSettings(state => state.dayStartHour);
  return useRecordQuery(
    ['practiceReminders'],
    RECORD_TYPES,
    (database, today) => loadReminderData(database, deviceId, today),
    ({reminders, ...records}) => {
      const context = {...records, library, schedule, dayStartHour};
      const availableReminders = reminders.filter(({subject}) =>
        isSubjectAvailable(subject, context),
      );
      return {
        ...context,
        reminders: sortByTime(availableReminders, scheduleDate, schedule),
      };
    },
  );
}

interface ReminderSwitch {
  /** False while notifications are not permitted. */
  isOn: boolean;
  isDisabled: boolean;
  setIsOn(isOn: boolean): void;
}

export function useReminderSwitch(id: string): ReminderSwitch {
  const services = useServices();
  const {permission} = useReminders();
  const isEnabled = useSettings(({device}) =>
    device.enabledReminderIds.includes(id),
  );
  return {
    isOn: isEnabled && permission === 'granted',
    isDisabled: permission === 'denied',
    setIsOn: useControlMutation((isOn: boolean) =>
      setPracticeReminderEnabled(services, {id, isEnabled: isOn}),
    ),
  };
}
