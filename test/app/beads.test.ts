import {saveCount} from '../historyFlows';
import {launchApp, type LaunchedApp} from '../launchApp';

async function openBeadsForm(app: LaunchedApp) {
  await app.press('More options');
  await app.press(/^Add from beads/);
}

/** Opens a counter that has 3 taps and 500 beads. */
async function launchCounterWithBeads() {
  const app = await launchApp();
  await app.openLink('dhakir://counter/astaghfirullah');
  await app.tap(3);
  await openBeadsForm(app);
  await saveCount(app, '500');
  return app;
}

async function removeCount(app: LaunchedApp, countText: string) {
  await openBeadsForm(app);
  await app.press('Correct a mistake', 'radio');
  await app.typeText('How many', countText);
  await app.press('Take off');
}

describe('"Add from beads"', () => {
  it('moves the open counter', async () => {
    const app = await launchCounterWithBeads();

    expect(app.getByTestId('count-value')).toHaveTextContent('503');
  });

  it("is stored in today's total", async () => {
    const app = await (await launchCounterWithBeads()).relaunch();

    expect(app.getByTestId('home-total')).toHaveTextContent('503');
  });

  it('is corrected after a relaunch and further taps', async () => {
    const app = await (await launchCounterWithBeads()).relaunch();
    await app.openLink('dhakir://counter/astaghfirullah');
    await app.tap(2);

    await removeCount(app, '450');

    expect(app.getByTestId('count-value')).toHaveTextContent('55');
  });

  it("limits a correction to today's count", async () => {
    const app = await launchCounterWithBeads();

    await removeCount(app, '504');

    expect(
      app.getByText('The number must be from 1 to 503.'),
    ).toBeOnTheScreen();
  });
});
