import {TODAY} from '../createDevice';
import {saveCount} from '../historyFlows';
import {createReminderRecord, createSessionRecords} from '../historyRecords';
import type {LaunchedApp} from '../launchApp';
import {openCustomLibrary, openTodayInHistory} from '../libraryFlows';
import {createCustomDhikrRecord} from '../libraryRecords';
import {
  addPracticeReminder,
  openPracticeReminders,
  openTimesSheet,
} from '../reminderFlows';
import {setDailyGoal, setDayStart} from '../userFlows';
import {
  expectSameOutcomeAfterKills,
  FLOW_TIMEOUT_MS,
  type Flow,
} from './interruptions';

const DHIKR = createCustomDhikrRecord();

/** Presses the switch `name` in Settings, unless it is on. */
function createSwitchFlow(name: RegExp): Flow {
  const run = async (app: LaunchedApp) => {
    const position = {latitude: 41, longitude: 29};
    app.device.geolocation.result = {status: 'located', position};
    await app.pressTestId('tab-settings');
    if (!app.queryByRole('switch', {name, checked: true})) {
      await app.press(name, 'switch');
    }
  };
  return {run, resume: run};
}

const FLOWS: Record<string, Flow> = {
  'saving a dhikr': {
    run: async app => {
      await openCustomLibrary(app);
      await app.press(/^New dhikr/);
      await app.typeText('Name', 'Ya Latif');
      await app.typeText('Target', '11');
      await app.press('Save');
    },
  },
  'deleting a dhikr': {
    records: [DHIKR],
    run: async app => {
      await openCustomLibrary(app);
      await app.pressTestId(`dhikr-row-${DHIKR.id}`);
      await app.press('Edit dhikr');
      await app.press('Delete dhikr');
      await app.press('Delete');
    },
  },
  'saving a routine': {
    records: [DHIKR],
    run: async app => {
      await openCustomLibrary(app);
      await app.press('New routine');
      await app.typeText('Name', 'My wird');
      await app.press('Add a dhikr');
      await app.press(DHIKR.data.name, 'radio');
      await app.press('Save');
    },
  },
  'saving a long-term goal': {
    records: [DHIKR],
    run: async app => {
      await app.press('Edit');
      await app.press('New long-term goal');
      await app.press('Choose a dhikr');
      await app.press(DHIKR.data.name, 'radio');
      await app.typeText('Total', '1000');
      await app.press('Save');
    },
  },
  'a change of the daily goal': {run: app => setDailyGoal(app, '300')},
  'a manual entry': {
    prepare: client => client.signIn(),
    run: async app => {
      await app.pressTestId('tab-history');
      await app.press('Add a count');
      await saveCount(app, '500');
    },
  },
  'deleting an entry': {
    prepare: client => client.signIn(),
    records: createSessionRecords(TODAY, 40),
    run: async app => {
      await openTodayInHistory(app);
      await app.press('Delete Free dhikr, 40');
      await app.press('Delete 40');
    },
  },
  'renaming a counter': {
    records: createSessionRecords(TODAY, 40, {label: 'Beads', status: 'open'}),
    run: async app => {
      await app.pressTestId('shortcut-general-counter');
      await app.press('More options');
      await app.press(/^Rename/);
      await app.typeText('Name', 'Olive beads');
      await app.press('Save');
    },
  },
  'a change of the day start': {run: app => setDayStart(app, '04:00')},
  'turning on daily reminders': createSwitchFlow(/^Daily reminders/),
  'changing a reminder time': {
    run: async app => {
      await openTimesSheet(app);
      await app.press('Change 20:00');
      await app.typeText('Time', '21:00');
      await app.press('Save');
    },
  },
  'adding a routine’s reminder': {
    run: async app => {
      await openPracticeReminders(app);
      await addPracticeReminder(app, 'Before sleep');
    },
  },
  'deleting a routine’s reminder': {
    records: [createReminderRecord()],
    run: async app => {
      await openPracticeReminders(app);
      await app.press(/^Change the reminder/);
      await app.press('Delete this reminder');
    },
  },
  'turning on the location': createSwitchFlow(/^Use my location/),
};

it.each(Object.entries(FLOWS))(
  'loses and doubles nothing after a kill during %s',
  (_name, flow) => expectSameOutcomeAfterKills(flow),
  FLOW_TIMEOUT_MS,
);
