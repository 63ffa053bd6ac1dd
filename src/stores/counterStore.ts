import {createStore, type StoreApi} from 'zustand';
import {
  deriveCounter,
  FREE_DHIKR_KEY,
  getMilestone,
  type Counter,
  type CounterKey,
} from '../model/counter/counter';
import {
  applyChanges,
  EMPTY_RECORDS,
  type CountingChange,
  type CountingRecords,
} from '../model/counter/countingChanges';
import type {CounterSession} from '../model/sync/records';
import type {Database} from '../platform/database';
import type {HapticCue} from '../platform/haptics';
import {
  loadCounterRecords,
  loadGeneralCounters,
  loadSessionKey,
} from '../services/db/counterRepository';
import {createTap} from './createTap';
import type {Reloadable, StoreContext} from './storeContext';

export interface CounterState extends Reloadable {
  /** The counter that was opened last. */
  counter: Counter;
  /** The stored and queued records from which `counter` derives. */
  records: CountingRecords;
  /** Replaces the stored target in `counter`, and is never stored. */
  occasionTarget: number | undefined;
  /**
   * Creates no record. Without `key`, opens the latest general counter.
   * `occasionTarget` lasts until the next `openCounter` or `setTarget`.
   */
  openCounter(key?: CounterKey, occasionTarget?: number): Promise<void>;
  /** Opens the general counter named `label`, and stores it if it is new. */
  openNamedCounter(label: string | null): Promise<void>;
  addTap(): HapticCue;
  addTaps(count: number): void;
  undoTap(): void;
  /** The target belongs to a dhikr's counter, and outlives its sessions. */
  setTarget(target: number | null): void;
  /** Starts again from 0; the day's total keeps the taps. */
  resetSession(): void;
  closeSession(): void;
}

export function createCounterStore(
  context: StoreContext,
): StoreApi<CounterState> {
  const {dependencies, databaseQueue, deviceId, recordChanges} = context;

  return createStore<CounterState>((set, get) => {
    function showRecords(key: CounterKey, records: CountingRecords): void {
      const counter = deriveCounter(key, records, deviceId);
      const target = get().occasionTarget ?? counter.target;
      set({records, counter: {...counter, target}});
    }

    async function loadCounter(
      database: Database,
      key: CounterKey,
    ): Promise<void> {
      const stored = await loadCounterRecords(database, key, deviceId);
      showRecords(
        key,
        applyChanges(stored, databaseQueue.listUnsavedChanges()),
      );
    }

    function commitChanges(changes: CountingChange[]): void {
      showRecords(get().counter, applyChanges(get().records, changes));
      recordChanges(changes);
    }

    function saveSessions(sessions: CounterSession[]): void {
      commitChanges(sessions.map(session => ({kind: 'saveSession', session})));
    }

    /** Unlike `counter`, it never has the occasion's target. */
    function deriveStoredCounter(): Counter {
      return deriveCounter(get().counter, get().records, deviceId);
    }

    function createSession(): CounterSession {
      const {dhikrId, label, target} = deriveStoredCounter();
      const startedAt = dependencies.clock.now();
      const id = dependencies.generateId();
      return {
        id,
        dhikrId,
        label,
        target,
        status: 'open',
        startedAt,
        deviceId,
        isManual: false,
      };
    }

    function listClosedSessions(): CounterSession[] {
      return get().counter.openSessions.map(session => ({
        ...session,
        status: 'closed',
      }));
    }

    return {
      counter: deriveCounter(FREE_DHIKR_KEY, EMPTY_RECORDS, deviceId),
      records: EMPTY_RECORDS,
      occasionTarget: undefined,

      recordTypes: ['counterSession', 'counterTarget', 'tally'],
      load: async database => {
        const {counter} = get();
        // A rename changes the key of the open counter.
        const key = await loadSessionKey(database, counter.activeSession?.id);
        await loadCounter(database, key ?? counter);
      },

      openCounter: (key, occasionTarget) =>
        databaseQueue.runTask(async database => {
          const [latest] = key ? [] : await loadGeneralCounters(database);
          const label = latest?.label ?? null;
          set({occasionTarget});
          await loadCounter(database, key ?? {dhikrId: null, label});
        }),

      openNamedCounter: async label => {
        await get().openCounter({dhikrId: null, label});
        if (!get().counter.activeSession) {
          saveSessions([createSession()]);
        }
      },

      addTaps: count => {
        const {activeSession, dhikrId} = get().counter;
        const session = activeSession ?? createSession();
        const parent = {kind: 'saveSession', session} as const;
        const tap = createTap(context, parent, {stepIndex: 0, dhikrId}, count);
        commitChanges(activeSession ? [tap] : [parent, tap]);
      },

      addTap: () => {
        get().addTaps(1);
        const {count, target} = get().counter;
        return getMilestone(count, target) ?? 'tap';
      },

      undoTap: () => {
        const tallyKey = get().counter.undoableTally;
        if (tallyKey) {
          commitChanges([{kind: 'removeTaps', tallyKey, count: 1}]);
        }
      },

      setTarget: target => {
        set({occasionTarget: undefined});
        const {dhikrId} = get().counter;
        if (dhikrId !== null) {
          commitChanges([{kind: 'saveTarget', dhikrId, target}]);
        }
      },

      resetSession: () =>
        saveSessions([...listClosedSessions(), createSession()]),

      closeSession: () => {
        const {target, dhikrId} = deriveStoredCounter();
        saveSessions(listClosedSessions());
        // A session of format 1 held its counter's target.
        if (dhikrId !== null && deriveStoredCounter().target !== target) {
          commitChanges([{kind: 'saveTarget', dhikrId, target}]);
        }
      },
    };
  });
}
