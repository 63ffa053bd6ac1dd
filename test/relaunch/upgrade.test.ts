import {createDevices} from '../month/devices';
import {openSyncScreen, signIn} from '../sync/support/syncFlows';
import {setUpTemporaryDirectory} from '../temporaryDirectory';
import {readOutcome} from './interruptions';
import {launchKillableApp} from './killableApp';

const getTemporaryPath = setUpTemporaryDirectory();

async function upgradeWithKill(writeLimit: number) {
  const {fixture, phone} = createDevices(
    getTemporaryPath(`${writeLimit}.sqlite`),
  );
  const {app, appProcess} = await launchKillableApp(phone, writeLimit);
  const {writeCount} = appProcess;

  const relaunchedApp = await app.relaunch();
  await openSyncScreen(relaunchedApp);
  await signIn(relaunchedApp, fixture);
  const outcome = await readOutcome(relaunchedApp, fixture);
  relaunchedApp.unmount();
  return {outcome, writeCount};
}

it('loses and doubles nothing after a kill during the first release’s upgrade', async () => {
  const {outcome: expected, writeCount} = await upgradeWithKill(Infinity);
  expect(writeCount).toBeGreaterThan(0);

  for (let writeLimit = 1; writeLimit <= writeCount; writeLimit++) {
    const {outcome} = await upgradeWithKill(writeLimit);
    expect({writeLimit, ...outcome}).toEqual({writeLimit, ...expected});
  }
});
