import type {DeviceLocale} from '../../src/platform/deviceLocale';

export const deviceLocale: DeviceLocale = {
  getLanguageTags: () => [...navigator.languages],
  getRegion: () =>
    new Intl.Locale(navigator.language).maximize().region ?? 'US',
  uses24HourClock: () =>
    !new Intl.DateTimeFormat(navigator.language, {
      hour: 'numeric',
    }).resolvedOptions().hour12,
};

export function getTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
