import type {Page} from '@playwright/test';
import type {AppOptions} from '../support/fixtures';
import type {Translate} from '../support/translate';

/** Each file in scenes/ exports `scenes: Scene[]`. */
export interface Scene extends Pick<AppOptions, 'sample' | 'time' | 'query'> {
  /** Unique, in kebab case; the start of the screenshot's file name. */
  name: string;
  /** Navigates the launched app to the state to capture. */
  run(page: Page, t: Translate): Promise<void>;
}
