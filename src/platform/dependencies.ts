import type {AxiosInstance} from 'axios';
import type {AppleButton} from './appleButton';
import type {AppLifecycle} from './appLifecycle';
import type {Clock} from './clock';
import type {Connectivity} from './connectivity';
import type {OpenDatabase} from './database';
import type {DeviceLocale} from './deviceLocale';
import type {FileAccess} from './fileAccess';
import type {Geolocation} from './geolocation';
import type {Haptics} from './haptics';
import type {IdentityProvider} from './identityProvider';
import type {KeepAwake} from './keepAwake';
import type {KeyValueStorage} from './keyValueStorage';
import type {Links} from './links';
import type {LiveActivity} from './liveActivity';
import type {Notifier} from './notifier';
import type {Sounds} from './sounds';
import type {TimePicker} from './timePicker';
import type {WidgetStore} from './widgetStore';

/** Everything that `App` needs from the device. */
export interface AppDependencies {
  appVersion: string;
  /** `null` in a build without `DHAKIR_PRIVACY_POLICY_URL`. */
  privacyPolicyUrl: string | null;
  openDatabase: OpenDatabase;
  /**
   * Closes the database and renames its files, so that the next `openDatabase`
   * creates an empty one. Stop every user of the old connection first.
   */
  setDatabaseAside: () => Promise<void>;
  /** Deletes every file that `setDatabaseAside` renamed. */
  deleteCorruptDatabases: () => Promise<void>;
  keyValueStorage: KeyValueStorage;
  /** Keychain items that never migrate to another device. */
  secureStorage: KeyValueStorage;
  clock: Clock;
  /** Returns a random lowercase UUID. */
  generateId: () => string;
  /** Letters, digits and hyphens; a restored phone can inherit it. */
  getHardwareId: () => Promise<string>;
  deviceLocale: DeviceLocale;
  geolocation: Geolocation;
  haptics: Haptics;
  sounds: Sounds;
  keepAwake: KeepAwake;
  notifier: Notifier;
  liveActivity: LiveActivity;
  widgetStore: WidgetStore;
  identityProvider: IdentityProvider;
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
  links: Links;
  /** Opens the system's share sheet; also resolves when the user dismisses it. */
  shareText: (text: string) => Promise<void>;
  fileAccess: FileAccess;
  AppleButton: AppleButton;
  TimePicker: TimePicker;
  /** Has the API's address as `baseURL`; `null` in a build without a server. */
  httpClient: AxiosInstance | null;
  /** Receives errors that the app handles without interrupting the user. */
  reportError: (error: unknown) => void;
}
