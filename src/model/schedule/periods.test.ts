import fc from 'fast-check';
import timeZoneCoordinates from '../../assets/schedule/timeZoneCoordinates.json';
import {addDays, getMinuteOfDay, toLocalDate} from '../../utils/dates';
import {createUtcOffsetReader} from '../../../test/utcOffset';
import {PRAYERS} from '../routine/prayers';
import {
  findPeriod,
  getCurrentPrayer,
  getPeriodOn,
  getScheduleDate,
  isInPeriod,
  PRAYER_LEAD_MS,
} from './periods';
import {getTimeZonePosition} from './position';
import {createSchedule} from './schedule';

const ROUTINE_PERIOD_NAMES = ['waking', 'morning', 'evening', 'sleep'] as const;
const PROPERTY_OPTIONS = {seed: 1448, numRuns: 1000};

const timeZoneIds = fc.constantFrom(
  ...Object.keys(timeZoneCoordinates),
  'Etc/GMT-14',
  'Etc/GMT+12',
);
const timestamps = fc.integer({
  min: Date.UTC(2025, 0),
  max: Date.UTC(2040, 0),
});

function createZoneSchedule(timeZoneId: string, timestamp = 0) {
  const getUtcOffset = createUtcOffsetReader(() => timeZoneId);
  const position = getTimeZonePosition(timeZoneId, getUtcOffset(timestamp));
  return createSchedule(position, {getUtcOffset});
}

describe('getCurrentPrayer', () => {
  it.each([
    ['Europe/Berlin', '2027-05-10T18:40+02:00', 'asr'],
    ['Europe/Berlin', '2027-05-10T21:10+02:00', 'maghrib'],
    ['Europe/London', '2027-01-10T16:30Z', 'maghrib'],
    ['Europe/Istanbul', '2027-01-10T05:30+03:00', 'isha'],
    ['Asia/Calcutta', '2027-01-10T13:00+05:30', 'dhuhr'],
    ['Pacific/Kiritimati', '2027-01-10T07:00+14:00', 'fajr'],
    ['Arctic/Longyearbyen', '2027-06-21T14:00+02:00', 'dhuhr'],
    ['Arctic/Longyearbyen', '2027-12-21T20:00+01:00', 'isha'],
  ])('in %s at %s returns %s', (timeZoneId, time, expectedPrayer) => {
    const schedule = createZoneSchedule(timeZoneId);

    expect(getCurrentPrayer(schedule, Date.parse(time))).toBe(expectedPrayer);
  });

  it('changes ten minutes before the prayer time', () => {
    const schedule = createZoneSchedule('Europe/Istanbul');
    const start = schedule.getPrayerTime('2027-01-10', 'asr') - PRAYER_LEAD_MS;

    expect(getCurrentPrayer(schedule, start - 1)).toBe('dhuhr');
    expect(getCurrentPrayer(schedule, start)).toBe('asr');
  });
});

describe('getPrayerTime', () => {
  it('puts Dhuhr near noon in an unknown time zone', () => {
    const timeZone = {getUtcOffset: () => 180};
    const position = getTimeZonePosition('Asia/Unknown', 180);

    const time = createSchedule(position, timeZone).getPrayerTime(
      '2027-04-15',
      'dhuhr',
    );

    expect(getMinuteOfDay(time, timeZone)).toBe(12 * 60 + 1);
  });
});

describe('findPeriod', () => {
  it.each([
    ['sleep', '2027-01-11T00:10', '2027-01-10'],
    ['sleep', '2027-01-11T08:00', '2027-01-10'],
    ['evening', '2027-01-11T00:20', '2027-01-10'],
    ['evening', '2027-01-11T14:00', '2027-01-11'],
    ['maghrib', '2027-01-11T00:20', '2027-01-10'],
    ['morning', '2027-01-11T00:20', '2027-01-10'],
    ['fajr', '2027-01-11T05:30', '2027-01-11'],
    ['waking', '2027-01-11T04:00', '2027-01-11'],
  ] as const)('assigns %s at %s to %s', (name, time, expectedDate) => {
    const schedule = createZoneSchedule('Europe/Istanbul');

    const period = findPeriod(schedule, name, Date.parse(`${time}+03:00`));

    expect(period.date).toBe(expectedDate);
  });
});

describe('in every time zone', () => {
  it('each instant is in exactly one prayer period', () => {
    fc.assert(
      fc.property(timeZoneIds, timestamps, (timeZoneId, timestamp) => {
        const schedule = createZoneSchedule(timeZoneId, timestamp);
        const localDate = toLocalDate(timestamp, schedule.timeZone);

        const periods = [-2, -1, 0, 1, 2]
          .map(dayOffset => addDays(localDate, dayOffset))
          .flatMap(date =>
            PRAYERS.map(prayer => getPeriodOn(schedule, prayer, date)),
          );

        expect(periods.filter(({start, end}) => !(start < end))).toEqual([]);
        expect(
          periods.filter(period => isInPeriod(period, timestamp)),
        ).toMatchObject([
          {
            name: getCurrentPrayer(schedule, timestamp),
            date: getScheduleDate(schedule, timestamp),
          },
        ]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('the first and last instants of a period belong to that period', () => {
    const names = fc.constantFrom(...PRAYERS, ...ROUTINE_PERIOD_NAMES);
    fc.assert(
      fc.property(timeZoneIds, timestamps, names, (zoneId, timestamp, name) => {
        const schedule = createZoneSchedule(zoneId, timestamp);

        const period = findPeriod(schedule, name, timestamp);

        expect(findPeriod(schedule, name, period.start)).toEqual(period);
        expect(findPeriod(schedule, name, period.end - 1)).toEqual(period);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
