import {REQUEST_TIMEOUT_MS} from '../../src/services/api/sendRequest';
import {
  FIRST_RETRY_DELAY_MS,
  getRetryDelay,
  EDIT_PUSH_DELAY_MS,
  MAX_TAP_PUSH_DELAY_MS,
  PULL_INTERVAL_MS,
  TAP_PUSH_DELAY_MS,
} from '../../src/services/sync/syncScheduler';
import {HOUR_MS, MINUTE_MS} from '../../src/utils/dates';
import {flushPromises} from '../flushPromises';
import {createSyncFixture} from './support/syncClient';

const PULL = 'GET /sync/pull';
const REFRESH = 'POST /auth/refresh';

async function startSignedIn() {
  const fixture = createSyncFixture();
  const client = await fixture.addSignedInClient();
  fixture.server.takeRoutes();
  return {...fixture, client};
}

describe('triggers', () => {
  it('sends nothing before the user signs in', async () => {
    const {addClient, clock, server} = createSyncFixture();
    const client = await addClient();

    await client.tap(3);
    await client.sync();
    await clock.advance(MINUTE_MS);

    expect([client.getStatus(), server.requests]).toEqual(['off', []]);
  });

  it('sends nothing while off, and catches up when turned on', async () => {
    const {client, clock, server, getServerTotal} = await startSignedIn();
    await client.setSyncOn(false);
    await client.tap(3);
    await clock.advance(MINUTE_MS);
    expect(server.requests).toEqual([]);

    await client.setSyncOn(true);

    expect(getServerTotal()).toBe(3);
  });

  it('waits until counting pauses', async () => {
    const {client, clock, getServerTotal} = await startSignedIn();
    for (let index = 0; index < 5; index++) {
      await client.tap(1);
      await clock.advance(TAP_PUSH_DELAY_MS - 1);
    }
    expect([client.getStatus(), getServerTotal()]).toEqual([
      'changesWaiting',
      0,
    ]);

    await clock.advance(1);

    expect([client.getStatus(), getServerTotal()]).toEqual(['upToDate', 5]);
  });

  it('pushes five minutes after the first tap of continuous counting', async () => {
    const {client, getServerTotal} = await startSignedIn();

    await client.tapCounter(MAX_TAP_PUSH_DELAY_MS / 10_000, 10_000);

    expect(getServerTotal()).toBe(30);
  });

  it('pushes an edit after three seconds', async () => {
    const {client, clock, server} = await startSignedIn();
    await client.setFavourite('subhanallah', true);

    await clock.advance(EDIT_PUSH_DELAY_MS);

    expect(server.takeRoutes()).toEqual(['POST /sync/push', PULL]);
  });

  it('keeps one tally across pulls', async () => {
    const {client} = await startSignedIn();

    await client.tapCounter(10, PULL_INTERVAL_MS);

    expect(await client.listRecords()).toMatchObject([
      {type: 'counterSession'},
      {type: 'tally', data: {count: 10}},
    ]);
  });

  it('pulls every 20 seconds in the foreground', async () => {
    const {clock, server} = await startSignedIn();

    await clock.advance(MINUTE_MS);

    expect(server.takeRoutes()).toEqual([PULL, PULL, PULL]);
  });

  it('does not pull in the background', async () => {
    const {client, clock, server} = await startSignedIn();
    await client.setLifecycleState('background');

    await clock.advance(MINUTE_MS);

    expect(server.takeRoutes()).toEqual([]);
  });

  it('syncs on returning to the foreground', async () => {
    const {client, server} = await startSignedIn();

    client.device.appLifecycle.setState('foreground');
    await flushPromises();

    expect(server.takeRoutes()).toEqual([PULL]);
  });

  it('sends waiting taps on leaving the app', async () => {
    const {client, getServerTotal} = await startSignedIn();
    await client.tap(3);

    client.device.appLifecycle.setState('background');
    await flushPromises();

    expect(getServerTotal()).toBe(3);
  });

  it('holds changes while offline, and sends them on reconnecting', async () => {
    const {client, server, getServerTotal} = await startSignedIn();
    await client.setOnline(false);
    await client.tap(3);
    await client.sync();
    expect([client.getStatus(), server.requests]).toEqual([
      'offlineWithChanges',
      [],
    ]);

    await client.setOnline(true);

    expect([client.getStatus(), getServerTotal()]).toEqual(['upToDate', 3]);
  });

  it('runs one sync at a time, and one more for all requests made meanwhile', async () => {
    const {client, server, clock} = await startSignedIn();
    server.delayMs = 100;
    for (let index = 0; index < 4; index++) {
      client.sync();
      await flushPromises();
    }
    expect(server.takeRoutes()).toEqual([PULL]);

    await clock.advance(PULL_INTERVAL_MS);

    expect(server.takeRoutes()).toEqual([PULL]);
  });
});

describe('failures', () => {
  it('halves the batch after a push times out', async () => {
    const {client, server, clock} = await startSignedIn();
    for (const dhikrId of ['a', 'b', 'c', 'd']) {
      await client.setFavourite(dhikrId, true);
    }
    server.delayMs = MINUTE_MS;
    await clock.advance(EDIT_PUSH_DELAY_MS + REQUEST_TIMEOUT_MS);
    server.delayMs = 0;

    await clock.advance(FIRST_RETRY_DELAY_MS);

    expect(
      server.requests.flatMap(({input}) => input.records?.length ?? []),
    ).toEqual([4, 2, 2]);
  });

  it('gives up on a request after 15 seconds', async () => {
    const {client, server, clock} = await startSignedIn();
    server.delayMs = MINUTE_MS;
    client.sync();
    await flushPromises();

    await clock.advance(REQUEST_TIMEOUT_MS - 1);
    expect(client.getStatus()).toBe('syncing');
    await clock.advance(1);
    expect(client.getStatus()).toBe('retrying');
  });

  it.each([
    ['a 503', {status: 503}],
    ['a 400', {status: 400}],
    ["a captive portal's page", {status: 200, body: '<html></html>'}],
  ])(
    'retries after %s and marks no record as failed',
    async (_name, response) => {
      const {client, server, clock, getServerTotal} = await startSignedIn();
      await client.tap(3);
      server.forcedResponse = response;
      await client.sync();
      expect(client.getStatus()).toBe('retrying');

      server.forcedResponse = null;
      await clock.advance(FIRST_RETRY_DELAY_MS);

      expect([client.getStatus(), getServerTotal()]).toEqual(['upToDate', 3]);
    },
  );

  it('does not read "up to date" at launch before the server answers', async () => {
    const {client, server} = await startSignedIn();
    server.delayMs = 100;

    const relaunched = await client.relaunch();

    expect(relaunched.getStatus()).toBe('syncing');
  });

  it('doubles the retry delay up to one hour', () => {
    const delays = [1, 2, 3, 11, 5000].map(count => getRetryDelay(count, 0));

    expect(delays).toEqual([5000, 10_000, 20_000, HOUR_MS, HOUR_MS]);
  });

  it('shortens the retry delay by up to a quarter', () => {
    expect(getRetryDelay(11, 1)).toBe(45 * MINUTE_MS);
  });

  it('backs off although counting continues', async () => {
    const {client, server, clock} = await startSignedIn();
    server.isUnreachable = true;
    await client.sync();

    // Four retries take 56 to 75 seconds, and the fifth at least 60 more.
    for (let index = 0; index < 20; index++) {
      await client.tap(1);
      await clock.advance(5000);
    }

    expect(server.requests).toHaveLength(5);
  });

  it('sends nothing until Retry-After has passed', async () => {
    const {client, server, clock} = await startSignedIn();
    server.forcedResponse = {status: 429, headers: {'retry-after': '60'}};
    await client.sync();
    server.forcedResponse = null;
    server.takeRoutes();

    await client.sync();
    await clock.advance(MINUTE_MS - 1);
    expect(server.requests).toEqual([]);
    await clock.advance(1);
    expect(client.getStatus()).toBe('upToDate');
  });
});

describe('tokens', () => {
  it('refreshes an expired access token', async () => {
    const {client, server} = await startSignedIn();
    server.expireAccessTokens();

    await client.sync();

    expect(server.takeRoutes()).toEqual([PULL, REFRESH, PULL]);
    expect(client.getStatus()).toBe('upToDate');
  });

  it('needs a sign-in after one refused refresh, and stops trying', async () => {
    const {client, server, clock} = await startSignedIn();
    server.isRefusingTokens = true;

    await client.sync();
    await client.tap(1);
    await clock.advance(MINUTE_MS);

    expect(server.takeRoutes()).toEqual([PULL, REFRESH]);
    expect(client.getStatus()).toBe('signInNeeded');
  });

  it('stays signed in when the response to a refresh is lost', async () => {
    const {client, server} = await startSignedIn();
    server.expireAccessTokens();
    server.isResponseDropped = route => route === REFRESH;
    await client.sync();
    expect(client.getStatus()).toBe('retrying');

    server.isResponseDropped = () => false;
    await client.sync();

    expect(client.getStatus()).toBe('upToDate');
  });
});
