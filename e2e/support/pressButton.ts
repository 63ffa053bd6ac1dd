import type {Page} from '@playwright/test';

/** Presses the last button whose name contains `name`; a sheet's come last. */
export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', {name}).last().click();
}
