import {createI18n} from '../../i18n/createI18n';
import {localizeNotices} from './localizeNotices';

describe('localizeNotices', () => {
  it.each([
    ['en', 1, 'Just 1 left to reach today’s goal'],
    ['en', 1500, '1,500 left to reach today’s goal'],
    ['tr', 1, 'Bugünkü hedefinize yalnızca 1 zikir kaldı'],
    ['tr', 1500, 'Bugünkü hedefinize 1.500 zikir kaldı'],
    ['ar', 1, 'بقي ذِكر واحد لبلوغ هدف اليوم'],
    ['ar', 2, 'بقي ذِكران لبلوغ هدف اليوم'],
    ['ar', 7, 'بقيت ٧ أذكار لبلوغ هدف اليوم'],
    ['ar', 40, 'بقي ٤٠ ذِكرًا لبلوغ هدف اليوم'],
    ['ar', 100, 'بقي ١٠٠ ذِكر لبلوغ هدف اليوم'],
  ] as const)(
    'uses the %s plural form for %i',
    (language, remainingCount, expectedBody) => {
      const [notice] = localizeNotices(
        [{id: 'daily', kind: 'daily', fireAt: 0, remainingCount}],
        createI18n(language).t,
        ({id}) => id,
      );

      expect(notice.body).toBe(expectedBody);
    },
  );
});
