import {createTombstone} from '../../model/sync/records';
import type {Database, SqlStatement} from '../../platform/database';
import type {LocalDate} from '../../utils/dates';
import {loadLiveRecords} from './recordRepository';
import {buildLocalWrite} from './recordStatements';

export interface DhikrDetailData {
  isFavourite: boolean;
  /** Both counts include the dhikr's taps in sequences and routines. */
  todayCount: number;
  totalCount: number;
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
  const [counts] = await database.query<{
    todayCount: number;
    totalCount: number;
  }>(
    `SELECT
      (SELECT COALESCE(SUM(count), 0) FROM tallies
        WHERE date = ? AND dhikr_id = ?) AS todayCount,
      (SELECT COALESCE(SUM(total), 0) FROM dhikr_totals
        WHERE dhikr_id = ?) AS totalCount`,
    [today, dhikrId, dhikrId],
  );
  const favouriteIds = await loadFavouriteIds(database);
  return {...counts, isFavourite: favouriteIds.includes(dhikrId)};
}
