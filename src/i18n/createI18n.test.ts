function createTranslator(language: string) {
  return require('./createI18n').createI18n(language).t;
}

// Hermes lacks all three.
beforeAll(() => {
  delete Intl.PluralRules;
  delete Intl.Locale;
  delete Intl.ListFormat;
});

it('uses all six Arabic plural forms without a built-in Intl.PluralRules', () => {
  const t = createTranslator('ar');

  const texts = [0, 1, 2, 3, 11, 100].map(count => t('common.streak', {count}));

  expect(texts).toEqual([
    'لا أيام متتالية',
    'مداومة يوم واحد',
    'يومان متتاليان',
    '٣ أيام متتالية',
    '١١ يومًا متتاليًا',
    '١٠٠ يوم على التوالي',
  ]);
});

it.each([
  [1003, 'أيام متتالية'],
  [1011, 'يومًا متتاليًا'],
])('selects the Arabic plural form of %i', (count, expectedText) => {
  expect(createTranslator('ar')('common.streak', {count})).toContain(
    expectedText,
  );
});
