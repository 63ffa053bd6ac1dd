import {Linking} from 'react-native';
import type {Links} from '../links';

export const links: Links = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  addUrlListener: listener => {
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
  openUrl: url => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
