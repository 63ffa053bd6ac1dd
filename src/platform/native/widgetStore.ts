import type {WidgetStore} from '../widgetStore';
import NativeWidgets from './specs/NativeWidgets';

/** Every call is a no-op on Android. */
export const widgetStore: WidgetStore = {
  writeSnapshot: async snapshot =>
    NativeWidgets?.writeSnapshot(JSON.stringify(snapshot)),
  clearSnapshot: async () => NativeWidgets?.clearSnapshot(),
  reloadWidgets: async () => NativeWidgets?.reloadWidgets(),
};
