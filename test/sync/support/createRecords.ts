import {randomUUID} from 'node:crypto';
import type {SyncedRecord} from '../../../src/model/sync/records';
import {getTallyId} from '../../../src/model/sync/tally';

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
