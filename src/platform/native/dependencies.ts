import {getUniqueId, getVersion} from 'react-native-device-info';
import {getTimeZone} from 'react-native-localize';
import type {AppDependencies} from '../dependencies';
import {createSystemClock} from '../systemClock';
import AppleButton from './AppleButton';
import {appLifecycle} from './appLifecycle';
import {createConnectivity} from './connectivity';
import {createDatabaseAccess} from './database';
import {deviceLocale} from './deviceLocale';
import {reportError} from './errorReporter';
import {fileAccess} from './fileAccess';
import {geolocation} from './geolocation';
import {haptics} from './haptics';
import {createHttpClient} from './httpClient';
import {identityProvider} from './identityProvider';
import {createIdGenerator} from './idGenerator';
import {keepAwake} from './keepAwake';
import {keyValueStorage} from './keyValueStorage';
import {links} from './links';
import {shareText} from './shareText';
import {liveActivity} from './liveActivity';
import {createNotifier} from './notifier';
import {secureStorage} from './secureStorage';
import NativeAppSupport from './specs/NativeAppSupport';
import TimePicker from './timePicker/TimePicker';
import {widgetStore} from './widgetStore';

/** Call once, while the bundle loads: it registers process-wide handlers. */
export function createNativeDependencies(): AppDependencies {
  const clock = createSystemClock(getTimeZone, timestamp =>
    NativeAppSupport.getUtcOffset(timestamp),
  );

  return {
    appVersion: getVersion(),
    privacyPolicyUrl: NativeAppSupport.getPrivacyPolicyUrl() || null,
    ...createDatabaseAccess(clock),
    keyValueStorage,
    secureStorage,
    clock,
    generateId: createIdGenerator(),
    getHardwareId: getUniqueId,
    deviceLocale,
    geolocation,
    haptics,
    sounds: {play: cue => NativeAppSupport.playSound(cue)},
    keepAwake,
    notifier: createNotifier({clock, keyValueStorage, reportError}),
    liveActivity,
    widgetStore,
    identityProvider,
    connectivity: createConnectivity(),
    appLifecycle,
    links,
    shareText,
    fileAccess,
    AppleButton,
    TimePicker,
    httpClient: createHttpClient(),
    reportError,
  };
}
