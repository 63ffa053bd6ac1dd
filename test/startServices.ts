import {createAppServices, startAppServices} from '../src/services/appServices';
import type {Language} from '../src/model/settings/language';
import {setDailyGoal} from '../src/services/goal/goalActions';
import {saveSetting} from '../src/services/settings/settingsActions';
import {createDevice, type Device} from './createDevice';
import {flushPromises} from './flushPromises';

/** Runs the app's services on `device` without rendering any screen. */
export async function startServices(device: Device = createDevice()) {
  const services = await createAppServices(device);
  const stop = startAppServices(services);
  await flushPromises();

  return {
    ...services,
    device,
    stop,
    setGoal: (goal: number) => setDailyGoal(services, goal),
    setLanguage: (language: Language) =>
      saveSetting(services, 'language', language),
    /** Taps the open counter, and lets `intervalMs` pass after each tap. */
    tapCounter: async (tapCount: number, intervalMs = 0) => {
      for (let index = 0; index < tapCount; index++) {
        services.counterStore.getState().addTap();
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
