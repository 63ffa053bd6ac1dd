/**
 * The pickers work on a fixed UTC day, so that neither daylight saving time nor
 * the zone offset cached by Hermes can shift the chosen time.
 */
export const PICKER_TIME_ZONE = 'UTC';

export function toPickerDate(time: string): Date {
  return new Date(`2001-01-01T${time}:00Z`);
}

/** Returns HH:mm. */
export function toTimeOfDay(pickerDate: Date): string {
  return pickerDate.toISOString().slice(11, 16);
}
