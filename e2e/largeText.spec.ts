import {expect, test, VIEWPORTS} from './support/fixtures';
import {listBrokenWords} from './support/listBrokenWords';
import {createTranslate} from './support/translate';

const t = createTranslate('tr');
const OPTIONS = {
  language: 'tr',
  viewport: VIEWPORTS[320],
  sample: true,
} as const;

for (const fontScale of ['1.3', '2']) {
  test.describe(`Turkish at 320 pt with fontScale ${fontScale}`, () => {
    test('breaks no word on the tabs', async ({openApp}) => {
      const page = await openApp({...OPTIONS, query: {fontScale}});

      for (const tabName of ['home', 'collection', 'history', 'settings']) {
        await page.getByTestId(`tab-${tabName}`).click();

        expect(await listBrokenWords(page), tabName).toEqual([]);
      }
    });

    test('breaks no word of a long text', async ({openApp}) => {
      const link = 'dhakir://counter/last-two-verses-of-al-baqara';
      const page = await openApp({...OPTIONS, query: {fontScale, link}});
      await page.getByTestId('tap-area').waitFor();

      expect(await listBrokenWords(page)).toEqual([]);
    });

    test('shows both buttons of a dialog', async ({openApp}) => {
      const page = await openApp({...OPTIONS, query: {fontScale}});
      await page.getByTestId('tab-settings').click();

      await page.getByTestId('delete-data-row').click();

      for (const key of ['sync.deleteData.confirm', 'common.cancel']) {
        await expect(
          page.getByRole('button', {name: t(key), exact: true}),
        ).toBeInViewport({ratio: 1});
      }
    });
  });
}
