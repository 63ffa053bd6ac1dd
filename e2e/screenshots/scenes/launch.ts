import type {Scene} from '../scene';

export const scenes: Scene[] = [
  {
    name: 'first-launch',
    run: page => page.getByTestId('tab-home').waitFor(),
  },
];
