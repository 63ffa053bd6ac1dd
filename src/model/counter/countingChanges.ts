import {maxBy, sumBy} from '../../utils/arrays';
import type {
  CounterSession,
  SequenceRun,
  Tally,
  TallyKey,
} from '../sync/records';

export interface SkippedStep {
  runId: string;
  stepIndex: number;
}

/** The records behind one counter or one run. */
export interface CountingRecords {
  sessions: CounterSession[];
  runs: SequenceRun[];
  tallies: Tally[];
  skippedSteps: SkippedStep[];
  /** By session id, the sum of the tallies that `tallies` leaves out. */
  unlistedCounts: Partial<Record<string, number>>;
}

/**
 * One effect of counting. The same change is applied to the records on screen
 * at once, and to the database when its write runs.
 */
export type CountingChange =
  /** `tally.count` is the number of taps to add. */
  | {kind: 'addTaps'; tally: Tally}
  | {kind: 'removeTap'; tallyKey: TallyKey}
  | {kind: 'saveSession'; session: CounterSession}
  | {kind: 'saveRun'; run: SequenceRun}
  | {kind: 'skipStep' | 'restoreStep'; step: SkippedStep};

export const EMPTY_RECORDS: CountingRecords = {
  sessions: [],
  runs: [],
  tallies: [],
  skippedSteps: [],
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
  const existing = tallies.find(tally => hasSameTallyKey(tally, added));
  return [
    ...tallies.filter(tally => tally !== existing),
    {...added, count: (existing?.count ?? 0) + added.count},
  ];
}

function removeTap(tallies: Tally[], tallyKey: TallyKey): Tally[] {
  return tallies.map(tally =>
    hasSameTallyKey(tally, tallyKey)
      ? {...tally, count: Math.max(0, tally.count - 1)}
      : tally,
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
    case 'removeTap':
      return {...records, tallies: removeTap(records.tallies, change.tallyKey)};
    case 'saveSession':
      return {
        ...records,
        sessions: replaceById(records.sessions, change.session),
      };
    case 'saveRun':
      return {...records, runs: replaceById(records.runs, change.run)};
    case 'skipStep':
      return {...records, skippedSteps: [...records.skippedSteps, change.step]};
    case 'restoreStep':
      return {
        ...records,
        skippedSteps: records.skippedSteps.filter(
          ({runId, stepIndex}) =>
            runId !== change.step.runId || stepIndex !== change.step.stepIndex,
        ),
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
  return maxBy(
    tallies.filter(tally => tally.deviceId === deviceId && tally.count > 0),
    tally => tally.lastTapAt,
  );
}
