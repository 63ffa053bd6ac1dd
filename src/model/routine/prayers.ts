export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;

export type Prayer = (typeof PRAYERS)[number];
export type PrayerChoice = Prayer | 'none';

/** Earlier minutes of a calendar day still belong to the previous night. */
export const DAWN_MINUTE = 3 * 60;

// The app knows no location, so these minutes of the day are approximate.
const EARLIEST_MINUTES: Record<Prayer, number> = {
  fajr: DAWN_MINUTE,
  dhuhr: 11 * 60 + 30,
  asr: 14 * 60,
  maghrib: 16 * 60,
  isha: 17 * 60 + 30,
};
const TYPICAL_MINUTES: Record<Prayer, number> = {
  fajr: DAWN_MINUTE,
  dhuhr: 11 * 60 + 30,
  asr: 15 * 60,
  maghrib: 17 * 60 + 30,
  isha: 19 * 60 + 30,
};

/**
 * Returns the prayer of the time of day, or the next one when that prayer is
 * in `completedPrayers` and the next one can already have begun.
 */
export function suggestPrayer(
  minuteOfDay: number,
  completedPrayers: readonly Prayer[],
): PrayerChoice {
  const startedPrayers = PRAYERS.filter(
    prayer => TYPICAL_MINUTES[prayer] <= minuteOfDay,
  );
  const currentPrayer = startedPrayers[startedPrayers.length - 1] ?? 'isha';
  const candidates = PRAYERS.slice(PRAYERS.indexOf(currentPrayer)).filter(
    prayer =>
      prayer === currentPrayer || EARLIEST_MINUTES[prayer] <= minuteOfDay,
  );
  return (
    candidates.find(prayer => !completedPrayers.includes(prayer)) ?? 'none'
  );
}
