import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {runMonth} from './scenario';
import type {Views} from './views';

const MONTH_TIMEOUT_MS = 600_000;

let month: Awaited<ReturnType<typeof runMonth>>;

beforeAll(async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'dhakir-test-'));
  try {
    month = await runMonth(path.join(directory, 'dhakir.sqlite'));
  } finally {
    rmSync(directory, {recursive: true});
  }
}, MONTH_TIMEOUT_MS);

/** Returns the view `viewName` of each reading, by the reading's name. */
function selectViews(side: 'actual' | 'expected', viewName: keyof Views) {
  return Object.fromEntries(
    Object.entries(month.readings).map(([name, reading]) => [
      name,
      reading[side][viewName],
    ]),
  );
}

describe('through a month on two devices', () => {
  it.each<[string, keyof Views]>([
    ['Home shows the total, the streak and the long-term goal', 'home'],
    ['History shows each day against its goal, and the streaks', 'history'],
    ['a day’s detail shows the count of each dhikr', 'dayDetails'],
    ['the long-term goal shows what is left', 'longTermGoal'],
    ['the widget shows the counting date’s progress', 'widget'],
    ['the daily reminders say what is left', 'dailyReminders'],
    ['the routine’s reminder skips a day that is done', 'routineReminder'],
  ])('%s', (_title, viewName) => {
    expect(selectViews('actual', viewName)).toEqual(
      selectViews('expected', viewName),
    );
  });

  it('no error is reported', () => {
    expect(month.reportedErrors).toEqual([]);
  });
});
