import type {Page} from '@playwright/test';
import {pressButton} from '../support/pressButton';
import type {Translate} from '../support/translate';

/** Saves the suggested reminder on its subject's screen, and scrolls to its row. */
export async function addReminder(page: Page, t: Translate): Promise<void> {
  await pressButton(page, t('reminders.practice.add'));
  await pressButton(page, t('common.save'));
  await page
    .getByText(t('reminders.practice.reminder'), {exact: true})
    .evaluate(element => element.scrollIntoView({block: 'center'}));
}
