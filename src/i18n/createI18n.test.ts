it('uses all six Arabic plural forms without a built-in Intl.PluralRules', () => {
  delete Intl.PluralRules;
  const {t} = require('./createI18n').createI18n('ar');

  const texts = [0, 1, 2, 3, 11, 100].map(count => t('common.streak', {count}));

  expect(texts).toEqual([
    'لا أيام متتالية',
    'يوم واحد',
    'يومان متتاليان',
    '٣ أيام متتالية',
    '١١ يومًا متتاليًا',
    '١٠٠ يوم على التوالي',
  ]);
});
