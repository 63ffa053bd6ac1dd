import {createSyncFixture} from './syncClient';

/** Two devices that both hold the 7 taps of the first. */
export async function createSyncedPair() {
  const fixture = createSyncFixture();
  const first = await fixture.addSignedInClient();
  await first.tap(7);
  await first.sync();
  const second = await fixture.addSignedInClient();
  fixture.skipTime();
  fixture.server.takeRoutes();
  return {...fixture, first, second};
}
