import type {CountingChange} from '../model/counter/countingChanges';
import type {Database, SqlStatement} from '../platform/database';
import type {AppDependencies} from '../platform/dependencies';
import type {DatabaseQueue} from '../services/db/databaseQueue';
import type {DeviceIdentity} from '../services/deviceIdentity';

/** What every store shares. */
export interface StoreContext extends DeviceIdentity {
  dependencies: AppDependencies;
  databaseQueue: DatabaseQueue;
  /** Shows `changes` in today's progress at once and queues their write. */
  recordChanges(changes: CountingChange[]): void;
  /** Writes `statements` atomically as a local change, then reloads. */
  saveEdit(statements: SqlStatement[]): Promise<void>;
  /** Rereads every store and screen; call it after changing the database. */
  reloadData(): Promise<void>;
}

export interface Reloadable {
  /** Runs inside a database task. */
  load(database: Database): Promise<void>;
}
