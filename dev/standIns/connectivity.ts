import type {Connectivity} from '../../src/platform/connectivity';
import {addDomListener} from '../addDomListener';

export const connectivity: Connectivity = {
  isOnline: () => navigator.onLine,
  addListener: listener => {
    const subscriptions = [
      addDomListener(window, 'online', () => listener(true)),
      addDomListener(window, 'offline', () => listener(false)),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  },
};
