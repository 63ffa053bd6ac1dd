import type {DateTotal} from '../../model/goal/progress';
import {RECENT_DAY_COUNT} from '../../model/history/history';
import {createTombstone} from '../../model/sync/records';
import type {Database, SqlStatement} from '../../platform/database';
import type {LocalDate} from '../../utils/dates';
import {loadDhikrDays} from './dhikrTotalRepository';
import {loadLiveRecords} from './recordRepository';
import {buildLocalWrite} from './recordStatements';

export interface DhikrDetailData {
  isFavourite: boolean;
  /** The counts include the dhikr's taps in sequences and routines. */
  totalCount: number;
  /** `RECENT_DAY_COUNT` consecutive days ending today. */
  recentDays: DateTotal[];
}

export async function loadFavouriteIds(database: Database): Promise<string[]> {
  return (await loadLiveRecords(database, 'favourite')).map(({id}) => id);
}

export function buildFavouriteWrite(
  dhikrId: string,
  isFavourite: boolean,
  now: number,
): SqlStatement {
  const key = {type: 'favourite', id: dhikrId} as const;
  return buildLocalWrite(
    isFavourite
      ? {...key, updatedAt: now, deleted: false, data: {createdAt: now}}
      : createTombstone(key, now),
  );
}

export async function loadDhikrDetailData(
  database: Database,
  dhikrId: string,
  today: LocalDate,
): Promise<DhikrDetailData> {
  const [{totalCount}] = await database.query<{totalCount: number}>(
    'SELECT TOTAL(total) AS totalCount FROM dhikr_totals WHERE dhikr_id = ?',
    [dhikrId],
  );
  const recentDays = await loadDhikrDays(
    database,
    dhikrId,
    today,
    RECENT_DAY_COUNT,
  );
  const favouriteIds = await loadFavouriteIds(database);
  return {totalCount, recentDays, isFavourite: favouriteIds.includes(dhikrId)};
}
