import type {Scene} from '../scene';

export const scenes: Scene[] = [
  {
    name: 'home-first-launch',
    run: (page, t) => page.getByText(t('home.afterPrayerToday')).waitFor(),
  },
  {
    name: 'home',
    sample: true,
    run: (page, t) => page.getByText(t('home.lastUsed')).waitFor(),
  },
  {
    name: 'home-routines',
    sample: true,
    run: (page, t) =>
      page
        .getByText(t('sequence.routines.sleep'))
        .evaluate(element => element.scrollIntoView()),
  },
  {
    name: 'home-goal-met',
    sample: true,
    query: {link: 'dhakir://general-counter'},
    run: async (page, t) => {
      await page.getByTestId('tap-area').click({clickCount: 170});
      await page
        .getByRole('button', {name: t('common.back'), exact: true})
        .click();
      await page.getByText(t('common.goalReached')).waitFor();
    },
  },
];
