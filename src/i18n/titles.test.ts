import {getLocale} from '../model/settings/locale';
import {createI18n} from './createI18n';
import {getDayTitle} from './titles';

describe('getDayTitle', () => {
  it.each([
    ['2027-01-10', 'Today'],
    ['2027-01-09', 'Yesterday'],
    ['2027-01-08', 'Fri 8 Jan'],
    ['2026-12-31', 'Thu 31 Dec 2026'],
  ])('titles %s as "%s"', (date, expectedTitle) => {
    expect(
      getDayTitle(date, '2027-01-10', createI18n('en').t, getLocale('en')),
    ).toBe(expectedTitle);
  });
});
