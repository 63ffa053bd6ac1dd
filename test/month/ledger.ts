// The expected counts of the month. It imports nothing from the app, and each
// date comes from the scenario and not from a clock.

type DhikrName =
  | 'Free dhikr'
  | 'Astaghfirullah'
  | 'Subhanallah'
  | 'Alhamdulillah'
  | 'Allahu akbar'
  | 'Ya Latif';

const FIRST_DATE = '2027-01-01';
const DAY_MS = 86_400_000;

export function shiftDate(date: string, dayCount: number) {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

export function listDates(firstDate: string, lastDate: string) {
  const length = (Date.parse(lastDate) - Date.parse(firstDate)) / DAY_MS + 1;
  return Array.from({length}, (_, index) => shiftDate(firstDate, index));
}

function sumNumbers(numbers: number[]) {
  return numbers.reduce((sum, number) => sum + number, 0);
}

/** Starts with the counts and the goals of `database-v2.sqlite`. */
export function createLedger() {
  const countsByDate: Record<string, Partial<Record<DhikrName, number>>> = {
    '2027-01-05': {'Free dhikr': 100},
    '2027-01-06': {'Free dhikr': 33},
    '2027-01-07': {'Free dhikr': 34},
    '2027-01-08': {Astaghfirullah: 40},
  };
  const goalChanges = [
    {date: FIRST_DATE, goal: 100},
    {date: '2027-01-06', goal: 33},
    {date: '2027-01-09', goal: 50},
  ];

  const getCounts = (date: string) =>
    Object.fromEntries(
      Object.entries(countsByDate[date] ?? {}).filter(([, count]) => count > 0),
    );
  const getTotal = (date: string) => sumNumbers(Object.values(getCounts(date)));
  const getGoal = (date: string) =>
    goalChanges.findLast(change => change.date <= date)!.goal;
  const isGoalMet = (date: string) => getTotal(date) >= getGoal(date);
  const countMetDaysUntil = (date: string): number =>
    date >= FIRST_DATE && isGoalMet(date)
      ? 1 + countMetDaysUntil(shiftDate(date, -1))
      : 0;

  return {
    getCounts,
    getTotal,
    getGoal,
    isGoalMet,
    /** A negative `count` records an undo or a deletion. */
    addCount: (date: string, name: DhikrName, count: number) => {
      const counts = (countsByDate[date] ??= {});
      counts[name] = (counts[name] ?? 0) + count;
    },
    setGoal: (date: string, goal: number) => goalChanges.push({date, goal}),
    getStreak: (today: string) =>
      countMetDaysUntil(isGoalMet(today) ? today : shiftDate(today, -1)),
    getBestStreak: () =>
      Math.max(...Object.keys(countsByDate).map(countMetDaysUntil)),
    getDhikrTotal: (name: DhikrName, firstDate: string) =>
      sumNumbers(
        Object.entries(countsByDate)
          .filter(([date]) => date >= firstDate)
          .map(([, counts]) => counts[name] ?? 0),
      ),
  };
}

export type Ledger = ReturnType<typeof createLedger>;
