import type {Emitter} from 'mitt';
import type {CountingChange} from '../model/counter/countingChanges';
import type {RecordType} from '../model/sync/records';

// mitt requires a type alias, since an interface has no index signature.
export type AppEventMap = {
  /** The stores show these changes, and their write is queued. */
  countingChanged: readonly CountingChange[];
  /** These changes are in the database. */
  countingStored: readonly CountingChange[];
  /** A counting change met today's goal, or reopened it. */
  goalStatusChanged: undefined;
  /** An action stored records that wait for upload. */
  editStored: undefined;
  /** The stores have reread these types after an edit, a pull or a new date. */
  recordsReloaded: readonly RecordType[];
  countingScreenClosed: undefined;
  deviceSettingsChanged: undefined;
  /** The database queue accepts no more tasks. */
  corruptionFound: undefined;
};

export type AppEvents = Emitter<AppEventMap>;

/** Returns the function that removes `handler`. */
export function subscribeToEvent<Name extends keyof AppEventMap>(
  events: AppEvents,
  name: Name,
  handler: (payload: AppEventMap[Name]) => void,
): () => void {
  events.on(name, handler);
  return () => events.off(name, handler);
}
