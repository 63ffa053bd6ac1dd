import {z} from 'zod';
import type {Language} from './language';
import {AFTER_PRAYER_ROUTINE_IDS} from '../routine/routines';
import type {HijriAdjustment} from '../schedule/islamicDay';

/** Settings that are records, and so follow the user to other devices. */
export interface SyncedSettings {
  language: Language;
  /** The local hour, from 0 to 12, at which the counting date changes. */
  dayStartHour: number;
  hijriAdjustment: HijriAdjustment;
}

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const ARABIC_TEXT_SIZES = [
  'small',
  'medium',
  'large',
  'extraLarge',
] as const;

export const TEXT_PARTS = ['arabic', 'pronunciation', 'meaning'] as const;

/** Settings that stay on this device. A missing value takes its default. */
export const deviceSettingsSchema = z.object({
  appearance: z.enum(APPEARANCES).catch('system'),
  arabicTextSize: z.enum(ARABIC_TEXT_SIZES).catch('medium'),
  hiddenTextParts: z.array(z.enum(TEXT_PARTS)).catch([]),
  /** By routine id, the numbers of the optional steps that are on. */
  enabledSteps: z.record(z.string(), z.array(z.int()).optional()).catch({}),
  isTesbihatOfferAnswered: z.boolean().catch(false),
  afterPrayerRoutineId: z.enum(AFTER_PRAYER_ROUTINE_IDS).catch('post-prayer'),
  hapticsOn: z.boolean().catch(true),
  soundOn: z.boolean().catch(false),
  remindersOn: z.boolean().catch(false),
  inactivityOn: z.boolean().catch(false),
  /** The entries of `reminderTimes` whose own switch is off. */
  disabledReminderTimes: z.array(z.string()).catch([]),
  /** The practice reminders whose switch is on. */
  enabledReminderIds: z.array(z.string()).catch([]),
  /** The routines whose summary has offered a reminder. */
  reminderOfferKeys: z.array(z.string()).catch([]),
  syncOn: z.boolean().catch(false),
  todayLayout: z
    .object({order: z.array(z.string()), hiddenKeys: z.array(z.string())})
    .catch({order: [], hiddenKeys: ['waking']}),
  /** A session of the chosen general counter; unlike a label, it survives a rename. */
  chosenSessionId: z.string().optional().catch(undefined),
  isGoalCardDismissed: z.boolean().catch(false),
  isReminderOfferDismissed: z.boolean().catch(false),
});

export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;
export type Appearance = DeviceSettings['appearance'];
export type TextPart = (typeof TEXT_PARTS)[number];
export type ArabicTextSize = DeviceSettings['arabicTextSize'];
