import axios from 'axios';
import {version} from '../package.json';
import type {AppDependencies} from '../src/platform/dependencies';
import {createSystemClock} from '../src/platform/systemClock';
import type {DeviceStore} from './deviceStore';
import type {WebStorage} from './memoryStorage';
import AppleButton from './standIns/AppleButton';
import {createAppLifecycle} from './standIns/appLifecycle';
import {connectivity} from './standIns/connectivity';
import {createDatabaseAccess} from './standIns/database';
import {deviceLocale, getTimeZone} from './standIns/deviceLocale';
import {fileAccess} from './standIns/fileAccess';
import {geolocation} from './standIns/geolocation';
import {haptics} from './standIns/haptics';
import {createIdentityProvider} from './standIns/identityProvider';
import {createKeyValueStorage} from './standIns/keyValueStorage';
import {createLinks} from './standIns/links';
import {createLiveActivity} from './standIns/liveActivity';
import {createNotifier} from './standIns/notifier';
import {sounds} from './standIns/sounds';
import TimePicker from './standIns/TimePicker';
import {createWidgetStore} from './standIns/widgetStore';

/** vite.config.mts forwards this path to the development API. */
const API_PATH = '/api';

interface PreviewEnvironment {
  query: URLSearchParams;
  isSample: boolean;
  storage: WebStorage;
  deviceStore: DeviceStore;
}

export function createDependencies({
  query,
  isSample,
  storage,
  deviceStore,
}: PreviewEnvironment): AppDependencies {
  return {
    appVersion: version,
    privacyPolicyUrl: new URL('../docs/privacy.md', import.meta.url).href,
    ...createDatabaseAccess(isSample ? 'memory' : 'localStorage'),
    keyValueStorage: createKeyValueStorage(storage, 'app'),
    secureStorage: createKeyValueStorage(storage, 'keychain'),
    clock: createSystemClock(
      getTimeZone,
      timestamp => -new Date(timestamp).getTimezoneOffset(),
    ),
    generateId: () => crypto.randomUUID(),
    getHardwareId: async () => deviceStore.getState().hardwareId,
    deviceLocale,
    geolocation,
    haptics,
    sounds,
    keepAwake: {activate: () => {}, deactivate: () => {}},
    notifier: createNotifier(deviceStore),
    liveActivity: createLiveActivity(deviceStore),
    widgetStore: createWidgetStore(deviceStore),
    identityProvider: createIdentityProvider(
      API_PATH,
      query.get('account') ?? (isSample ? 'sample' : 'preview'),
    ),
    connectivity,
    appLifecycle: createAppLifecycle(deviceStore),
    shareText: text => navigator.clipboard.writeText(text),
    links: createLinks(query.get('link')),
    fileAccess,
    AppleButton,
    TimePicker,
    httpClient: axios.create({baseURL: API_PATH}),
    reportError: error => console.error(error),
  };
}
