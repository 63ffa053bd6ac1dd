import {getUniqueId, getVersion} from 'react-native-device-info';
import {getTimeZone} from 'react-native-localize';
import type {AppDependencies} from '../dependencies';
import {createSystemClock} from '../systemClock';
import {appLifecycle} from './appLifecycle';
import {createConnectivity} from './connectivity';
import {createDatabaseAccess} from './database';
import {deviceLocale} from './deviceLocale';
import {reportError} from './errorReporter';
import {fileAccess} from './fileAccess';
import {haptics} from './haptics';
import {createHttpClient} from './httpClient';
import {identityProvider} from './identityProvider';
import {createIdGenerator} from './idGenerator';
import {keepAwake} from './keepAwake';
import {keyValueStorage} from './keyValueStorage';
import {links} from './links';
import {liveActivity} from './liveActivity';
import {createNotifier} from './notifier';
import {secureStorage} from './secureStorage';
import TimePicker from './timePicker/TimePicker';
import {widgetStore} from './widgetStore';

/** Call once, while the bundle loads: it registers process-wide handlers. */
export function createNativeDependencies(): AppDependencies {
  const clock = createSystemClock(getTimeZone);

  return {
    appVersion: getVersion(),
    ...createDatabaseAccess(clock),
    keyValueStorage,
    secureStorage,
    clock,
    generateId: createIdGenerator(),
    getHardwareId: getUniqueId,
    deviceLocale,
    haptics,
    keepAwake,
    notifier: createNotifier({clock, keyValueStorage, reportError}),
    liveActivity,
    widgetStore,
    identityProvider,
    connectivity: createConnectivity(),
    appLifecycle,
    links,
    fileAccess,
    TimePicker,
    httpClient: createHttpClient(),
    reportError,
  };
}
