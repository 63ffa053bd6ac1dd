import type {Page} from '@playwright/test';
import {pressButton} from '../../support/pressButton';
import type {Scene} from '../scene';

/** Longer than the pause on a completed step and the double-tap timeout. */
const STEP_DELAY_MS = 350;

function createReaderScene(
  name: string,
  link: string,
  run: Scene['run'],
): Scene {
  return {name, query: {link: `dhakir://${link}`}, run};
}

async function pressButtons(page: Page, names: string[]): Promise<void> {
  for (const name of names) {
    await pressButton(page, name);
    await page.waitForTimeout(STEP_DELAY_MS);
  }
}

function createPresses(...keys: string[]): Scene['run'] {
  return (page, t) =>
    pressButtons(
      page,
      keys.map(key => t(key)),
    );
}

async function selectStep(page: Page, position: number): Promise<void> {
  await page.getByTestId('progress-line').click();
  await page
    .getByTestId('step-row')
    .nth(position - 1)
    .click();
  await page.waitForTimeout(STEP_DELAY_MS);
}

async function tapStrip(page: Page, tapCount: number): Promise<void> {
  await page
    .getByTestId('count-value')
    .click({clickCount: tapCount, force: true});
}

const CREDIT = 'sequence.credit';
const SKIP = 'sequence.skip';

export const scenes: Scene[] = [
  createReaderScene('reader', 'sequence/morning', async (page, t) => {
    await createPresses(CREDIT, CREDIT, SKIP)(page, t);
    await selectStep(page, 12);
    await tapStrip(page, 1);
  }),
  createReaderScene('reader-verses', 'sequence/morning', async (page, t) => {
    await createPresses(CREDIT, CREDIT)(page, t);
    await tapStrip(page, 1);
  }),
  createReaderScene('reader-ring', 'sequence/sleep', async page => {
    await selectStep(page, 10);
    await tapStrip(page, 12);
  }),
  createReaderScene(
    'reader-largest',
    'sequence/morning',
    createPresses(
      'reader.textOptions',
      'reader.largerText',
      'reader.largerText',
      'common.close',
    ),
  ),
  createReaderScene(
    'reader-text-options',
    'sequence/morning',
    createPresses(CREDIT, CREDIT, 'reader.textOptions'),
  ),
  createReaderScene(
    'reader-source',
    'sequence/waking',
    createPresses(SKIP, 'reader.virtueAndSource'),
  ),
  createReaderScene(
    'reader-menu',
    'sequence/morning',
    createPresses('counter.menu'),
  ),
  createReaderScene('reader-steps', 'sequence/morning', async (page, t) => {
    await createPresses(CREDIT, SKIP)(page, t);
    await tapStrip(page, 1);
    await page.getByTestId('progress-line').click();
  }),
  createReaderScene('reader-optional-steps', 'sequence/morning', async page => {
    await selectStep(page, 8);
    await page.getByTestId('progress-line').click();
  }),
  createReaderScene(
    'reader-start-over',
    'sequence/morning',
    async (page, t) => {
      await createPresses(CREDIT)(page, t);
      await page.getByTestId('progress-line').click();
      await pressButton(page, t('sequence.startOver'));
    },
  ),
  createReaderScene(
    'reader-summary',
    'sequence/waking',
    createPresses(CREDIT, CREDIT, SKIP, CREDIT),
  ),
  createReaderScene(
    'reader-summary-skipped',
    'sequence/waking',
    createPresses(CREDIT, SKIP, SKIP, SKIP),
  ),
  createReaderScene(
    'reader-skipped-in-history',
    'sequence/waking',
    async (page, t) => {
      await createPresses(CREDIT, SKIP, CREDIT, SKIP, 'common.done')(page, t);
      await page.getByTestId('tab-history').click();
      await page.getByTestId('day-row-2026-03-12').click();
      await pressButton(page, t('history.day.showAllSteps'));
    },
  ),
  createReaderScene('reader-tesbihat-offer', 'sequence/post-prayer', page =>
    page.getByTestId('count-value').waitFor(),
  ),
  createReaderScene('reader-counter', 'counter/tahlil-hundred', page =>
    tapStrip(page, 40),
  ),
];
