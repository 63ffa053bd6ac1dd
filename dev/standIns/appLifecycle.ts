import type {AppLifecycle} from '../../src/platform/appLifecycle';
import {addDomListener} from '../addDomListener';
import type {DeviceStore} from '../deviceStore';

export function createAppLifecycle(deviceStore: DeviceStore): AppLifecycle {
  return {
    addListener: listener => {
      const subscriptions = [
        addDomListener(document, 'visibilitychange', () =>
          listener(document.hidden ? 'background' : 'foreground'),
        ),
        deviceStore.addEventListener('systemSettingsReturn', () => {
          listener('background');
          listener('foreground');
        }),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
