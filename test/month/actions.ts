import {saveCount} from '../historyFlows';
import type {LaunchedApp} from '../launchApp';
import {openCustomLibrary} from '../libraryFlows';
import {addPracticeReminder, openPracticeReminders} from '../reminderFlows';
import {
  completeSequence,
  countOnGeneralCounter,
  countSteps,
  setDailyGoal,
} from '../userFlows';
import type {Ledger} from './ledger';

// These flows use the English interface, and start and end on the tabs.

export const LONG_TERM_GOAL = {startDate: '2027-01-10', total: 5000};
export const ROUTINE_REMINDER_TIME = '18:00';
/** Its counter has this title; a routine's step has its name. */
export const ASTAGHFIRULLAH_TITLE = 'Seeking forgiveness';

const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'long',
  timeZone: 'UTC',
});

/** Matches the calendar's label of `date`, and captures its status. */
export function createDayPattern(date: string) {
  return new RegExp(`day ${DATE_FORMAT.format(new Date(date))}, (.*)$`);
}

/** Shows the month of `date` in History; the calendar has two months. */
export async function findCalendarDay(app: LaunchedApp, date: string) {
  const pattern = createDayPattern(date);
  if (!app.queryByLabelText(pattern)) {
    await app.press(date < '2027-02-01' ? 'Previous month' : 'Next month');
  }
  return app.getByLabelText(pattern);
}

/** Ends on the day's detail. */
export async function openDay(app: LaunchedApp, date: string) {
  await app.pressTestId('tab-history');
  await app.pressElement(await findCalendarDay(app, date));
}

async function pickAstaghfirullah(app: LaunchedApp) {
  await app.typeText('Search the collection', 'astaghfirullah');
  await app.press(/^Seeking forgiveness/, 'radio');
}

/** "My wird" is 11 of the custom dhikr "Ya Latif", then 10 of Astaghfirullah. */
export async function createRoutine(app: LaunchedApp) {
  await openCustomLibrary(app);
  await app.press(/^New dhikr/);
  await app.typeText('Name', 'Ya Latif');
  await app.typeText('Target', '11');
  await app.press('Save');
  await app.openLink('dhakir://');
  await openCustomLibrary(app);
  await app.press('New routine');
  await app.typeText('Name', 'My wird');
  await app.press('Add a dhikr');
  await app.press('Ya Latif', 'radio');
  await app.press('Add a dhikr');
  await pickAstaghfirullah(app);
  await app.press(/^Count of Astaghfirullah/);
  await app.typeText('Count', '10');
  await app.pressElement(app.getAllByRole('button', {name: 'Save'})[0]);
  await app.press('Save');
  await app.openLink('dhakir://');
}

export async function createLongTermGoal(app: LaunchedApp) {
  await app.pressTestId('tab-history');
  await app.press('New long-term goal');
  await app.press('Choose a dhikr');
  await pickAstaghfirullah(app);
  await app.typeText('Total', String(LONG_TERM_GOAL.total));
  await app.press('Save');
  await app.press('Back');
}

export async function addRoutineReminder(app: LaunchedApp) {
  await openPracticeReminders(app);
  await addPracticeReminder(app, 'My wird', ROUTINE_REMINDER_TIME);
  await app.press('Back');
}

/** Each action runs in `app`, and enters its expected effect under `date`. */
export function createActions(app: LaunchedApp, ledger: Ledger, date: string) {
  return {
    app,
    countFreeDhikr: async (tapCount: number) => {
      await countOnGeneralCounter(app, tapCount);
      ledger.addCount(date, 'Free dhikr', tapCount);
    },
    countTowardGoal: async (tapCount: number, {undoCount = 0} = {}) => {
      await app.pressTestId('tab-home');
      await app.pressElement(app.getAllByText(/ of 5,000/)[0]);
      await app.tap(tapCount);
      for (let index = 0; index < undoCount; index++) {
        await app.pressTestId('undo-button');
      }
      await app.press('Back');
      ledger.addCount(date, 'Astaghfirullah', tapCount - undoCount);
    },
    /** `tapDate` is the date of this device's latest tap of Astaghfirullah. */
    undoEarlierTap: async (tapDate: string) => {
      await app.openLink('dhakir://counter/astaghfirullah');
      await app.pressTestId('undo-button');
      await app.press('Back');
      ledger.addCount(tapDate, 'Astaghfirullah', -1);
    },
    completeRoutine: async () => {
      await app.pressTestId('tab-home');
      await app.pressElement(app.getAllByText('My wird')[0]);
      await countSteps(app, [11, 10]);
      await app.press('Done');
      ledger.addCount(date, 'Ya Latif', 11);
      ledger.addCount(date, 'Astaghfirullah', 10);
    },
    completeAfterPrayer: async () => {
      await completeSequence(app);
      ledger.addCount(date, 'Subhanallah', 33);
      ledger.addCount(date, 'Alhamdulillah', 33);
      ledger.addCount(date, 'Allahu akbar', 34);
    },
    addManualEntry: async (entryDate: string, count: number) => {
      await openDay(app, entryDate);
      await app.press('Add a count');
      await app.press(/Choose a dhikr/);
      await pickAstaghfirullah(app);
      await saveCount(app, String(count));
      await app.press('Back');
      ledger.addCount(entryDate, 'Astaghfirullah', count);
    },
    deleteAstaghfirullah: async (entryDate: string, count: number) => {
      await openDay(app, entryDate);
      await app.press(`Delete ${ASTAGHFIRULLAH_TITLE}, ${count}`);
      await app.press(`Delete ${count}`);
      await app.press('Back');
      ledger.addCount(entryDate, 'Astaghfirullah', -count);
    },
    setDailyGoal: async (goal: number) => {
      await setDailyGoal(app, String(goal));
      ledger.setGoal(date, goal);
    },
  };
}
