import {useStore} from 'zustand';
import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import {formatTimeOfDay} from '../../i18n/formatDate';
import {
  listEnabledTimes,
  type ReminderTimeEdit,
} from '../../model/reminder/reminderTimes';
import {
  removeReminderTime,
  saveReminderTime,
  setReminderSwitches,
  setReminderTimeEnabled,
  type ReminderSwitches,
} from '../../services/reminder/reminderActions';
import type {ReminderState} from '../../stores/reminderStore';
import {parseTimeOfDay} from '../../utils/dates';
import {useSettings} from '../settings/useSettings';

interface Reminders extends ReminderState {
  setSwitches(switches: ReminderSwitches): Promise<void>;
  setTimeEnabled(time: string, isEnabled: boolean): Promise<void>;
  saveTime(edit: ReminderTimeEdit): Promise<void>;
  removeTime(time: string): Promise<void>;
  isPermissionDenied: boolean;
  /** Both switches are false while notifications are not permitted. */
  remindersOn: boolean;
  inactivityOn: boolean;
  /** HH:mm, ascending. */
  times: string[];
  enabledTimes: string[];
  /** Formats an HH:mm `time` for the language and the device's hour cycle. */
  formatTime(time: string): string;
}

export function useReminders(): Reminders {
  const services = useServices();
  const {reminderStore, dependencies} = services;
  const {locale} = useTheme();
  const reminderState = useStore(reminderStore);
  const device = useSettings(state => state.device);
  const times = useSettings(state => state.reminderTimes);
  const isGranted = reminderState.permission === 'granted';
  return {
    ...reminderState,
    setSwitches: switches => setReminderSwitches(services, switches),
    setTimeEnabled: (time, isEnabled) =>
      setReminderTimeEnabled(services, {time, isEnabled}),
    saveTime: edit => saveReminderTime(services, edit),
    removeTime: time => removeReminderTime(services, time),
    isPermissionDenied: reminderState.permission === 'denied',
    remindersOn: isGranted && device.remindersOn,
    inactivityOn: isGranted && device.inactivityOn,
    times: [...times].sort(),
    enabledTimes: listEnabledTimes(times, device.disabledReminderTimes),
    formatTime: time =>
      formatTimeOfDay(
        parseTimeOfDay(time),
        locale,
        dependencies.deviceLocale.uses24HourClock(),
      ),
  };
}
