import type {AppDependencies} from '../src/platform/dependencies';
import {migrateDatabase} from '../src/services/db/migrateDatabase';
import {buildLocalWrite, buildMerge} from '../src/services/db/recordStatements';
import {getMinuteOfDay, toLocalDate} from '../src/utils/dates';
import {
  countEndedRuns,
  createSampleRecords,
  type SampleDay,
} from './sampleRecords';

const FAVOURITE_IDS = ['subhanallahi-wa-bihamdihi', 'astaghfirullah'];

/** A 12-day streak, some shorter days, an inactive week and an earlier, lower goal. */
function planDay(dayAge: number, currentMinuteOfDay: number): SampleDay {
  const goal = dayAge > 75 ? 300 : 500;
  if (dayAge === 0) {
    const runCount = countEndedRuns(currentMinuteOfDay);
    return {goal, runCount, sessionCount: Math.min(runCount, 1)};
  }
  if (dayAge === 17 || (dayAge >= 50 && dayAge < 57)) {
    return {goal, runCount: 0, sessionCount: 0};
  }
  const isShortDay = dayAge > 12 && [13, 15, 18].includes(dayAge % 21);
  return {
    goal,
    runCount: isShortDay ? 1 + (dayAge % 3) : 5,
    sessionCount: dayAge % 3,
  };
}

/** Fills the preview's separate database with five months of history. */
export async function seedSampleHistory({
  openDatabase,
  clock,
  generateId,
}: AppDependencies): Promise<void> {
  const database = await openDatabase();
  await migrateDatabase(database);
  const now = clock.now();
  const records = createSampleRecords({
    endDate: toLocalDate(now, clock),
    dayCount: 150,
    timeZone: clock,
    planDay: dayAge => planDay(dayAge, getMinuteOfDay(now, clock)),
    generateId,
  });
  await database.executeBatch([
    ...buildMerge(records, 'device', now),
    ...FAVOURITE_IDS.map(id =>
      buildLocalWrite({
        type: 'favourite',
        id,
        updatedAt: now,
        deleted: false,
        data: {createdAt: now},
      }),
    ),
  ]);
}
