import {parseTimeOfDay} from '../../utils/dates';
import {suggestPrayer} from './prayers';

it.each([
  ['01:00', [], 'isha'],
  ['06:00', [], 'fajr'],
  ['06:00', ['fajr'], 'none'],
  ['16:30', [], 'asr'],
  ['16:30', ['asr'], 'maghrib'],
  ['18:00', ['asr', 'maghrib'], 'isha'],
  ['22:00', ['isha'], 'none'],
])('at %s with %j complete suggests %s', (time, completedPrayers, expected) => {
  expect(suggestPrayer(parseTimeOfDay(time), completedPrayers)).toBe(expected);
});
