import type {CountingChange} from '../../model/counter/countingChanges';
import type {Clock} from '../../platform/clock';
import type {Database} from '../../platform/database';
import {buildCountingStatements, type Segment} from './countingStatements';
import {buildMetadataWrite, loadMetadata} from './metadataRepository';

const SEGMENT_INDEX_KEY = 'segmentIndex';

export interface CountingWriter {
  /** Writes `changes` in one transaction. */
  writeChanges(changes: readonly CountingChange[]): Promise<void>;
  /** Makes the next tap start a new tally. */
  closeSegment(): void;
}

/** Starts without a segment, so no tap continues an earlier launch's tally. */
export function createCountingWriter(
  database: Database,
  clock: Clock,
): CountingWriter {
  let openSegment: Segment | undefined;

  /**
   * The index is at least the time in seconds, so a database that a system
   * backup rolled back does not repeat an index that it used afterwards.
   */
  async function createSegment(): Promise<Segment> {
    const lastIndex = Number(await loadMetadata(database, SEGMENT_INDEX_KEY));
    const index = Math.max(lastIndex + 1, Math.floor(clock.now() / 1000));
    return {index, parentIds: new Set()};
  }

  return {
    writeChanges: async changes => {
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
    },
    closeSegment: () => {
      openSegment = undefined;
    },
  };
}
