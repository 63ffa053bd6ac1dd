import {createAppStores, startAppStores} from '../src/services/appServices';
import {createDevice, type Device} from './createDevice';
import {flushPromises} from './flushPromises';

/** Runs the app's stores on `device` without rendering any screen. */
export async function startStores(device: Device = createDevice()) {
  const stores = await createAppStores(device);
  const stop = startAppStores(stores);
  await flushPromises();

  return {
    ...stores,
    device,
    stop,
    /** Taps the open counter, and lets `intervalMs` pass after each tap. */
    tapCounter: async (tapCount: number, intervalMs = 0) => {
      for (let index = 0; index < tapCount; index++) {
        stores.counterStore.getState().tap();
        await flushPromises();
        await device.clock.advance(intervalMs);
      }
    },
    setLifecycleState: async (state: 'foreground' | 'background') => {
      device.appLifecycle.setState(state);
      await flushPromises();
    },
  };
}
