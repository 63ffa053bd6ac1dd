import {PRAYERS} from '../src/model/routine/prayers';
import {type LiveRecord, type Tally} from '../src/model/sync/records';
import {getBuiltInRoutine} from '../src/model/routine/routines';
import {getTallyId} from '../src/model/sync/tally';
import {
  listDatesEndingOn,
  MINUTE_MS,
  parseTimeOfDay,
  toTimestamp,
  type LocalDate,
  type TimeZone,
} from '../src/utils/dates';

const DEVICE_ID =
  '0F3B6C1E-8D52-4A77-9C41-5E2A7B90D3F6.6a1d9e40-27c8-4b53-a0f2-c83e51b7d946';
const DHIKR_IDS = [
  'astaghfirullah',
  'salawat-short',
  'subhanallahi-wa-bihamdihi',
  'la-hawla-wa-la-quwwata',
  'la-ilaha-illallah',
  'astaghfirullah',
];
const POST_PRAYER_STEPS = getBuiltInRoutine('post-prayer').steps;
/** The minute of the day at which each prayer's run starts. */
const RUN_MINUTES = ['05:35', '12:40', '16:25', '18:45', '20:20'].map(
  parseTimeOfDay,
);
/** Sessions follow the day's last run at this interval. */
const SESSION_INTERVAL_MINUTES = 5;
const UTC: TimeZone = {getUtcOffset: () => 0};

export interface SampleDay {
  goal: number;
  runCount: number;
  sessionCount: number;
}

interface SampleOptions {
  endDate: LocalDate;
  dayCount: number;
  timeZone?: TimeZone;
  /** `dayAge` is 0 for `endDate`, 1 for the day before it, and so on. */
  planDay: (dayAge: number) => SampleDay;
  generateId: () => string;
}

function createTallyRecord(tally: Omit<Tally, 'deviceId'>): LiveRecord {
  const data = {
    ...tally,
    deviceId: DEVICE_ID,
    segmentIndex: 0,
    restoreIndex: 0,
  };
  const id = getTallyId(data);
  return {type: 'tally', id, updatedAt: data.lastTapAt, deleted: false, data};
}

function createRunRecords(
  id: string,
  date: LocalDate,
  startedAt: number,
  index: number,
): LiveRecord[] {
  const completedAt = startedAt + 2 * MINUTE_MS;
  return [
    {
      type: 'sequenceRun',
      id,
      updatedAt: completedAt,
      deleted: false,
      data: {
        routineId: 'post-prayer',
        prayer: PRAYERS[index],
        status: 'completed',
        startedAt,
        completedAt,
        deviceId: DEVICE_ID,
        scheduleDate: date,
      },
    },
    ...POST_PRAYER_STEPS.map(({number, dhikrId, target}) =>
      createTallyRecord({
        parentId: id,
        stepIndex: number,
        date,
        dhikrId,
        count: target,
        lastTapAt: completedAt,
      }),
    ),
  ];
}

function createSessionRecords(
  id: string,
  date: LocalDate,
  startedAt: number,
  index: number,
  dayAge: number,
): LiveRecord[] {
  const dhikrId = DHIKR_IDS[(index + dayAge) % DHIKR_IDS.length];
  const count = 40 + ((dayAge * 37 + index * 11) % 61);
  const status = dayAge === 0 ? 'open' : 'closed';
  return [
    {
      type: 'counterSession',
      id,
      updatedAt: startedAt,
      deleted: false,
      data: {
        dhikrId,
        label: null,
        target: 100,
        status,
        startedAt,
        deviceId: DEVICE_ID,
        isManual: false,
      },
    },
    createTallyRecord({
      parentId: id,
      stepIndex: 0,
      date,
      dhikrId,
      count,
      lastTapAt: startedAt + MINUTE_MS,
    }),
  ];
}

/** Counts the runs that have ended by `minuteOfDay`, with one session after them. */
export function countEndedRuns(minuteOfDay: number): number {
  return RUN_MINUTES.filter(
    minute => minute + 2 * SESSION_INTERVAL_MINUTES <= minuteOfDay,
  ).length;
}

/** Returns the records of a history in which each day follows `planDay`. */
export function createSampleRecords({
  endDate,
  dayCount,
  timeZone = UTC,
  planDay,
  generateId,
}: SampleOptions): LiveRecord[] {
  return listDatesEndingOn(endDate, dayCount).flatMap((date, dayIndex) => {
    const dayAge = dayCount - 1 - dayIndex;
    const {goal, runCount, sessionCount} = planDay(dayAge);
    const getRunStart = (index: number): number =>
      toTimestamp(date, RUN_MINUTES[index], timeZone);
    const getSessionStart = (index: number): number =>
      getRunStart(Math.max(runCount - 1, 0)) +
      (index + 1) * SESSION_INTERVAL_MINUTES * MINUTE_MS;
    const dayGoal: LiveRecord = {
      type: 'dayGoal',
      id: date,
      updatedAt: Date.parse(date),
      deleted: false,
      data: {goal, isChosen: true},
    };
    return [
      ...(dayIndex === 0 || goal !== planDay(dayAge + 1).goal ? [dayGoal] : []),
      ...Array.from({length: runCount}, (_, index) =>
        createRunRecords(generateId(), date, getRunStart(index), index),
      ).flat(),
      ...Array.from({length: sessionCount}, (_, index) =>
        createSessionRecords(
          generateId(),
          date,
          getSessionStart(index),
          index,
          dayAge,
        ),
      ).flat(),
    ];
  });
}
