import {findTimeEditError, suggestReminderTime} from './reminderTimes';

const FIVE_TIMES = ['06:00', '09:00', '12:00', '15:00', '20:00'];

describe('findTimeEditError', () => {
  it.each([
    ['09:00', '09:00', undefined],
    ['09:00', '10:00', undefined],
    ['09:00', '12:00', 'duplicate'],
    [null, '10:00', 'limitReached'],
  ])('for %s to %s among five times is %s', (originalTime, time, expected) => {
    expect(findTimeEditError(FIVE_TIMES, {originalTime, time})).toBe(expected);
  });
});

describe('suggestReminderTime', () => {
  it('skips the times in use', () => {
    expect(suggestReminderTime(['07:00', '20:00'])).toBe('13:30');
  });
});
