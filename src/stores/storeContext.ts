import type {CountingChange} from '../model/counter/countingChanges';
import type {Library} from '../model/library/library';
import type {Schedule} from '../model/schedule/schedule';
import type {RecordType} from '../model/sync/records';
import type {Database} from '../platform/database';
import type {AppDependencies} from '../platform/dependencies';
import type {DatabaseQueue} from '../services/db/databaseQueue';
import type {LocalDate} from '../utils/dates';

/** What every store shares. */
export interface StoreContext {
  dependencies: AppDependencies;
  databaseQueue: DatabaseQueue;
  deviceId: string;
  /** Returns the date that a tap made at this moment belongs to. */
  readToday(): LocalDate;
  /** Returns the prayer schedule of the device's current position. */
  readSchedule(): Schedule;
  readLibrary(): Library;
  /** Shows `changes` in today's progress at once and queues their write. */
  recordChanges(changes: CountingChange[]): void;
}

export interface Reloadable {
  /** A change to one of these types reloads the store. */
  recordTypes: readonly RecordType[];
  /** Runs inside a database task. */
  load(database: Database): Promise<void>;
}
