import type {AxiosInstance} from 'axios';
import {randomUUID} from 'node:crypto';
import {FakeAppleButton} from './fakes/appleButton';
import {createFakeClock, type FakeClock} from './fakes/clock';
import {createFakeDatabase} from './fakes/database';
import {createFakeFileAccess} from './fakes/fileAccess';
import {createFakeGeolocation} from './fakes/geolocation';
import {createFakeIdentityProvider} from './fakes/identityProvider';
import {createFakeLiveActivity} from './fakes/liveActivity';
import {createFakeNotifier} from './fakes/notifier';
import {createFakeStorage} from './fakes/storage';
import {
  createFakeConnectivity,
  createFakeCuePlayer,
  createFakeKeepAwake,
  createFakeLifecycle,
  createFakeLinks,
} from './fakes/system';
import {FakeTimePicker} from './fakes/timePicker';
import {createFakeWidgetStore} from './fakes/widgetStore';

/** The local date on which a device's clock starts by default. */
export const TODAY = '2027-01-10';
export const YESTERDAY = '2027-01-09';

export interface DeviceOptions {
  /** ISO 8601. The default is Sunday 10 January 2027, 13:00 in Istanbul. */
  time?: string;
  timeZone?: string;
  /** Replaces `time` and `timeZone`, so that devices can share one clock. */
  clock?: FakeClock;
  languageTags?: string[];
  region?: string;
  databasePath?: string;
  httpClient?: AxiosInstance;
}

/** Returns `AppDependencies` made of fakes, whose state persists across launches. */
export function createDevice({
  time = `${TODAY}T13:00:00+03:00`,
  timeZone = 'Europe/Istanbul',
  clock = createFakeClock(time, timeZone),
  languageTags = ['en-GB'],
  region = 'GB',
  databasePath,
  httpClient,
}: DeviceOptions = {}) {
  const database = createFakeDatabase(clock, databasePath);
  const hardwareId = randomUUID();
  const sharedTexts: string[] = [];
  const reportedErrors: unknown[] = [];
  return {
    appVersion: '1.0.0',
    privacyPolicyUrl: null as string | null,
    database,
    openDatabase: database.open,
    setDatabaseAside: database.setAside,
    deleteCorruptDatabases: database.deleteCorruptFiles,
    keyValueStorage: createFakeStorage(),
    secureStorage: createFakeStorage(),
    clock,
    generateId: (): string => randomUUID(),
    getHardwareId: async (): Promise<string> => hardwareId,
    deviceLocale: {
      getLanguageTags: () => languageTags,
      getRegion: () => region,
      uses24HourClock: () => true,
    },
    geolocation: createFakeGeolocation(),
    haptics: {...createFakeCuePlayer(), isSupported: true},
    sounds: createFakeCuePlayer(),
    keepAwake: createFakeKeepAwake(),
    notifier: createFakeNotifier(),
    liveActivity: createFakeLiveActivity(),
    widgetStore: createFakeWidgetStore(),
    identityProvider: createFakeIdentityProvider(),
    connectivity: createFakeConnectivity(),
    appLifecycle: createFakeLifecycle(),
    links: createFakeLinks(),
    sharedTexts,
    shareText: async (text: string) => {
      sharedTexts.push(text);
    },
    fileAccess: createFakeFileAccess(),
    AppleButton: FakeAppleButton,
    TimePicker: FakeTimePicker,
    httpClient: httpClient ?? null,
    reportedErrors,
    reportError: (error: unknown) => {
      reportedErrors.push(error);
    },
  };
}

export type Device = ReturnType<typeof createDevice>;
