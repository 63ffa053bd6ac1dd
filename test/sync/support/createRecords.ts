import {randomUUID} from 'node:crypto';
import type {SyncedRecord} from '../../../src/model/sync/records';
import {getTallyId} from '../../../src/model/sync/tally';
import {
  createGoalRecord,
  createLongTermGoalRecord,
  createReminderRecord,
  createRunRecords,
} from '../../historyRecords';
import {
  createCustomDhikrRecord,
  createCustomRoutineRecord,
} from '../../libraryRecords';

const SESSION_ID = randomUUID();

export function createFavourite(
  id: string,
  updatedAt = 1000,
  createdAt = 1,
): SyncedRecord {
  return {type: 'favourite', id, updatedAt, deleted: false, data: {createdAt}};
}

export function createFavourites(count: number) {
  return Array.from({length: count}, (_, index) =>
    createFavourite(`id-${index}`),
  );
}

export function createSession(label: string): SyncedRecord {
  return {
    type: 'counterSession',
    id: SESSION_ID,
    updatedAt: 1000,
    deleted: false,
    data: {
      dhikrId: null,
      label,
      target: null,
      status: 'open',
      startedAt: 1,
      deviceId: 'a',
      isManual: false,
    },
  };
}

export function createTally(
  deviceId: string,
  count: number,
  updatedAt = 1000,
): SyncedRecord {
  const data = {
    parentId: SESSION_ID,
    stepIndex: 0,
    deviceId,
    date: '2027-01-10',
    segmentIndex: 1,
    restoreIndex: 0,
    dhikrId: null,
    count,
    lastTapAt: 1,
  };
  return {type: 'tally', id: getTallyId(data), updatedAt, deleted: false, data};
}

/** Has a practice reminder for each kind of subject and of timing. */
export function createRecordsOfEveryType(): SyncedRecord[] {
  const date = '2027-01-10';
  const envelope = {updatedAt: 1000, deleted: false} as const;
  const dhikr = createCustomDhikrRecord();
  const goal = createLongTermGoalRecord(date);
  return [
    {...envelope, type: 'setting', id: 'language', data: {value: 'tr'}},
    {...envelope, type: 'reminderTime', id: '20:00', data: {createdAt: 1}},
    {...envelope, type: 'counterTarget', id: dhikr.id, data: {target: 33}},
    dhikr,
    goal,
    createCustomRoutineRecord([{dhikrId: dhikr.id, target: 11}]),
    createFavourite('subhanallah'),
    createGoalRecord(date, 500),
    createReminderRecord(),
    createReminderRecord({subject: {kind: 'dhikr', id: dhikr.id}}),
    createReminderRecord({subject: {kind: 'goal', id: goal.id}, weekdays: [5]}),
    createReminderRecord({
      subject: {kind: 'afterPrayer', id: 'isha'},
      timing: {kind: 'prayer', prayer: 'isha', offsetMinutes: 240},
    }),
    createSession('Named'),
    ...createRunRecords(date, [33], {scheduleDate: date}),
  ];
}
