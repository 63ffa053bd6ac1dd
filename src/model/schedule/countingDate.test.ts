import fc from 'fast-check';
import timeZoneCoordinates from '../../assets/schedule/timeZoneCoordinates.json';
import {createUtcOffsetReader} from '../../../test/utcOffset';
import {addDays, MINUTE_MS, toLocalDate} from '../../utils/dates';
import {DAY_START_HOURS, getCountingDate, getDayStart} from './countingDate';

function createTimeZone(timeZoneId: string) {
  return {getUtcOffset: createUtcOffsetReader(() => timeZoneId)};
}

describe('getCountingDate', () => {
  it.each([
    ['a skipped hour', 2, '2027-03-14T01:59-05:00', '2027-03-14T03:00-04:00'],
    ['a repeated hour', 1, '2027-11-07T00:59-04:00', '2027-11-07T01:00-04:00'],
  ])('changes once at %s', (_, hour, lastTime, firstTime) => {
    const timeZone = createTimeZone('America/New_York');
    const date = firstTime.slice(0, 10);
    const start = Date.parse(firstTime);

    const dates = [Date.parse(lastTime), start, start + 60 * MINUTE_MS].map(
      timestamp => getCountingDate(timestamp, timeZone, hour),
    );

    expect(dates).toEqual([addDays(date, -1), date, date]);
  });

  it('puts each instant in exactly one day, in every zone', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...Object.keys(timeZoneCoordinates)),
        fc.integer({min: Date.UTC(2025, 0), max: Date.UTC(2040, 0)}),
        fc.constantFrom(...DAY_START_HOURS),
        (timeZoneId, timestamp, hour) => {
          const timeZone = createTimeZone(timeZoneId);

          const dates = [-2, -1, 0, 1]
            .map(offset => addDays(toLocalDate(timestamp, timeZone), offset))
            .filter(
              date =>
                getDayStart(date, timeZone, hour) <= timestamp &&
                timestamp < getDayStart(addDays(date, 1), timeZone, hour),
            );

          expect(dates).toEqual([getCountingDate(timestamp, timeZone, hour)]);
        },
      ),
      {seed: 1448, numRuns: 1000},
    );
  });
});
