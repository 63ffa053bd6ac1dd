import {createI18n} from './createI18n';
import {formatHijriMonths, getDayTitle} from './historyTexts';

describe('formatHijriMonths', () => {
  it.each([
    ['2027-01-01', 'Rajab – Sha‘ban 1448'],
    ['2026-06-01', 'Dhul-Hijjah 1447 – Muharram 1448'],
    ['2014-02-01', 'Rabi‘ al-Akhir 1435'],
  ])(
    'names the months that the month of %s spans',
    (monthStart, expectedText) => {
      expect(formatHijriMonths(monthStart, 'en')).toBe(expectedText);
    },
  );
});

describe('getDayTitle', () => {
  it.each([
    ['2027-01-10', 'Today'],
    ['2027-01-09', 'Yesterday'],
    ['2027-01-08', 'Fri 8 Jan'],
    ['2026-12-31', 'Thu 31 Dec 2026'],
  ])('titles %s as "%s"', (date, expectedTitle) => {
    expect(getDayTitle(date, '2027-01-10', createI18n('en').t, 'en')).toBe(
      expectedTitle,
    );
  });
});
