import type {CountingChange} from '../../model/counter/countingChanges';
import type {CancelTimer, Clock} from '../../platform/clock';
import {DatabaseCorruptError, type Database} from '../../platform/database';
import {createCountingWriter} from './countingWriter';

export const WRITE_RETRY_DELAY_MS = 1000;

/** The only path to the database. It runs one task at a time, in order. */
export interface DatabaseQueue {
  /**
   * Runs `task` after everything queued before it. While it runs, the database
   * plus `listUnsavedChanges()` is exactly the current state. A task must not
   * await the network or another task, since taps are written after it.
   * Once a task has found the database corrupt, new tasks are rejected.
   */
  runTask<Result>(
    task: (database: Database) => Promise<Result>,
  ): Promise<Result>;
  /** Starts an atomic write of `changes`, and retries until it succeeds. */
  enqueueChanges(changes: CountingChange[]): void;
  /** Queues a failed write again without waiting for its retry timer. */
  retryWrite(): void;
  listUnsavedChanges(): readonly CountingChange[];
  /** Call only inside a task, when no write is in flight. */
  discardUnsavedChanges(): void;
  /**
   * Makes the next tap start a new tally. Call it inside any task that sends,
   * deletes or replaces tallies.
   */
  closeSegment(): void;
  /** Stops retrying. */
  dispose(): void;
}

interface QueueListeners {
  onWriteSuccess: (changes: readonly CountingChange[]) => void;
  onWriteFailure: (error: unknown) => void;
  onCorruption: () => void;
}

export function createDatabaseQueue(
  database: Database,
  clock: Clock,
  {onWriteSuccess, onWriteFailure, onCorruption}: QueueListeners,
): DatabaseQueue {
  const {writeChanges, closeSegment, clearPreviousTally} = createCountingWriter(
    database,
    clock,
  );
  let lastTask: Promise<unknown> = Promise.resolve();
  let unsavedChanges: CountingChange[] = [];
  let isWriteQueued = false;
  let cancelRetry: CancelTimer | undefined;
  let corruptionError: DatabaseCorruptError | undefined;

  const enqueueTask: DatabaseQueue['runTask'] = task => {
    if (corruptionError) {
      return Promise.reject(corruptionError);
    }
    const result = lastTask.then(() => task(database));
    // The caller handles the rejection; later tasks still run.
    lastTask = result.catch(error => {
      if (error instanceof DatabaseCorruptError) {
        corruptionError = error;
        onCorruption();
      }
    });
    return result;
  };

  async function writeUnsavedChanges(): Promise<CountingChange[]> {
    isWriteQueued = false;
    const changes = [...unsavedChanges];
    await writeChanges(changes);
    unsavedChanges = unsavedChanges.slice(changes.length);
    return changes;
  }

  function queueWrite(): void {
    cancelRetry?.();
    if (isWriteQueued) {
      return;
    }
    isWriteQueued = true;
    enqueueTask(writeUnsavedChanges).then(onWriteSuccess, error => {
      cancelRetry?.();
      if (!corruptionError) {
        cancelRetry = clock.startTimer(queueWrite, WRITE_RETRY_DELAY_MS);
      }
      onWriteFailure(error);
    });
  }

  return {
    runTask: task =>
      enqueueTask(() => {
        clearPreviousTally();
        return task(database);
      }),
    closeSegment,
    enqueueChanges: changes => {
      unsavedChanges.push(...changes);
      queueWrite();
    },
    retryWrite: () => {
      if (unsavedChanges.length > 0) {
        queueWrite();
      }
    },
    listUnsavedChanges: () => unsavedChanges,
    discardUnsavedChanges: () => {
      unsavedChanges = [];
    },
    dispose: () => cancelRetry?.(),
  };
}
