import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

/**
 * `snapshotJson` is a serialized `WidgetSnapshot`, and `contentJson` a
 * serialized `LiveActivityContent`. Calls run in the order they are made.
 */
export interface Spec extends TurboModule {
  writeSnapshot(snapshotJson: string): Promise<void>;
  clearSnapshot(): Promise<void>;
  reloadWidgets(): Promise<void>;
  startActivity(contentJson: string): Promise<void>;
  updateActivity(contentJson: string): Promise<void>;
  endActivity(contentJson: string): Promise<void>;
  removeActivities(): Promise<void>;
}

// `null` on Android, which has neither widgets nor a Live Activity.
export default TurboModuleRegistry.get<Spec>('NativeWidgets');
