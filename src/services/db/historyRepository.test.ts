import fc from 'fast-check';
import {createDevice} from '../../../test/createDevice';
import {loadEntryTallyIds} from '../../../test/historyRecords';
import {deriveDayEntries} from '../../model/history/dayEntries';
import {getDailyAverage} from '../../model/history/history';
import {planGoalChoice} from '../../model/goal/goalHistory';
import {getStreak} from '../../model/goal/progress';
import {BUILT_IN_LIBRARY} from '../../model/library/library';
import {addDays, listDatesEndingOn} from '../../utils/dates';
import {loadProgress} from './dailyTotalRepository';
import {loadDayRecords} from './entryRepository';
import {buildEntryDeletion, buildManualEntryWrite} from './entryStatements';
import {loadDaySummaries, loadHistoryOverview} from './historyRepository';
import {migrateDatabase} from './migrateDatabase';
import {loadGoalHistory} from './goalRepository';
import {buildLocalWrite} from './recordStatements';

const START_DATE = '2026-12-10';
/** Null is the unnamed general counter. */
const COUNTER_IDS = ['alhamdulillah', 'astaghfirullah', 'subhanallah', null];

const actionArbitrary = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      kind: fc.constant('add' as const),
      dayAge: fc.constantFrom(0, 0, 0, 0, 1, 2, 9),
      dhikrId: fc.constantFrom(...COUNTER_IDS),
      count: fc.constantFrom(1, 49, 50, 100, 200),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      kind: fc.constant('advance' as const),
      dayCount: fc.constantFrom(1, 1, 1, 1, 1, 2, 8),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      kind: fc.constant('setGoal' as const),
      goal: fc.constantFrom(1, 50, 100, 300),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      kind: fc.constant('delete' as const),
      index: fc.nat(),
    }),
  },
);
type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value>
  ? Value
  : never;

/** Applies `actions` to SQLite and to plain lists. */
async function replayActions(actions: Action[]) {
  const {database, clock, generateId} = createDevice({
    time: `${START_DATE}T13:00:00+03:00`,
  });
  await migrateDatabase(database);
  const entries: {
    sessionId: string;
    date: string;
    dhikrId: string | null;
    count: number;
  }[] = [];
  const storedGoals: Record<string, number> = {};
  let today = START_DATE;

  const sumEntries = (isMatch: (entry: (typeof entries)[number]) => boolean) =>
    entries.filter(isMatch).reduce((sum, entry) => sum + entry.count, 0);
  const getTotal = (date: string) => sumEntries(entry => entry.date === date);
  const findStoredGoal = (date: string): number | undefined =>
    storedGoals[
      Object.keys(storedGoals)
        .filter(key => key <= date)
        .sort()
        .pop() ?? ''
    ];

  for (const action of actions) {
    if (action.kind === 'advance') {
      today = addDays(today, action.dayCount);
      clock.setTime(`${today}T13:00:00+03:00`);
    } else if (action.kind === 'setGoal') {
      storedGoals[today] = action.goal;
      const changes = planGoalChoice(await loadGoalHistory(database), {
        goal: action.goal,
        today,
        now: clock.now(),
      });
      await database.executeBatch(changes.map(buildLocalWrite));
    } else if (action.kind === 'add') {
      const {dhikrId, count} = action;
      const entry = {
        sessionId: generateId(),
        date: addDays(today, -action.dayAge),
        dhikrId,
        count,
      };
      entries.push(entry);
      await database.executeBatch(
        buildManualEntryWrite(
          {...entry, label: null, deviceId: 'phone'},
          today,
          clock,
        ),
      );
    } else if (entries.length > 0) {
      const [{sessionId, date}] = entries.splice(
        action.index % entries.length,
        1,
      );
      const tallyIds = await loadEntryTallyIds(database, {
        parentId: sessionId,
        date,
      });
      await database.executeBatch(buildEntryDeletion(tallyIds, clock.now()));
    }
  }

  const days = listDatesEndingOn(today, 400).map(date => ({
    date,
    total: getTotal(date),
    goal: findStoredGoal(date) ?? 100,
  }));
  const dhikrTotals = COUNTER_IDS.map(id =>
    sumEntries(entry => entry.dhikrId === id),
  );
  return {database, today, days, dhikrTotals};
}

function assertForRandomHistories(
  assertHistory: (
    history: Awaited<ReturnType<typeof replayActions>>,
  ) => Promise<void>,
) {
  const actionsArbitrary = fc.array(actionArbitrary, {
    maxLength: 100,
    size: 'max',
  });
  return fc.assert(
    fc.asyncProperty(actionsArbitrary, async actions =>
      assertHistory(await replayActions(actions)),
    ),
    {seed: 20270110, numRuns: 60},
  );
}

describe('History, against a naive recount of random histories', () => {
  it('lists each counted day with its total and its goal', () =>
    assertForRandomHistories(async ({database, days}) => {
      const summaries = await loadDaySummaries(database, null, days.length);

      expect(summaries).toMatchObject(
        days.filter(day => day.total > 0).reverse(),
      );
    }));

  it('has entries that add up to each day', () =>
    assertForRandomHistories(async ({database, days}) => {
      for (const day of days.slice(-10)) {
        const records = await loadDayRecords(database, day.date);
        const {counterGroups} = deriveDayEntries(records, BUILT_IN_LIBRARY);

        expect(records).toMatchObject(day);
        expect(counterGroups.reduce((sum, group) => sum + group.count, 0)).toBe(
          day.total,
        );
      }
    }));

  it('finds the streaks and the goal days of the month', () =>
    assertForRandomHistories(async ({database, today, days}) => {
      const marks = days
        .map(day => (day.total >= day.goal ? 'x' : '-'))
        .join('');
      const overview = await loadHistoryOverview(database, today);

      expect({
        currentStreak: getStreak(await loadProgress(database, today, 0)),
        bestStreak: overview?.bestStreak ?? 0,
        monthGoalDayCount: overview?.monthGoalDayCount ?? 0,
      }).toEqual({
        currentStreak: marks.replace(/-$/, '').split('-').pop()?.length,
        bestStreak: Math.max(...marks.split('-').map(streak => streak.length)),
        monthGoalDayCount: marks
          .slice(-Number(today.slice(8)))
          .replace(/-/g, '').length,
      });
    }));

  it.each([7, 30])('averages %i days, none before the first record', dayCount =>
    assertForRandomHistories(async ({database, today, days}) => {
      const firstIndex = days.findIndex(day => day.total > 0);
      const averagedDays = days.slice(firstIndex).slice(-dayCount);
      const sum = averagedDays.reduce((total, day) => total + day.total, 0);
      const overview = await loadHistoryOverview(database, today);

      expect(overview && getDailyAverage(overview, dayCount).average).toBe(
        firstIndex < 0 ? null : Math.round(sum / averagedDays.length),
      );
    }),
  );

  it('finds the most used dhikr', () =>
    assertForRandomHistories(async ({database, today, dhikrTotals}) => {
      const greatestTotal = Math.max(...dhikrTotals);
      const overview = await loadHistoryOverview(database, today);

      expect(overview?.mostUsedKey.dhikrId ?? null).toBe(
        greatestTotal > 0
          ? COUNTER_IDS[dhikrTotals.indexOf(greatestTotal)]
          : null,
      );
    }));
});

describe('query plans', () => {
  it.each([
    ['the overview', loadHistoryOverview],
    ['a page of days', loadDaySummaries],
    ['a day', loadDayRecords],
  ])(
    'loads %s without scanning tallies, sessions or runs',
    async (_name, loadData) => {
      const {database, today} = await replayActions([
        {kind: 'add', dayAge: 0, dhikrId: null, count: 1},
      ]);
      const runQuery = database.query;
      const querySpy = jest.spyOn(database, 'query');

      await loadData(database, today);

      const plans = await Promise.all(
        querySpy.mock.calls.map(([sql, params]) =>
          runQuery<{detail: string}>(`EXPLAIN QUERY PLAN ${sql}`, params),
        ),
      );
      expect(
        plans
          .flat()
          .map(step => step.detail)
          .join('\n'),
      ).not.toMatch(
        /SCAN (tall|session|counter_sessions|run|sequence_runs)|AUTOMATIC/,
      );
    },
  );
});
