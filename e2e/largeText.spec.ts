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

    test('keeps the month buttons in position while paging', async ({
      openApp,
    }) => {
      const page = await openApp({
        ...OPTIONS,
        time: '2026-03-12T17:45:00Z',
        query: {fontScale},
      });
      await page.getByTestId('tab-history').click();
      const button = page.getByRole('button', {
        name: t('history.calendar.previousMonth'),
      });
      const expectedBounds = await button.boundingBox();

      await button.click({clickCount: 3});

      await expect(page.getByText('Aralık 2025')).toBeVisible();
      expect(await button.boundingBox()).toEqual(expectedBounds);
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
