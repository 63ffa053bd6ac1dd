import type {SubjectRecords} from '../../model/reminder/reminderSubjects';
import type {PracticeReminder} from '../../model/sync/practiceReminder';
import type {Database} from '../../platform/database';
import {sortByCreation} from '../../utils/arrays';
import type {LocalDate} from '../../utils/dates';
import {loadLongTermProgress} from './longTermGoalRepository';
import {loadLiveRecords} from './recordRepository';
import {loadCurrentRunRecords} from './runRepository';

export interface ReminderData extends SubjectRecords {
  /** The oldest first, also those whose subject is not available. */
  reminders: PracticeReminder[];
}

export async function loadReminderData(
  database: Database,
  deviceId: string,
  today: LocalDate,
): Promise<ReminderData> {
  const reminders = await loadLiveRecords(database, 'practiceReminder');
  const targets = await loadLiveRecords(database, 'counterTarget');
  return {
    reminders: sortByCreation(reminders.map(({id, data}) => ({id, ...data}))),
    targets: new Map(targets.map(({id, data}) => [id, data.target])),
    goalProgresses: await loadLongTermProgress(database, today),
    runRecords: await loadCurrentRunRecords(database, deviceId, today),
    // The subquery lets SQLite seek each dhikr's dates by the primary key.
    dhikrDays: await database.query(
      `SELECT dhikr_id AS dhikrId, date, total FROM dhikr_daily_totals
        WHERE dhikr_id IN (SELECT dhikr_id FROM dhikr_totals) AND date >= ?`,
      [today],
    ),
  };
}
