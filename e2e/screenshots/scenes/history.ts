import type {Page} from '@playwright/test';
import {pressButton} from '../../support/pressButton';
import type {Translate} from '../../support/translate';
import type {Scene} from '../scene';

const LONG_LABEL =
  'Salawat for my mother, every Friday between Asr and Maghrib';

function openHistory(page: Page): Promise<void> {
  return page.getByTestId('tab-history').click();
}

async function openDay(page: Page, date: string): Promise<void> {
  await openHistory(page);
  await page.getByTestId(`day-row-${date}`).click();
  await page.getByTestId('day-total').waitFor();
}

async function openEntrySheet(page: Page, t: Translate): Promise<void> {
  await openHistory(page);
  await pressButton(page, t('history.entry.title'));
}

async function openCounterChoice(page: Page, t: Translate): Promise<void> {
  await openEntrySheet(page, t);
  await pressButton(page, t('history.entry.chooseCounter'));
  await page.getByText(t('counter.named.title')).waitFor();
}

async function saveCount(
  page: Page,
  t: Translate,
  count: string,
): Promise<void> {
  await page
    .getByRole('textbox', {name: t('history.entry.count'), exact: true})
    .fill(count);
  await page
    .getByRole('button', {name: t('history.entry.save'), exact: true})
    .click();
}

export const scenes: Scene[] = [
  {
    name: 'history-empty',
    run: async (page, t) => {
      await openHistory(page);
      await page.getByText(t('history.empty.title')).waitFor();
    },
  },
  {
    name: 'history',
    sample: true,
    run: async (page, t) => {
      await openHistory(page);
      await page.getByText(t('history.chart.title')).waitFor();
    },
  },
  {
    name: 'history-previous-month',
    sample: true,
    run: async (page, t) => {
      await openHistory(page);
      await pressButton(page, t('history.calendar.previousMonth'));
    },
  },
  {
    name: 'history-insights',
    sample: true,
    run: async (page, t) => {
      await openHistory(page);
      await page
        .getByLabel(t('history.insights.currentStreak'))
        .last()
        .evaluate(element => element.scrollIntoView());
    },
  },
  {
    name: 'history-days',
    sample: true,
    run: async (page, t) => {
      await openHistory(page);
      await page
        .getByRole('img')
        .filter({hasText: t('history.chart.title')})
        .evaluate(element => element.scrollIntoView());
    },
  },
  {name: 'history-day', sample: true, run: page => openDay(page, '2026-03-10')},
  {
    name: 'history-day-runs',
    sample: true,
    run: async (page, t) => {
      await openDay(page, '2026-03-10');
      await page
        .getByText(t('history.day.runs'))
        .evaluate(element => element.scrollIntoView());
    },
  },
  {
    name: 'history-day-empty',
    sample: true,
    run: async (page, t) => {
      await openHistory(page);
      await pressButton(page, t('history.calendar.previousMonth'));
      await pressButton(page, t('history.spoken.empty'));
      await page.getByText(t('history.day.emptyTitle')).waitFor();
    },
  },
  {
    name: 'history-day-manual-entries',
    run: async (page, t) => {
      await openCounterChoice(page, t);
      await pressButton(page, t('history.entry.newLabel'));
      await page
        .getByRole('textbox', {name: t('counter.named.label'), exact: true})
        .fill(LONG_LABEL);
      await saveCount(page, t, '100000');
      for (const count of ['33', '500']) {
        await pressButton(page, t('history.entry.title'));
        await saveCount(page, t, count);
      }
      await openDay(page, '2026-03-12');
    },
  },
  {
    name: 'history-delete-dialog',
    sample: true,
    run: async (page, t) => {
      await openDay(page, '2026-03-10');
      await pressButton(
        page,
        t('history.deletion.label', {
          title: t('sequence.afterPrayer.fajr'),
          value: 100,
        }),
      );
      await page.getByText(t('history.deletion.title')).waitFor();
    },
  },
  {name: 'history-entry', sample: true, run: openEntrySheet},
  {
    name: 'history-entry-errors',
    run: async (page, t) => {
      await openCounterChoice(page, t);
      await pressButton(page, t('history.entry.newLabel'));
      await saveCount(page, t, '0');
    },
  },
  {name: 'history-entry-dhikr', run: openCounterChoice},
  {
    name: 'history-entry-no-results',
    run: async (page, t) => {
      await openCounterChoice(page, t);
      await page.getByRole('searchbox').fill('xyz');
      await page.getByText(t('history.entry.noResults')).waitFor();
    },
  },
  {
    name: 'history-entry-calendar',
    sample: true,
    run: async (page, t) => {
      await openEntrySheet(page, t);
      await page
        .getByRole('radio', {name: t('history.entry.otherDay')})
        .click();
      await page.getByText(t('history.entry.chooseDay')).waitFor();
    },
  },
];
