import {launchApp} from '../launchApp';
import {createSyncFixture} from '../sync/support/syncClient';
import {
  deleteAllData,
  launchSignedIn,
  setOnline,
} from '../sync/support/syncFlows';
import {countOnGeneralCounter} from '../userFlows';

/**
 * Launches two apps on one account with 10 taps, and opens `testId` from Home
 * in each. Testing Library delivers presses only to the app rendered last.
 */
async function launchPair(testId: string) {
  const fixture = createSyncFixture();
  const apps = [];
  for (const tapCount of [10, 0]) {
    const app = await launchSignedIn(fixture);
    await app.press('Back');
    await countOnGeneralCounter(app, tapCount);
    await app.pressTestId(testId);
    apps.push(app);
  }
  return apps;
}

const MAX_AGREEMENT_DELAY_MS = 30_000;
const EMPTY_HISTORY_TITLE = 'No remembrance recorded yet';

describe('10. Sync merge', () => {
  it('shows 18 on both devices after 5 and 3 offline taps on 10', async () => {
    const [first, second] = await launchPair('shortcut-general-counter');
    for (const app of [first, second]) {
      await setOnline(app, false);
      expect(app.getByTestId('count-value')).toHaveTextContent('10');
    }
    await first.tap(5);
    await second.tap(3);

    await setOnline(first, true);
    await first.advanceTime(2000);
    await setOnline(second, true);
    await first.advanceTime(MAX_AGREEMENT_DELAY_MS);

    expect(first.getByTestId('count-value')).toHaveTextContent('18');
    expect(second.getByTestId('count-value')).toHaveTextContent('18');
  });
});

describe('12. Delete all data', () => {
  it('empties the history here and, after a sync, on the other device', async () => {
    const [other, app] = await launchPair('tab-history');
    expect(other.queryByText(EMPTY_HISTORY_TITLE)).toBeNull();

    await deleteAllData(app);
    await other.advanceTime(MAX_AGREEMENT_DELAY_MS);

    await app.pressTestId('tab-history');
    expect(app.getByText(EMPTY_HISTORY_TITLE)).toBeOnTheScreen();
    expect(other.queryByText(EMPTY_HISTORY_TITLE)).not.toBeNull();
  });

  it('empties the history without an account', async () => {
    const app = await launchApp();
    await countOnGeneralCounter(app, 10);

    await deleteAllData(app);

    await app.pressTestId('tab-history');
    expect(app.getByText(EMPTY_HISTORY_TITLE)).toBeOnTheScreen();
  });

  it('keeps the catalogue', async () => {
    const app = await launchApp();
    await countOnGeneralCounter(app, 10);

    await deleteAllData(app);

    await app.pressTestId('tab-collection');
    expect(app.getAllByTestId(/^dhikr-row-/).length).toBeGreaterThan(0);
  });
});
