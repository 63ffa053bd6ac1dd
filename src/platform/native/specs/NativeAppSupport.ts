import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export interface Spec extends TurboModule {
  /** The build's API address; empty in a build without a server. */
  getApiBaseUrl(): string;
  /** Empty unless the build sets it. */
  getPrivacyPolicyUrl(): string;
  /** Minutes east of UTC at `timestamp`, in the device's current time zone. */
  getUtcOffset(timestamp: number): number;
  /** Plays the bundled file `sounds/<name>.wav`. */
  playSound(name: string): void;
  /** Rejects with code `ENCODING_ERROR` unless the file is valid UTF-8. */
  readTextFile(uri: string): Promise<string>;
  /** Writes `text` as UTF-8 and resolves to the `file:` URI. */
  writeTemporaryFile(fileName: string, text: string): Promise<string>;
  deleteTemporaryFile(fileName: string): Promise<void>;
  /** Renames a closed database and its journal files; overwrites nothing. */
  renameDatabase(name: string, targetName: string): Promise<void>;
  /** Deletes the databases and journal files whose names start with `namePrefix`. */
  deleteDatabases(namePrefix: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeAppSupport');
