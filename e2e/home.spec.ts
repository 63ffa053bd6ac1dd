import {expect, test, VIEWPORTS} from './support/fixtures';

for (const viewport of [VIEWPORTS[320], VIEWPORTS[390]]) {
  test(`what is due needs no scroll at ${viewport.width} pt`, async ({
    openApp,
  }) => {
    const page = await openApp({viewport, time: '2027-01-15T07:20:00Z'});

    // The scroll view clips what the tab bar would cover.
    await expect(page.getByTestId('due-button')).toBeInViewport({ratio: 1});
  });
}
