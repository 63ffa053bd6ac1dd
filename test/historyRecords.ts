import {randomUUID} from 'node:crypto';
import type {LongTermGoal} from '../src/model/sync/longTermGoal';
import type {PracticeReminder} from '../src/model/sync/practiceReminder';
import {
  type CounterSession,
  type LiveRecord,
  type SequenceRun,
  type SyncedRecord,
  type Tally,
} from '../src/model/sync/records';
import {getTallyId} from '../src/model/sync/tally';
import {migrateDatabase} from '../src/services/db/migrateDatabase';
import type {Database} from '../src/platform/database';
import {loadDayRecords} from '../src/services/db/entryRepository';
import {buildMerge} from '../src/services/db/recordStatements';
import {createDevice, type DeviceOptions} from './createDevice';

// These records come from another device, at 09:00 UTC of their date.
const DEVICE_ID = 'tablet';
const ENVELOPE = {updatedAt: 1, deleted: false};

function getTimestamp(date: string) {
  return Date.parse(`${date}T09:00:00Z`);
}

export function createTallyRecord(
  parentId: string,
  date: string,
  count: number,
  fields: Partial<Tally> = {},
): SyncedRecord {
  const data = {
    parentId,
    date,
    count,
    stepIndex: 0,
    segmentIndex: 0,
    restoreIndex: 0,
    deviceId: DEVICE_ID,
    dhikrId: null,
    lastTapAt: getTimestamp(date),
    ...fields,
  };
  return {...ENVELOPE, type: 'tally', id: getTallyId(data), data};
}

/** A closed session and its one tally. */
export function createSessionRecords(
  date: string,
  count: number,
  {id = randomUUID(), dhikrId = null, ...fields}: Partial<CounterSession> = {},
): SyncedRecord[] {
  const data = {
    dhikrId,
    label: null,
    target: null,
    isManual: false,
    status: 'closed' as const,
    startedAt: getTimestamp(date),
    deviceId: DEVICE_ID,
    ...fields,
  };
  return [
    {...ENVELOPE, type: 'counterSession', id, data},
    createTallyRecord(id, date, count, {dhikrId}),
  ];
}

/** A completed run after Fajr, and a tally for each of `stepCounts`. */
export function createRunRecords(
  date: string,
  stepCounts: number[],
  {id = randomUUID(), ...fields}: Partial<SequenceRun> = {},
): SyncedRecord[] {
  const dhikrIds = [
    'subhanallah',
    'alhamdulillah',
    'allahu-akbar',
    'astaghfirullah',
  ];
  const data = {
    routineId: 'post-prayer',
    prayer: 'fajr' as const,
    status: 'completed' as const,
    startedAt: getTimestamp(date),
    completedAt: getTimestamp(date),
    deviceId: DEVICE_ID,
    scheduleDate: null,
    ...fields,
  };
  return [
    {...ENVELOPE, type: 'sequenceRun', id, data},
    ...stepCounts.map((count, stepIndex) =>
      createTallyRecord(id, date, count, {
        stepIndex,
        dhikrId: dhikrIds[stepIndex],
      }),
    ),
  ];
}

export function createGoalRecord(date: string, goal: number): SyncedRecord {
  return {...ENVELOPE, type: 'dayGoal', id: date, data: {goal, isChosen: true}};
}

/** 70,000 of Astaghfirullah, without an end date. */
export function createLongTermGoalRecord(
  startDate: string,
  {id = randomUUID(), ...fields}: Partial<LongTermGoal> = {},
): SyncedRecord {
  const data = {
    dhikrId: 'astaghfirullah',
    total: 70_000,
    startDate,
    endDate: null,
    initialCount: 0,
    excludedCount: 0,
    createdAt: getTimestamp(startDate),
    ...fields,
  };
  return {...ENVELOPE, type: 'longTermGoal', id, data};
}

/** Of the adhkar before sleep, at 22:30 on every day. */
export function createReminderRecord({
  id = randomUUID(),
  ...fields
}: Partial<PracticeReminder> = {}): LiveRecord<'practiceReminder'> {
  return {
    ...ENVELOPE,
    deleted: false,
    type: 'practiceReminder',
    id,
    data: {
      subject: {kind: 'routine', id: 'sleep'},
      timing: {kind: 'clock', time: '22:30'},
      weekdays: [0, 1, 2, 3, 4, 5, 6],
      createdAt: 1,
      ...fields,
    },
  };
}

export async function createSyncedDevice(
  records: SyncedRecord[],
  options?: DeviceOptions,
) {
  const device = createDevice(options);
  await migrateDatabase(device.database);
  await device.database.executeBatch(
    buildMerge(records, 'server', device.clock.now()),
  );
  return device;
}

/** Returns the tallies that History shows for `parentId` on `date`. */
export async function loadEntryTallyIds(
  database: Database,
  {parentId, date}: {parentId: string; date: string},
) {
  const {stepTotals} = await loadDayRecords(database, date);
  return stepTotals
    .filter(step => step.parentId === parentId)
    .flatMap(step => step.tallyIds);
}
