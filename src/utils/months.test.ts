import {getFirstWeekday, getMonthEnd, listMonthWeeks} from './months';

describe('getFirstWeekday', () => {
  it.each([
    ['US', 0],
    ['SA', 0],
    ['TR', 1],
    ['GB', 1],
    ['EG', 6],
    ['MV', 5],
    ['', 1],
  ])('starts the week of region "%s" on weekday %i', (region, weekday) => {
    expect(getFirstWeekday(region)).toBe(weekday);
  });
});

describe('getMonthEnd', () => {
  it.each([
    ['2027-01-31', '2027-01-31'],
    ['2027-02-01', '2027-02-28'],
    ['2028-02-10', '2028-02-29'],
    ['2026-12-15', '2026-12-31'],
  ])('ends the month of %s on %s', (date, expectedDate) => {
    expect(getMonthEnd(date)).toBe(expectedDate);
  });
});

describe('listMonthWeeks', () => {
  it('needs no padding when the month fills its weeks', () => {
    const weeks = listMonthWeeks('2027-02-10', 1);

    expect(weeks.map(week => week[0])).toEqual([
      '2027-02-01',
      '2027-02-08',
      '2027-02-15',
      '2027-02-22',
    ]);
  });

  it('pads the first and the last week', () => {
    const weeks = listMonthWeeks('2027-01-10', 0);

    expect(weeks[0]).toEqual([
      ...Array(5).fill(null),
      '2027-01-01',
      '2027-01-02',
    ]);
    expect(weeks[5]).toEqual(['2027-01-31', ...Array(6).fill(null)]);
  });
});
