import type {Page} from '@playwright/test';
import {pressButton} from '../support/pressButton';
import type {Translate} from '../support/translate';

/** Taps through the open 33/33/34 sequence, up to its summary. */
export async function completeSequence(
  page: Page,
  t: Translate,
): Promise<void> {
  await page.getByTestId('tap-area').waitFor();
  // In Turkish, an offer covers part of the tap area.
  if (await page.getByText(t('sequence.tesbihatOffer.message')).isVisible()) {
    await pressButton(page, t('common.dismiss'));
  }
  for (const [index, clickCount] of [33, 33, 34].entries()) {
    await page
      .getByText(t('sequence.step', {step: index + 1, total: 3}))
      .waitFor();
    await page.getByTestId('tap-area').click({clickCount});
  }
}
