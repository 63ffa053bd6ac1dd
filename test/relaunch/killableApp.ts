import axios, {getAdapter} from 'axios';
import type {Device} from '../createDevice';
import {launchApp} from '../launchApp';

type AsyncMethod = (...args: never[]) => Promise<unknown>;

/**
 * Launches the app as a process that can be killed just after a write: that
 * write takes effect, and neither it nor any later call returns.
 */
export async function launchKillableApp(
  device: Device,
  launchWriteLimit = Infinity,
) {
  const appProcess = {
    /** The writes and requests since the launch or `killAfterWrite`. */
    writeCount: 0,
    writeLimit: launchWriteLimit,
    isKilled: () => appProcess.writeCount >= appProcess.writeLimit,
    killAfterWrite: (writeLimit: number) => {
      Object.assign(appProcess, {writeCount: 0, writeLimit});
    },
  };

  function wrapMethod(method: AsyncMethod, isCounted: boolean) {
    return async (...args: never[]) => {
      if (!appProcess.isKilled()) {
        appProcess.writeCount += Number(isCounted);
        const result = await method(...args);
        if (!appProcess.isKilled()) {
          return result;
        }
      }
      return new Promise<never>(() => undefined);
    };
  }

  function wrapAdapter<Adapter extends object>(
    adapter: Adapter,
    methodNames: (keyof Adapter)[],
    isCounted = true,
  ): Adapter {
    const methods = methodNames.map(name => [
      name,
      wrapMethod(adapter[name] as AsyncMethod, isCounted),
    ]);
    return {...adapter, ...Object.fromEntries(methods)};
  }

  const {clock, keyValueStorage, secureStorage, notifier, widgetStore} = device;
  const database = wrapAdapter(device.database, ['executeBatch']);
  const sendRequest = getAdapter(device.httpClient!.defaults.adapter);
  const app = await launchApp({
    ...device,
    clock: {
      ...clock,
      startTimer: (callback, delayMs) =>
        clock.startTimer(() => appProcess.isKilled() || callback(), delayMs),
    },
    openDatabase: async () => database,
    httpClient: axios.create({adapter: wrapMethod(sendRequest, true)}),
    keyValueStorage: wrapAdapter(keyValueStorage, ['setItem', 'removeItem']),
    secureStorage: wrapAdapter(secureStorage, ['setItem', 'removeItem']),
    fileAccess: wrapAdapter(device.fileAccess, ['saveTextFile']),
    // Every launch rewrites these, so they stop but add no interruption point.
    notifier: wrapAdapter(notifier, ['schedule', 'cancel', 'cancelAll'], false),
    widgetStore: wrapAdapter(
      widgetStore,
      ['writeSnapshot', 'clearSnapshot'],
      false,
    ),
  });
  const relaunch = () => {
    app.unmount();
    return launchApp(device);
  };
  return {app: {...app, device, relaunch}, appProcess};
}
