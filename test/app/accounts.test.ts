import {EDIT_PUSH_DELAY_MS} from '../../src/services/sync/syncScheduler';
import {launchApp} from '../launchApp';
import {
  expectStatus,
  launchWithTaps,
  OTHER_SUBJECT,
  returnHome,
  signOut,
} from '../sync/support/accountFlows';
import {createSyncFixture} from '../sync/support/syncClient';
import {deleteAllData, openSyncScreen, signIn} from '../sync/support/syncFlows';
import {countOnGeneralCounter} from '../userFlows';

it('asks before it uploads the history of a deleted account to another user', async () => {
  const {app, fixture, getServerTotal} = await launchWithTaps();
  await app.press('Delete account');
  await app.press('Delete my account');
  await signIn(app, fixture, OTHER_SUBJECT);
  expect(getServerTotal(OTHER_SUBJECT)).toBe(0);

  await app.press('Merge it into this account');

  expect(getServerTotal(OTHER_SUBJECT)).toBe(7);
});

describe('an account that another device deleted', () => {
  async function launchWithDeletedAccount() {
    const launched = await launchWithTaps();
    const other = await launched.addSignedInClient();
    await other.deleteAccount();
    return {...launched, other};
  }

  it('says that this device may hold the only copy', async () => {
    const {app} = await launchWithDeletedAccount();

    await app.press('Sync now');

    expectStatus(app, 'This account was deleted');
    expect(app.getByText(/may hold the only copy/)).toBeOnTheScreen();
  });

  it('shows on Home until the user signs out', async () => {
    const {app} = await launchWithDeletedAccount();
    await app.press('Sync now');
    await returnHome(app);
    await app.press(/This account was deleted/);

    await signOut(app);
    await app.press('Back');

    expect(app.queryByTestId('sync-prompt')).toBeNull();
    expect(app.getByTestId('home-total')).toHaveTextContent('7');
  });

  it('promises no server copy before an erasure', async () => {
    const {app, fixture} = await launchWithDeletedAccount();
    await signOut(app);
    await signIn(app, fixture);
    expectStatus(app, 'The earlier account was deleted');

    await app.press('Erase it from this device');

    expect(app.getByText(/has no copy on the server/)).toBeOnTheScreen();
  });

  it('lets "Delete account" name the recreated account, then delete it', async () => {
    const {app, fixture, other, getServerTotal} =
      await launchWithDeletedAccount();
    await other.signIn();
    await app.press('Delete account');
    await app.press('Delete my account');
    expect(app.getByText(/a new account still holds/)).toBeOnTheScreen();

    await signIn(app, fixture);
    await app.press('Merge it into this account');
    await app.press('Delete account');
    await app.press('Delete my account');

    expect(getServerTotal()).toBe(0);
  });
});

describe("an earlier user's pending deletion", () => {
  /** Ends on the sync screen, signed in as the second user. */
  async function launchWithSecondUser() {
    const launched = await launchWithTaps();
    const {app, fixture} = launched;
    await signOut(app);
    await app.press('Back');
    await deleteAllData(app);
    await openSyncScreen(app);
    await signIn(app, fixture, OTHER_SUBJECT);
    return launched;
  }

  async function returnAsFirstUser() {
    const launched = await launchWithSecondUser();
    await signOut(launched.app);
    await signIn(launched.app, launched.fixture);
    return launched;
  }

  it('does not show to another user', async () => {
    const {app} = await launchWithSecondUser();
    expectStatus(app, 'Up to date');

    await app.press('Back');

    expect(app.queryByText(/has not been deleted yet/)).toBeNull();
  });

  it('is named before it runs', async () => {
    const {app, getServerTotal} = await returnAsFirstUser();
    expectStatus(app, 'A deletion is waiting');
    expect(getServerTotal()).toBe(7);

    await app.press('Delete the data and sign in');

    expect(getServerTotal()).toBe(0);
  });

  it('does not run when the sign-in is cancelled', async () => {
    const {app, getServerTotal} = await returnAsFirstUser();

    await app.press('Cancel');

    expectStatus(app, 'Signed out');
    expect(getServerTotal()).toBe(7);
  });

  it("is named before the question about the other user's history", async () => {
    const {app, fixture} = await launchWithSecondUser();
    await returnHome(app);
    await countOnGeneralCounter(app, 2);
    await openSyncScreen(app);
    await signOut(app);
    await signIn(app, fixture);

    await app.press('Delete the data and sign in');

    expectStatus(app, 'This is a different account');
  });
});

describe('100 on a new device, then a sign-in to an account with goal 33', () => {
  const QUESTION = 'Which daily goal do you want?';

  async function launchWithTwoGoals() {
    const fixture = createSyncFixture();
    const other = await fixture.addSignedInClient();
    await other.setGoal(33);
    await other.sync();
    fixture.skipTime();
    const app = await launchApp(fixture.createServerDevice());
    await app.press(/^100/);
    await openSyncScreen(app);
    await signIn(app, fixture);
    const loadOtherGoal = async () => {
      await other.sync();
      return other.settingsStore.getState().dailyGoal;
    };
    return {app, loadOtherGoal};
  }

  it("asks the user, and keeps the account's goal meanwhile", async () => {
    const {app, loadOtherGoal} = await launchWithTwoGoals();

    expect(app.getByText(QUESTION)).toBeOnTheScreen();
    expect(await loadOtherGoal()).toBe(33);
  });

  it('asks from Home after a relaunch', async () => {
    const app = await (await launchWithTwoGoals()).app.relaunch();

    await app.pressTestId('sync-prompt');

    expect(app.getByTestId('goal-question')).toHaveTextContent(QUESTION);
  });

  it.each([
    ['This device’s goal: 100', 100],
    ['The account’s goal: 33', 33],
  ])('applies "%s" everywhere, and stops asking', async (name, goal) => {
    const {app, loadOtherGoal} = await launchWithTwoGoals();

    await app.press(name);
    expect(app.queryByText(QUESTION)).toBeNull();
    await app.advanceTime(EDIT_PUSH_DELAY_MS);

    expect(await loadOtherGoal()).toBe(goal);
  });
});
