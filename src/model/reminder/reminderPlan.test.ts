import fc from 'fast-check';
import {HOUR_MS, toLocalDate} from '../../utils/dates';
import {createUtcOffsetReader} from '../../../test/utcOffset';
import {planNotices, type ReminderPlanInput} from './reminderPlan';

const DAY_MS = 24 * HOUR_MS;
const NOW = Date.parse('2027-01-10T13:00:00+01:00');
const FIVE_TIMES = ['00:00', '02:30', '12:00', '15:00', '23:59'];
const timeZone = {getUtcOffset: createUtcOffsetReader(() => 'Europe/Berlin')};

function createPlan({
  now = NOW,
  lastActiveAt = now,
  ...overrides
}: Partial<ReminderPlanInput> & {lastActiveAt?: number | null}) {
  const date = toLocalDate(now, timeZone);
  return planNotices({
    now,
    dayStartHour: 0,
    timeZone,
    progress: {
      date,
      total: 0,
      goal: 100,
      previousStreak: 0,
      lastActiveAt,
      laterDays: [],
    },
    dailyTimes: [],
    inactivityOn: false,
    pendingLimit: 64,
    ...overrides,
  });
}

describe('planNotices', () => {
  it('leaves out a time that has passed today', () => {
    const [first] = createPlan({dailyTimes: ['13:00']});

    expect(first.id).toBe('daily-2027-01-11-13:00');
  });

  it('stops 30 days after the last activity', () => {
    const plan = createPlan({
      dailyTimes: ['09:00', '20:00'],
      lastActiveAt: NOW - 29 * DAY_MS,
    });

    expect(plan.map(({id}) => id)).toEqual([
      'daily-2027-01-10-20:00',
      'daily-2027-01-11-09:00',
    ]);
  });

  it('plans nothing after 30 idle days', () => {
    const plan = createPlan({
      dailyTimes: ['20:00'],
      inactivityOn: true,
      lastActiveAt: NOW - 30 * DAY_MS,
    });

    expect(plan).toEqual([]);
  });

  it('plans 30 daily notices and no other for a user who never counted', () => {
    const plan = createPlan({
      dailyTimes: ['20:00'],
      inactivityOn: true,
      lastActiveAt: null,
    });

    expect(plan.map(({kind}) => kind)).toEqual(Array(30).fill('daily'));
  });

  it('leaves out inactivity notices that have fired', () => {
    const plan = createPlan({
      inactivityOn: true,
      lastActiveAt: NOW - 8 * DAY_MS,
    });

    expect(plan.map(({id}) => id)).toEqual(['inactivity14', 'inactivity30']);
  });

  it('counts idle days from now when the last tap is dated in the future', () => {
    const [first] = createPlan({
      inactivityOn: true,
      lastActiveAt: NOW + 365 * DAY_MS,
    });

    expect(first.fireAt).toBe(NOW + 3 * DAY_MS);
  });

  it.each([
    ['2027-03-26T23:30:15+01:00', '2027-03-29T23:30:15+02:00'],
    ['2027-10-29T03:10:00+02:00', '2027-11-01T03:10:00+01:00'],
  ])('keeps the clock time of a tap at %s', (tapTime, expectedTime) => {
    const [first] = createPlan({now: Date.parse(tapTime), inactivityOn: true});

    expect(first.fireAt).toBe(Date.parse(expectedTime));
  });

  it('plans only unique future notices within the pending limit', () => {
    fc.assert(
      fc.property(
        fc.integer({min: NOW, max: NOW + 365 * DAY_MS}),
        fc.integer({min: 0, max: 40 * DAY_MS}),
        fc.subarray(FIVE_TIMES),
        fc.constantFrom(50, 64),
        (now, idleMs, dailyTimes, pendingLimit) => {
          const plan = createPlan({
            now,
            lastActiveAt: now - idleMs,
            dailyTimes,
            inactivityOn: true,
            pendingLimit,
          });

          expect(plan.length).toBeLessThanOrEqual(pendingLimit);
          expect(new Set(plan.map(({id}) => id)).size).toBe(plan.length);
          expect(plan.filter(({fireAt}) => fireAt <= now)).toEqual([]);
        },
      ),
      {seed: 1},
    );
  });
});
