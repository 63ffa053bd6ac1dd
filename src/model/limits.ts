/** Upper bound of a goal, a target and a manual entry. */
export const MAX_AMOUNT = 100_000;
/** In Unicode code points. */
export const MAX_LABEL_LENGTH = 60;
/** Of a custom dhikr's Arabic, pronunciation or meaning, in code points. */
export const MAX_TEXT_LENGTH = 5000;
export const MAX_STEP_COUNT = 100;
/** A user can add this many of each; two devices' additions can total more. */
export const MAX_CUSTOM_DHIKR_COUNT = 500;
export const MAX_CUSTOM_ROUTINE_COUNT = 50;
export const MAX_TALLY_COUNT = 2 ** 31 - 1;
/** Epoch milliseconds of 1 January 9000. */
export const MAX_TIMESTAMP = Date.UTC(9000, 0, 1);
/** A user can add this many; two devices' additions can total more. */
export const MAX_REMINDER_TIME_COUNT = 5;
/** Reminders of routines, dhikrs and goals; two devices' additions can total more. */
export const MAX_PRACTICE_REMINDER_COUNT = 20;
export const MAX_REMINDER_OFFSET_MINUTES = 240;
export const MAX_FILE_MEGABYTES = 100;
/** Upper bound of a long-term goal's total. */
export const MAX_GOAL_TOTAL = 10_000_000;
/** Unfinished long-term goals; two devices' additions can total more. */
export const MAX_ACTIVE_GOAL_COUNT = 20;
/** The duration of a modal's fade, and Android's double-tap timeout. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;
