import type {LiveActivity} from '../liveActivity';
import NativeWidgets from './specs/NativeWidgets';

/** Every call is a no-op on Android. */
export const liveActivity: LiveActivity = {
  start: async content => NativeWidgets?.startActivity(JSON.stringify(content)),
  update: async content =>
    NativeWidgets?.updateActivity(JSON.stringify(content)),
  end: async content =>
    content === null
      ? NativeWidgets?.removeActivities()
      : NativeWidgets?.endActivity(JSON.stringify(content)),
};
