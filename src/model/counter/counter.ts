import {maxBy, sumBy} from '../../utils/arrays';
import {findDhikr} from '../collection/catalogue';
import {
  findUndoableTally,
  sumTallies,
  type CountingRecords,
} from './countingChanges';
import type {CounterSession, Tally} from '../sync/records';

/** Identifies a counter: a dhikr, a label, or neither for "Free dhikr". */
export interface CounterKey {
  dhikrId: string | null;
  label: string | null;
}

export interface GeneralCounterSummary {
  label: string | null;
  count: number;
}

export const FREE_DHIKR_KEY: CounterKey = {dhikrId: null, label: null};

export interface Counter extends CounterKey {
  /** Two offline devices can each have started one. */
  openSessions: CounterSession[];
  /** The session that receives taps; undefined before the first tap or edit. */
  activeSession: CounterSession | undefined;
  count: number;
  target: number | null;
  undoableTally: Tally | undefined;
}

export type Milestone = 'step' | 'completion';

const FULL_TASBIH_COUNT = 100;
const TASBIH_MARKS = [33, 66, FULL_TASBIH_COUNT];

export function deriveCounter(
  key: CounterKey,
  records: CountingRecords,
  deviceId: string,
): Counter {
  const openSessions = records.sessions.filter(
    session =>
      session.status === 'open' &&
      session.dhikrId === key.dhikrId &&
      session.label === key.label,
  );
  const tallies = records.tallies.filter(tally =>
    openSessions.some(session => session.id === tally.parentId),
  );
  const activeSession = maxBy(openSessions, session => session.startedAt);
  const chosenTarget =
    key.dhikrId === null ? null : records.targets[key.dhikrId];
  const initialTarget = activeSession
    ? activeSession.target
    : findDhikr(key.dhikrId)?.defaultTarget ?? null;
  return {
    dhikrId: key.dhikrId,
    label: key.label,
    openSessions,
    activeSession,
    count:
      sumTallies(tallies) +
      sumBy(openSessions, ({id}) => records.unlistedCounts[id] ?? 0),
    target: chosenTarget === undefined ? initialTarget : chosenTarget,
    undoableTally: findUndoableTally(tallies, deviceId),
  };
}

interface Round {
  /** Starts at 1. */
  roundNumber: number;
  /** From 1 to the round's length; 0 only before the first tap. */
  countInRound: number;
}

export function getRound(count: number, roundLength: number): Round {
  const roundNumber = Math.max(1, Math.ceil(count / roundLength));
  return {roundNumber, countInRound: count - (roundNumber - 1) * roundLength};
}

/** Tells whether the tap that reaches `count` gets a distinct cue. */
export function getMilestone(
  count: number,
  target: number | null,
): Milestone | null {
  const roundLength = target ?? FULL_TASBIH_COUNT;
  if (count % roundLength === 0) {
    return 'completion';
  }
  // Repeating the marks among short rounds would blur the ends of the rounds.
  const position =
    roundLength < FULL_TASBIH_COUNT
      ? count
      : getRound(count % roundLength, FULL_TASBIH_COUNT).countInRound;
  return TASBIH_MARKS.includes(position) ? 'step' : null;
}
