import type {DateTotal} from '../../model/goal/progress';
import type {Database} from '../../platform/database';
import {listDatesEndingOn, type LocalDate} from '../../utils/dates';

/** Returns `dayCount` consecutive days, also those without counts. */
export async function loadDhikrDays(
  database: Database,
  dhikrId: string,
  endDate: LocalDate,
  dayCount: number,
): Promise<DateTotal[]> {
  const dates = listDatesEndingOn(endDate, dayCount);
  const rows = await database.query<DateTotal>(
    `SELECT date, total FROM dhikr_daily_totals
      WHERE dhikr_id = ? AND date BETWEEN ? AND ?`,
    [dhikrId, dates[0], endDate],
  );
  return dates.map(
    date => rows.find(row => row.date === date) ?? {date, total: 0},
  );
}
