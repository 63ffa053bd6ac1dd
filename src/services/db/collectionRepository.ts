import type {Database, SqlStatement} from '../../platform/database';
import type {LocalDate} from '../../utils/dates';
import {buildLocalWrite} from './recordStatements';

export interface DhikrDetailData {
  isFavourite: boolean;
  /** Both counts include the dhikr's taps in sequences and routines. */
  todayCount: number;
  totalCount: number;
}

export async function loadFavouriteIds(database: Database): Promise<string[]> {
  const rows = await database.query<{id: string}>(
    'SELECT id FROM favourites WHERE deleted = 0',
  );
  return rows.map(({id}) => id);
}

/** Removal is a soft delete, so that it syncs to other devices. */
export function buildFavouriteWrite(
  dhikrId: string,
  isFavourite: boolean,
  now: number,
): SqlStatement {
  return buildLocalWrite({
    type: 'favourite',
    id: dhikrId,
    updatedAt: now,
    deleted: !isFavourite,
    data: {createdAt: now},
  });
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
        WHERE date = ? AND dhikr_id = ? AND deleted = 0) AS todayCount,
      (SELECT COALESCE(SUM(total), 0) FROM dhikr_totals
        WHERE dhikr_id = ?) AS totalCount`,
    [today, dhikrId, dhikrId],
  );
  const favouriteIds = await loadFavouriteIds(database);
  return {...counts, isFavourite: favouriteIds.includes(dhikrId)};
}
