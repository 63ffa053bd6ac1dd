import {setReminderSwitches} from '../../src/services/reminder/reminderActions';
import {updatePosition} from '../../src/services/schedule/positionActions';
import {
  chooseFile,
  exportFile,
  openBackup,
  runOperation,
  VERSION_2_BACKUP,
} from '../backupFlows';
import type {LaunchedApp} from '../launchApp';
import {OTHER_SUBJECT, signOut} from '../sync/support/accountFlows';
import {SUBJECT, type SyncClient} from '../sync/support/syncClient';
import {deleteAllData, openSyncScreen, signIn} from '../sync/support/syncFlows';
import {
  expectSameOutcomeAfterKills,
  FLOW_TIMEOUT_MS,
  type Flow,
  type SyncFixture,
} from './interruptions';

const DEVICE_GOAL_TITLE = 'This device’s goal: 70';

async function countAndSignIn(client: SyncClient) {
  await client.tap(7);
  await client.signIn();
}

function hasButton(app: LaunchedApp, name: string) {
  return app.queryByRole('button', {name}) !== null;
}

/** Signs in unless the device is signed in, then presses `choiceTitles`. */
function createSignInFlow(subject: string, choiceTitles: string[]): Flow {
  const run: Flow['run'] = async (app, fixture) => {
    await openSyncScreen(app);
    if (hasButton(app, 'Sign in with Apple')) {
      await signIn(app, fixture, subject);
      for (const title of choiceTitles) {
        await app.press(title);
      }
    }
  };
  const prepare: Flow['prepare'] = async (client, {addClient}) => {
    const other = await addClient();
    await other.tap(30);
    await other.signIn(subject);
    other.stop();
    await client.tap(7);
    if (subject !== SUBJECT) {
      await client.signIn();
      await client.signOut();
    }
  };
  return {prepare, run, resume: run};
}

async function signInAndKeepGoal(app: LaunchedApp, fixture: SyncFixture) {
  await openSyncScreen(app);
  if (hasButton(app, 'Sign in with Apple')) {
    await signIn(app, fixture);
  }
  if (hasButton(app, DEVICE_GOAL_TITLE)) {
    await app.press(DEVICE_GOAL_TITLE);
  }
}

async function signOutIfOffered(app: LaunchedApp) {
  await openSyncScreen(app);
  if (hasButton(app, 'Sign out')) {
    await signOut(app);
  }
}

/** Without changes, the preview has no "Import". */
async function importBackup(app: LaunchedApp) {
  await openBackup(app);
  await chooseFile(app, VERSION_2_BACKUP);
  if (hasButton(app, 'Import')) {
    await runOperation(app, 'Import');
  }
}

const FLOWS: Record<string, Flow> = {
  'a first sign-in': createSignInFlow(SUBJECT, []),
  'the choice between two goals': {
    prepare: async (client, {addSignedInClient, skipTime}) => {
      const other = await addSignedInClient();
      await other.setGoal(300);
      await other.sync();
      other.stop();
      skipTime();
      await client.setGoal(70);
    },
    run: signInAndKeepGoal,
    resume: signInAndKeepGoal,
  },
  'a merge into another account': createSignInFlow(OTHER_SUBJECT, [
    'Merge it into this account',
  ]),
  'an erasure for another account': createSignInFlow(OTHER_SUBJECT, [
    'Erase it from this device',
    'Erase and sign in',
  ]),
  'a sign-out': {
    prepare: countAndSignIn,
    run: signOutIfOffered,
    resume: signOutIfOffered,
  },
  '"Delete account"': {
    prepare: countAndSignIn,
    run: async app => {
      await openSyncScreen(app);
      await app.press('Delete account');
      await app.press('Delete my account');
    },
    resume: signOutIfOffered,
  },
  '"Delete all my data"': {
    prepare: async client => {
      const position = {latitude: 41, longitude: 29};
      client.device.geolocation.result = {status: 'located', position};
      await updatePosition(client);
      await setReminderSwitches(client, {remindersOn: true});
      await countAndSignIn(client);
    },
    run: deleteAllData,
  },
  'an export': {
    prepare: countAndSignIn,
    run: async app => {
      await openBackup(app);
      await exportFile(app);
    },
  },
  'an import': {
    prepare: countAndSignIn,
    run: importBackup,
    resume: importBackup,
  },
};

it.each(Object.entries(FLOWS))(
  'loses and doubles nothing after a kill during %s',
  (_name, flow) => expectSameOutcomeAfterKills(flow),
  FLOW_TIMEOUT_MS,
);
