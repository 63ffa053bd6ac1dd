import {AppState} from 'react-native';
import type {AppLifecycle, LifecycleState} from '../appLifecycle';

export const appLifecycle: AppLifecycle = {
  addListener: listener => {
    let currentState: LifecycleState =
      AppState.currentState === 'background' ? 'background' : 'foreground';

    const subscription = AppState.addEventListener('change', status => {
      // iOS reports `inactive` under a system dialog and in the app switcher.
      if (status !== 'active' && status !== 'background') {
        return;
      }
      const nextState = status === 'active' ? 'foreground' : 'background';
      if (nextState !== currentState) {
        currentState = nextState;
        listener(nextState);
      }
    });
    return () => subscription.remove();
  },
};
