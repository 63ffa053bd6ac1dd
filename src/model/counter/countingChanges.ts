import {sumBy} from '../../utils/arrays';
import type {
  CounterSession,
  SequenceRun,
  Tally,
  TallyKey,
} from '../sync/records';

export interface StepKey {
  runId: string;
  stepIndex: number;
}

/** Records that a step ended by a skip or by "I said it" instead of a tap. */
export interface StepMark extends StepKey {
  /** The taps that "I said it" added; 0 for a skip. */
  creditedCount: number;
  markedAt: number;
}

/** The records behind one counter or one run. */
export interface CountingRecords {
  sessions: CounterSession[];
  runs: SequenceRun[];
  /** In the order of their writing. */
  tallies: Tally[];
  stepMarks: StepMark[];
  /** By dhikr id, the target that the user chose; null for none. */
  targets: Partial<Record<string, number | null>>;
  /** By session id, the sum of the tallies that `tallies` leaves out. */
  unlistedCounts: Partial<Record<string, number>>;
}

export type ParentChange =
  | {kind: 'saveSession'; session: CounterSession}
  | {kind: 'saveRun'; run: SequenceRun};

/**
 * One effect of counting. The same change is applied to the records on screen
 * at once, and to the database when its write runs.
 */
export type CountingChange =
  /** Adds `tally.count` taps, and stores `parent` unless it is stored. */
  | {kind: 'addTaps'; tally: Tally; parent: ParentChange}
  /** Lowers the latest tally of `tallyKey` by `count`, at most to 0. */
  | {kind: 'removeTaps'; tallyKey: TallyKey; count: number}
  | ParentChange
  | {kind: 'saveTarget'; dhikrId: string; target: number | null}
  | {kind: 'markStep'; mark: StepMark}
  | {kind: 'unmarkStep'; stepKey: StepKey};

export const EMPTY_RECORDS: CountingRecords = {
  sessions: [],
  runs: [],
  tallies: [],
  stepMarks: [],
  targets: {},
  unlistedCounts: {},
};

export function hasSameTallyKey(first: TallyKey, second: TallyKey): boolean {
  return (
    first.date === second.date &&
    first.stepIndex === second.stepIndex &&
    first.parentId === second.parentId &&
    first.deviceId === second.deviceId
  );
}

function addTaps(tallies: Tally[], added: Tally): Tally[] {
  const latest = tallies[tallies.length - 1];
  return latest && hasSameTallyKey(latest, added)
    ? [...tallies.slice(0, -1), {...added, count: latest.count + added.count}]
    : [...tallies, added];
}

function removeTaps(
  tallies: Tally[],
  tallyKey: TallyKey,
  count: number,
): Tally[] {
  const lowered = findUndoableTally(
    tallies.filter(tally => hasSameTallyKey(tally, tallyKey)),
    tallyKey.deviceId,
  );
  return tallies.map(tally =>
    tally === lowered
      ? {...tally, count: Math.max(0, tally.count - count)}
      : tally,
  );
}

function removeMark(
  marks: StepMark[],
  {runId, stepIndex}: StepKey,
): StepMark[] {
  return marks.filter(
    mark => mark.runId !== runId || mark.stepIndex !== stepIndex,
  );
}

function replaceById<Item extends {id: string}>(
  items: Item[],
  replacement: Item,
): Item[] {
  return [...items.filter(item => item.id !== replacement.id), replacement];
}

function applyChange(
  records: CountingRecords,
  change: CountingChange,
): CountingRecords {
  switch (change.kind) {
    case 'addTaps':
      return {...records, tallies: addTaps(records.tallies, change.tally)};
    case 'removeTaps':
      return {
        ...records,
        tallies: removeTaps(records.tallies, change.tallyKey, change.count),
      };
    case 'saveSession':
      return {
        ...records,
        sessions: replaceById(records.sessions, change.session),
      };
    case 'saveRun':
      return {...records, runs: replaceById(records.runs, change.run)};
    case 'saveTarget':
      return {
        ...records,
        targets: {...records.targets, [change.dhikrId]: change.target},
      };
    case 'markStep':
      return {
        ...records,
        stepMarks: [...removeMark(records.stepMarks, change.mark), change.mark],
      };
    case 'unmarkStep':
      return {
        ...records,
        stepMarks: removeMark(records.stepMarks, change.stepKey),
      };
  }
}

export function applyChanges(
  records: CountingRecords,
  changes: readonly CountingChange[],
): CountingRecords {
  return changes.reduce(applyChange, records);
}

export function sumTallies(tallies: readonly Tally[]): number {
  return sumBy(tallies, tally => tally.count);
}

/** Returns the tally that holds the latest remaining tap of `deviceId`. */
export function findUndoableTally(
  tallies: readonly Tally[],
  deviceId: string,
): Tally | undefined {
  return tallies
    .filter(tally => tally.deviceId === deviceId && tally.count > 0)
    .pop();
}
