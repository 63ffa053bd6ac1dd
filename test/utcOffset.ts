import {MINUTE_MS} from '../src/utils/dates';

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US-u-ca-gregory', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
}

function computeUtcOffset(
  formatter: Intl.DateTimeFormat,
  epochMinute: number,
): number {
  const fields = formatter.format(epochMinute * MINUTE_MS).match(/\d+/g) ?? [];
  const [month, day, year, hour, minute] = fields.map(Number);
  // Some engines print midnight as hour 24.
  const wallTime = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallTime / MINUTE_MS - epochMinute;
}

/**
 * Returns a function that gives the offset in minutes east of UTC. It runs on
 * every tap, so it keeps the formatter and the result for the current minute.
 */
export function createUtcOffsetReader(
  getTimeZone: () => string,
): (timestamp: number) => number {
  let timeZone = getTimeZone();
  let formatter = createFormatter(timeZone);
  let cached: {epochMinute: number; offset: number} | null = null;

  return timestamp => {
    const currentTimeZone = getTimeZone();
    if (currentTimeZone !== timeZone) {
      timeZone = currentTimeZone;
      formatter = createFormatter(timeZone);
      cached = null;
    }
    const epochMinute = Math.floor(timestamp / MINUTE_MS);
    if (cached?.epochMinute !== epochMinute) {
      cached = {epochMinute, offset: computeUtcOffset(formatter, epochMinute)};
    }
    return cached.offset;
  };
}
