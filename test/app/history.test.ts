import {fireEvent, within} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {listDatesEndingOn} from '../../src/utils/dates';
import {TODAY, YESTERDAY} from '../createDevice';
import {launchHistory} from '../historyFlows';
import {
  createGoalRecord,
  createRunRecords,
  createSessionRecords,
} from '../historyRecords';
import {actAndFlush, type LaunchedApp} from '../launchApp';
import {countOnGeneralCounter, setDailyGoal} from '../userFlows';

function createDays(totals: Record<string, number>) {
  return Object.entries(totals).flatMap(([date, total]) =>
    createSessionRecords(date, total),
  );
}

describe('the empty History', () => {
  it('opens the general counter', async () => {
    const app = await launchHistory();

    await app.press('Start counting');

    expect(app.getByTestId('tap-area')).toBeOnTheScreen();
  });

  it('shows the first count on return', async () => {
    const app = await launchHistory();

    await countOnGeneralCounter(app, 12);
    await app.pressTestId('tab-history');

    expect(app.getByTestId(`day-row-${TODAY}`)).toHaveTextContent(/12 \/ 100/);
  });

  it('offers a retry when loading fails', async () => {
    const app = await launchHistory();
    await app.pressTestId('tab-home');
    app.device.database.isReadFailing = true;
    await app.pressTestId('tab-history');
    app.device.database.isReadFailing = false;

    await app.press('Try again');

    expect(app.getByText('No remembrance recorded yet')).toBeOnTheScreen();
  });
});

describe('the calendar', () => {
  it.each([
    'Today, Sunday 10 January 2027, 40 of 100',
    'Saturday 9 January 2027, 120 of 100, goal reached',
    'Friday 8 January 2027, nothing recorded',
  ])('has the accessibility label "%s"', async name => {
    const app = await launchHistory(
      createDays({[TODAY]: 40, [YESTERDAY]: 120}),
    );

    expect(app.getByRole('button', {name})).toBeOnTheScreen();
  });

  it('does not page beyond the current month', async () => {
    const app = await launchHistory(createDays({'2026-12-31': 7}));

    expect(app.getByRole('button', {name: 'Next month'})).toBeDisabled();
  });

  it('pages to the previous month', async () => {
    const app = await launchHistory(createDays({'2026-12-31': 7}));

    await app.press('Previous month');

    expect(app.getByText('December 2026')).toBeOnTheScreen();
    expect(
      app.getByLabelText('Thursday 31 December 2026, 7 of 100'),
    ).toBeOnTheScreen();
  });

  it('does not page beyond the month of the first record', async () => {
    const app = await launchHistory(createDays({'2026-12-31': 7}));

    await app.press('Previous month');

    expect(app.getByRole('button', {name: 'Previous month'})).toBeDisabled();
  });

  it('announces the month after paging', async () => {
    const app = await launchHistory(createDays({'2026-12-31': 7}));

    await app.press('Previous month');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'December 2026',
    );
  });

  it('follows today into a new month', async () => {
    const app = await launchHistory(createDays({[TODAY]: 7}));

    await app.returnAt('2027-02-01T08:00:00+03:00');

    expect(app.getByText('February 2027')).toBeOnTheScreen();
  });

  it.each([
    ['EG', 'سحنثرخج', 6],
    ['SA', 'حنثرخجس', 5],
    ['DE', 'نثرخجسح', 4],
  ])(
    'puts Friday under its Arabic header in region %s',
    async (region, initials, fridayIndex) => {
      const app = await launchHistory(createDays({[TODAY]: 7}), {
        languageTags: ['ar'],
        region,
      });
      const [firstWeek] = app.getAllByTestId('calendar-week');
      const cells = firstWeek.findAll(
        node =>
          typeof node.type === 'string' && node.parent?.parent === firstWeek,
      );

      expect(
        app.getByTestId('calendar-weekdays', {includeHiddenElements: true}),
      ).toHaveTextContent(initials);
      expect(cells).toHaveLength(7);
      expect(
        within(cells[fridayIndex]).getByLabelText(/^الجمعة ١ يناير/),
      ).toBeOnTheScreen();
    },
  );
});

describe('the insights', () => {
  const records = [
    ...createDays({
      '2026-12-30': 100,
      '2026-12-31': 100,
      '2027-01-01': 100,
      '2027-01-08': 250,
      [YESTERDAY]: 100,
    }),
    ...createSessionRecords(TODAY, 70, {dhikrId: 'alhamdulillah'}),
  ];

  it.each([
    'Current streak: 2',
    'Best streak: 3',
    'Goal days this month: 3',
    '7-day average: 60',
    '12-day average: 60',
    'Most used: Free dhikr',
    'Chart of the last 30 days. Total: 720. Highest day: 250. Days with the goal reached: 5.',
  ])('read "%s"', async label => {
    const app = await launchHistory(records);

    expect(app.getByLabelText(label)).toBeOnTheScreen();
  });

  it.each([
    ['Salawat', 5000],
    ['Subhanallah', 1],
  ])(
    'name %s as most used when a named counter holds %i',
    async (expectedName, count) => {
      const app = await launchHistory([
        ...createSessionRecords(TODAY, count, {label: 'Salawat'}),
        ...createSessionRecords(TODAY, 2, {dhikrId: 'subhanallah'}),
      ]);

      expect(
        app.getByLabelText(`Most used: ${expectedName}`),
      ).toBeOnTheScreen();
    },
  );

  it('have one average, of one day, on the first day', async () => {
    const app = await launchHistory(createDays({[TODAY]: 5000}));

    expect(app.getByLabelText(/average/)).toHaveAccessibleName(
      '1-day average: 5,000',
    );
  });

  it('exclude a day after today', async () => {
    const app = await launchHistory(createDays({'2027-01-11': 500}));

    expect(app.getByLabelText('Best streak: 0')).toBeOnTheScreen();
    expect(app.getByLabelText('1-day average: 0')).toBeOnTheScreen();
  });
});

describe('the list of days', () => {
  const launchWithDays = (dayCount: number) =>
    launchHistory(
      listDatesEndingOn(TODAY, dayCount).flatMap(date =>
        createSessionRecords(date, 1),
      ),
    );
  const listDates = (app: LaunchedApp) =>
    app
      .getByTestId('history-list')
      .props.data.map((day: {date: string}) => day.date);
  const scrollToEnd = (app: LaunchedApp) =>
    actAndFlush(() => fireEvent(app.getByTestId('history-list'), 'endReached'));

  it('summarizes the runs and counters of a day', async () => {
    const app = await launchHistory([
      ...createRunRecords(TODAY, [33, 33, 34]),
      ...createRunRecords(TODAY, [3], {routineId: 'morning'}),
      ...createSessionRecords(TODAY, 1),
      ...createSessionRecords(TODAY, 1),
      ...createSessionRecords(TODAY, 1, {label: 'Beads'}),
    ]);

    expect(
      app.getByText('1 after prayer · 1 routine · 2 dhikrs'),
    ).toBeOnTheScreen();
  });

  it('shows the goal that a past day had', async () => {
    const app = await launchHistory([
      ...createDays({[YESTERDAY]: 60}),
      createGoalRecord(YESTERDAY, 50),
    ]);

    await setDailyGoal(app, '300');
    await app.pressTestId('tab-history');

    expect(
      app.getByLabelText('Yesterday, 60 of 50, goal reached'),
    ).toBeOnTheScreen();
  });

  it('retitles today’s row at midnight', async () => {
    const app = await launchWithDays(1);

    await app.advanceTime(12 * 60 * 60 * 1000);

    expect(app.getByLabelText('Yesterday, 1 of 100')).toBeOnTheScreen();
  });

  it('starts with one page', async () => {
    const app = await launchWithDays(45);

    expect(listDates(app)).toHaveLength(20);
  });

  it('loads by page until the first record', async () => {
    const app = await launchWithDays(45);

    for (let pageIndex = 0; pageIndex < 3; pageIndex++) {
      await scrollToEnd(app);
    }

    expect(listDates(app)).toEqual(listDatesEndingOn(TODAY, 45).reverse());
  });

  it('keeps its pages on return from a day', async () => {
    const app = await launchWithDays(45);
    await scrollToEnd(app);

    await app.pressTestId(`day-row-${TODAY}`);
    await app.press('Back');

    expect(listDates(app)).toHaveLength(40);
  });

  it('retries a page that failed', async () => {
    const app = await launchWithDays(25);
    app.device.database.isReadFailing = true;
    await scrollToEnd(app);
    app.device.database.isReadFailing = false;

    await app.press('Try again');

    expect(listDates(app)).toHaveLength(25);
  });
});
