import type {Page} from '@playwright/test';
import type {Translate} from '../../support/translate';
import {completeSequence} from '../completeSequence';
import type {Scene} from '../scene';

function waitForPlan(page: Page, t: Translate): Promise<void> {
  return page.getByText(t('home.list.edit'), {exact: true}).waitFor();
}

async function dismissPrompt(page: Page, t: Translate): Promise<void> {
  await page.getByRole('button', {name: t('common.dismiss')}).press('Enter');
  await page.getByRole('heading').first().scrollIntoViewIfNeeded();
  await waitForPlan(page, t);
}

// Friday 15 January 2027; in the zone UTC, Maghrib is at about 18:10.
const PERIOD_TIMES = {
  morning: '07:20',
  day: '13:00',
  evening: '18:05',
  night: '22:30',
};

export const scenes: Scene[] = [
  {name: 'home-first-launch', run: waitForPlan},
  {name: 'home', sample: true, run: waitForPlan},
  ...Object.entries(PERIOD_TIMES).map(([period, time]) => ({
    name: `home-${period}`,
    sample: true,
    time: `2027-01-15T${time}:00Z`,
    run: dismissPrompt,
  })),
  {
    name: 'home-today',
    sample: true,
    time: '2027-02-28T07:20:00Z',
    run: (page, t) =>
      page
        .getByText(t('home.seasons.lastTenNights'))
        .evaluate(element => element.scrollIntoView()),
  },
  {
    name: 'home-edit',
    run: (page, t) =>
      page.getByText(t('home.list.edit'), {exact: true}).click(),
  },
  {
    name: 'home-nothing-due',
    time: '2027-01-12T13:00:00Z',
    run: async (page, t) => {
      await page.getByTestId('due-button').click();
      await completeSequence(page, t);
      await page
        .getByRole('button', {name: t('common.done'), exact: true})
        .click();
      await page.getByText(t('home.nothingDue')).waitFor();
    },
  },
];
