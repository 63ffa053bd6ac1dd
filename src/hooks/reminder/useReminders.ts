import {useStore} from 'zustand';
import {useStores} from '../../contexts/StoresContext';
import {useTheme} from '../../contexts/ThemeContext';
import {formatTimeOfDay} from '../../i18n/formatDate';
import {listEnabledTimes} from '../../model/reminder/reminderTimes';
import type {ReminderState} from '../../stores/reminderStore';
import {parseTimeOfDay} from '../../utils/dates';
import {useSettings} from '../settings/useSettings';

interface Reminders extends ReminderState {
  isPermissionDenied: boolean;
  /** The two switches read off while notifications are not permitted. */
  remindersOn: boolean;
  inactivityOn: boolean;
  /** HH:mm, ascending. */
  times: string[];
  enabledTimes: string[];
  /** Formats an HH:mm `time` for the language and the device's hour cycle. */
  formatTime(time: string): string;
}

export function useReminders(): Reminders {
  const {reminderStore, dependencies} = useStores();
  const {language} = useTheme();
  const reminderState = useStore(reminderStore);
  const device = useSettings(state => state.device);
  const times = useSettings(state => state.reminderTimes);
  const isGranted = reminderState.permission === 'granted';
  return {
    ...reminderState,
    isPermissionDenied: reminderState.permission === 'denied',
    remindersOn: isGranted && device.remindersOn,
    inactivityOn: isGranted && device.inactivityOn,
    times: [...times].sort(),
    enabledTimes: listEnabledTimes(times, device.disabledReminderTimes),
    formatTime: time =>
      formatTimeOfDay(
        parseTimeOfDay(time),
        language,
        dependencies.deviceLocale.uses24HourClock(),
      ),
  };
}
