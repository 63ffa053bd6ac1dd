import {within} from '@testing-library/react-native';
import type {Device} from '../createDevice';
import type {LaunchedApp} from '../launchApp';
import {formatNoticeTime} from '../reminderFlows';
import {
  ASTAGHFIRULLAH_TITLE,
  createDayPattern,
  findCalendarDay,
  LONG_TERM_GOAL,
  ROUTINE_REMINDER_TIME,
} from './actions';
import {listDates, shiftDate, type Ledger} from './ledger';

const FIRST_DATE = '2027-01-04';
const DAILY_REMINDER_TIMES = ['07:00', '13:30'];
const DHIKR_NAME =
  /^(Free dhikr|Seeking forgiveness|Astaghfirullah|Subhanallah|Alhamdulillah|Allahu akbar|Ya Latif)$/;

/** A moment at which the test reads one device. */
export interface Checkpoint {
  /** The device's counting date. */
  today: string;
  /** The device's local time, such as "01-16 22:00". */
  localTime: string;
  /** The days whose detail is opened. */
  detailDates: string[];
  /** The date on which the routine is next due at its reminder's time. */
  routineReminderDate: string;
}

function readText(app: LaunchedApp, pattern: RegExp) {
  return app.queryAllByText(pattern)[0]?.children.join('');
}

function readLabel(app: LaunchedApp, pattern: RegExp) {
  const {props} = app.getByLabelText(pattern);
  return props['aria-label'] ?? props.accessibilityLabel;
}

/** Sums the rows of the open day, counters and routine steps, by dhikr. */
function readDhikrCounts(app: LaunchedApp) {
  const counts: Record<string, number> = {};
  for (const title of app.queryAllByText(DHIKR_NAME)) {
    let row = title.parent!;
    while (!row.props.accessible) {
      row = row.parent!;
    }
    const name = title.children
      .join('')
      .replace(ASTAGHFIRULLAH_TITLE, 'Astaghfirullah');
    const count = Number(within(row).getByText(/^\d+$/).children.join(''));
    counts[name] = (counts[name] ?? 0) + count;
  }
  return counts;
}

async function readHistory(app: LaunchedApp, today: string) {
  const days: Record<string, string> = {};
  for (const date of listDates(FIRST_DATE, today)) {
    const {props} = await findCalendarDay(app, date);
    days[date] = props.accessibilityLabel.match(createDayPattern(date))[1];
  }
  const streaks = [/^Current streak/, /^Best streak/];
  return {days, streaks: streaks.map(pattern => readLabel(app, pattern))};
}

async function readDayDetails(app: LaunchedApp, dates: string[]) {
  const details: Record<string, unknown> = {};
  for (const date of dates) {
    await app.pressElement(await findCalendarDay(app, date));
    details[date] = readDhikrCounts(app);
    await app.press('Back');
  }
  return details;
}

function readNotices({notifier, clock}: Device, kind: string) {
  return notifier.notices
    .filter(notice => notice.kind === kind && notice.fireAt > clock.now())
    .sort((first, second) => first.fireAt - second.fireAt);
}

/** Starts on Home, and ends on the long-term goal. */
export async function readViews(app: LaunchedApp, checkpoint: Checkpoint) {
  const {device} = app;
  const {date, total, goal, streak} = device.widgetStore.snapshot!.entries[0];
  const home = [
    readLabel(app, /^Today \d+ of/),
    readText(app, /-day streak$/),
    readText(app, / of 5,000/),
  ];
  await app.pressTestId('tab-history');
  const history = await readHistory(app, checkpoint.today);
  const dayDetails = await readDayDetails(app, checkpoint.detailDates);
  await app.pressElement(app.getByText(/ of 5,000/));
  return {
    home,
    history,
    dayDetails,
    longTermGoal: readText(app, / left$/),
    widget: {date, total, goal, streak},
    dailyReminders: readNotices(device, 'daily')
      .slice(0, 3)
      .map(notice => `${formatNoticeTime(device, notice)} ${notice.body}`),
    routineReminder: formatNoticeTime(
      device,
      readNotices(device, 'practice')[0],
    ),
  };
}

export type Views = Awaited<ReturnType<typeof readViews>>;

function describeDay(ledger: Ledger, date: string) {
  const progress = `${ledger.getTotal(date)} of ${ledger.getGoal(date)}`;
  if (ledger.isGoalMet(date)) {
    return `${progress}, goal reached`;
  }
  return ledger.getTotal(date) > 0 ? progress : 'nothing recorded';
}

function listDailyReminders(ledger: Ledger, {today, localTime}: Checkpoint) {
  return listDates(today, shiftDate(today, 3))
    .filter(date => !ledger.isGoalMet(date))
    .flatMap(date => {
      const leftCount = ledger.getGoal(date) - ledger.getTotal(date);
      return DAILY_REMINDER_TIMES.map(
        time =>
          `${date.slice(5)} ${time} ${leftCount} left to reach today’s goal`,
      );
    })
    .filter(reminder => reminder > localTime)
    .slice(0, 3);
}

function mapDates<Value>(dates: string[], getValue: (date: string) => Value) {
  return Object.fromEntries(dates.map(date => [date, getValue(date)]));
}

export function buildExpectedViews(
  ledger: Ledger,
  checkpoint: Checkpoint,
): Views {
  const {today, detailDates, routineReminderDate} = checkpoint;
  const total = ledger.getTotal(today);
  const goal = ledger.getGoal(today);
  const streak = ledger.getStreak(today);
  const {startDate, total: goalTotal} = LONG_TERM_GOAL;
  const goalCount = ledger.getDhikrTotal('Astaghfirullah', startDate);
  return {
    home: [
      `Today ${total} of ${goal}`,
      `${streak}-day streak`,
      `${goalCount.toLocaleString('en')} of 5,000`,
    ],
    history: {
      days: mapDates(listDates(FIRST_DATE, today), date =>
        describeDay(ledger, date),
      ),
      streaks: [
        `Current streak: ${streak}`,
        `Best streak: ${ledger.getBestStreak()}`,
      ],
    },
    dayDetails: mapDates(detailDates, ledger.getCounts),
    longTermGoal: `${(goalTotal - goalCount).toLocaleString('en')} left`,
    widget: {date: today, total, goal, streak},
    dailyReminders: listDailyReminders(ledger, checkpoint),
    routineReminder: `${routineReminderDate.slice(5)} ${ROUTINE_REMINDER_TIME}`,
  };
}
