import {
  hasSameTallyKey,
  type CountingChange,
} from '../../model/counter/countingChanges';
import type {Tally} from '../../model/sync/tally';
import type {Clock} from '../../platform/clock';
import type {Database} from '../../platform/database';
import {
  buildCountingStatements,
  buildTallyContinuation,
  type Segment,
} from './countingStatements';
import {buildMetadataWrite, loadMetadata} from './metadataRepository';

const SEGMENT_INDEX_KEY = 'segmentIndex';

export interface CountingWriter {
  /** Writes `changes` in one transaction. */
  writeChanges(changes: readonly CountingChange[]): Promise<void>;
  /** Makes the next tap start a new tally. */
  closeSegment(): void;
  /** Call it before any other access that can write to the database. */
  clearPreviousTally(): void;
}

/** Returns the tally of `changes` if they are one addition of taps. */
function getSingleTally(changes: readonly CountingChange[]): Tally | undefined {
  const [change] = changes;
  return changes.length === 1 && change.kind === 'addTaps'
    ? change.tally
    : undefined;
}

/** Starts without a segment, so no tap continues an earlier launch's tally. */
export function createCountingWriter(
  database: Database,
  clock: Clock,
): CountingWriter {
  let openSegment: Segment | undefined;
  /** Set while the database's latest write is an addition to this tally. */
  let previousTally: Tally | undefined;

  /**
   * The index is at least the time in seconds, so a database that a system
   * backup rolled back does not repeat an index that it used afterwards.
   */
  async function createSegment(): Promise<Segment> {
    const lastIndex = Number(await loadMetadata(database, SEGMENT_INDEX_KEY));
    const index = Math.max(lastIndex + 1, Math.floor(clock.now() / 1000));
    return {index, parentIds: new Set()};
  }

  async function writeTransaction(
    changes: readonly CountingChange[],
  ): Promise<void> {
    const segment = openSegment ?? (await createSegment());
    await database.executeBatch([
      ...(openSegment
        ? []
        : [buildMetadataWrite(SEGMENT_INDEX_KEY, String(segment.index))]),
      ...buildCountingStatements(changes, segment, clock.now()),
    ]);
    const parentIds = changes.flatMap(change =>
      change.kind === 'addTaps' ? change.tally.parentId : [],
    );
    openSegment = {
      index: segment.index,
      parentIds: new Set([...segment.parentIds, ...parentIds]),
    };
  }

  return {
    writeChanges: async changes => {
      const tally = getSingleTally(changes);
      if (
        openSegment &&
        tally &&
        previousTally &&
        hasSameTallyKey(tally, previousTally)
      ) {
        await database.executeBatch([
          buildTallyContinuation(tally, openSegment.index, clock.now()),
        ]);
      } else {
        await writeTransaction(changes);
        previousTally = tally;
      }
    },
    closeSegment: () => {
      openSegment = undefined;
    },
    clearPreviousTally: () => {
      previousTally = undefined;
    },
  };
}
