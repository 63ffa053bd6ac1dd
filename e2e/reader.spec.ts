import {expect, test, VIEWPORTS} from './support/fixtures';
import {pressButton} from './support/pressButton';
import {createTranslate} from './support/translate';

const VIEWPORT = VIEWPORTS[320];

for (const language of ['en', 'tr', 'ar'] as const) {
  test(`the largest Arabic gets half of a small screen in ${language}`, async ({
    openApp,
  }) => {
    const t = createTranslate(language);
    const page = await openApp({
      language,
      viewport: VIEWPORT,
      query: {link: 'dhakir://sequence/morning'},
    });
    await pressButton(page, t('reader.textOptions'));
    await pressButton(page, t('reader.largerText'));
    await pressButton(page, t('reader.largerText'));
    await pressButton(page, t('common.close'));

    const box = await page.getByTestId('dhikr-reading').boundingBox();

    expect(box?.height).toBeGreaterThanOrEqual(VIEWPORT.height / 2);
  });
}

test('the scroll arrow is below the text', async ({openApp}) => {
  const page = await openApp({
    viewport: VIEWPORT,
    query: {link: 'dhakir://sequence/morning'},
  });
  const arrow = page.getByRole('button', {name: 'Scroll the text down'});
  const text = page.getByTestId('dhikr-reading');

  // The text is offset until its enter animation ends.
  await expect(async () => {
    const arrowBox = (await arrow.boundingBox())!;
    const textBox = (await text.boundingBox())!;
    expect(arrowBox.y).toBeGreaterThanOrEqual(textBox.y + textBox.height);
  }).toPass();
});
