import {pressButton} from '../../support/pressButton';
import type {Scene} from '../scene';

function createNameScene(name: string, label: string): Scene {
  return {
    name,
    query: {link: 'dhakir://general-counter'},
    run: async (page, t) => {
      await pressButton(page, t('counter.counters'));
      await pressButton(page, t('counter.named.add'));
      await page
        .getByLabel(t('counter.named.label'), {exact: true})
        .fill(label);
      await pressButton(page, t('counter.named.start'));
      await page.getByTestId('tap-area').click();
      await pressButton(page, t('counter.counters'));
    },
  };
}

export const scenes: Scene[] = [
  {
    name: 'counter-zero',
    query: {link: 'dhakir://counter/subhanallahi-wa-bihamdihi'},
    run: page => page.getByTestId('count-value').waitFor(),
  },
  createNameScene('general-counter-latin-name', '100 Salawat!'),
  createNameScene('general-counter-arabic-name', '١٠٠ صلاة!'),
];
