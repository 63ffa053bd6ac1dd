import type {TFunction} from 'i18next';
import type {SettingName} from '../../model/backup/importSummary';

const SETTING_TITLE_KEYS = {
  language: 'settings.language',
  dayStartHour: 'settings.dayStart.title',
  hijriAdjustment: 'settings.hijri.title',
  appearance: 'settings.appearance',
  arabicTextSize: 'settings.arabicTextSize',
  hiddenTextParts: 'reader.textOptions',
  enabledSteps: 'backup.changes.optionalSteps',
  todayLayout: 'backup.changes.todayList',
  afterPrayerRoutineId: 'backup.changes.afterPrayerForm',
  hapticsOn: 'settings.haptics',
  soundOn: 'settings.sound',
  disabledReminderTimes: 'backup.changes.disabledReminderTimes',
} as const satisfies Record<SettingName, string>;

/** Returns `name` itself for a setting that this release does not have. */
export function getSettingTitle(name: string, t: TFunction): string {
  return Object.keys(SETTING_TITLE_KEYS).includes(name)
    ? t(SETTING_TITLE_KEYS[name as SettingName])
    : name;
}
