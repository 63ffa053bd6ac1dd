import {getCountry, getLocales, uses24HourClock} from 'react-native-localize';
import type {DeviceLocale} from '../deviceLocale';

export const deviceLocale: DeviceLocale = {
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  getRegion: getCountry,
  uses24HourClock,
};
