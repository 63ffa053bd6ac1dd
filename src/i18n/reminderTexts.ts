import {
  findGoalProgress,
  type SubjectRecords,
} from '../model/reminder/reminderSubjects';
import type {ReminderSubject} from '../model/sync/practiceReminder';
import type {Titles} from './titles';

/** A long-term goal takes the name of its dhikr. */
export function getSubjectTitle(
  {kind, id}: ReminderSubject,
  titles: Titles,
  records: Pick<SubjectRecords, 'goalProgresses'>,
): string {
  switch (kind) {
    case 'afterPrayer':
      return titles.getRunTitle({routineId: 'post-prayer', prayer: id});
    case 'routine':
      return titles.getRunTitle({routineId: id, prayer: 'none'});
    case 'dhikr':
      return titles.getDhikrName(id);
    case 'goal':
      return titles.getDhikrName(
        findGoalProgress(records, id)?.goal.dhikrId ?? null,
      );
  }
}
