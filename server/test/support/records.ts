import {randomUUID} from 'node:crypto';
import {formatTallyId} from '../../src/sync/tallyId.js';

const DEVICE_ID = 'device-a';

export function buildSession({updatedAt = 1, ...data} = {}) {
  return {
    type: 'counterSession',
    id: randomUUID(),
    updatedAt,
    deleted: false,
    data: {
      dhikrId: null,
      label: null,
      target: null,
      status: 'open',
      startedAt: 1,
      deviceId: DEVICE_ID,
      ...data,
    },
  };
}

export function buildRun({updatedAt = 1, ...data} = {}) {
  return {
    type: 'sequenceRun',
    id: randomUUID(),
    updatedAt,
    deleted: false,
    data: {
      routineId: 'post-prayer',
      prayer: 'fajr',
      status: 'inProgress',
      startedAt: 1,
      completedAt: null,
      deviceId: DEVICE_ID,
      ...data,
    },
  };
}

export function buildTally({updatedAt = 1, ...overrides} = {}) {
  const data = {
    parentId: randomUUID(),
    stepIndex: 0,
    deviceId: DEVICE_ID,
    date: '2026-03-01',
    dhikrId: 'subhanallah',
    count: 33,
    lastTapAt: 1,
    ...overrides,
  };
  return {
    type: 'tally',
    id: formatTallyId(data),
    updatedAt,
    deleted: false,
    data,
  };
}

export function buildTallies(count) {
  return Array.from({length: count}, () => buildTally());
}

export function buildDayGoal(date, goal) {
  return {
    type: 'dayGoal',
    id: date,
    updatedAt: 1,
    deleted: false,
    data: {goal},
  };
}

export function buildFavourite(dhikrId) {
  const data = {createdAt: 1};
  return {type: 'favourite', id: dhikrId, updatedAt: 1, deleted: false, data};
}

export function buildSetting(id, value, updatedAt = 1) {
  return {type: 'setting', id, updatedAt, deleted: false, data: {value}};
}

export function buildReminderTime(time) {
  return {...buildFavourite(time), type: 'reminderTime'};
}

export function buildCounterTarget(id, target) {
  return {
    type: 'counterTarget',
    id,
    updatedAt: 1,
    deleted: false,
    data: {target},
  };
}

function buildCustomRecord(type, data) {
  return {
    type,
    id: randomUUID(),
    updatedAt: 1,
    deleted: false,
    data: {name: 'Name', createdAt: 1, isArchived: false, ...data},
  };
}

export function buildCustomDhikr(arabic = 'يَا لَطِيفُ') {
  return buildCustomRecord('customDhikr', {
    arabic,
    transliteration: null,
    meaning: null,
    target: null,
  });
}

export function buildCustomRoutine(dhikrIds) {
  return buildCustomRecord('customRoutine', {
    steps: dhikrIds.map((dhikrId, index) => ({
      number: 2 ** 48 - index,
      dhikrId,
      target: 3,
    })),
    weekdays: [5],
  });
}

export function buildTombstone({type, id}, updatedAt = 2) {
  return {type, id, updatedAt, deleted: true};
}
