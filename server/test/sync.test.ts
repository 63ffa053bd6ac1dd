import {gzipSync} from 'node:zlib';
import {describe, expect, test} from 'vitest';
import {pushResponseSchema} from '../src/sync/schemas.js';
import {
  buildDayGoal,
  buildFavourite,
  buildRun,
  buildSession,
  buildSetting,
  buildTallies,
  buildTally,
} from './support/records.js';
import {setUpTestServer} from './support/testServer.js';
import {sendConcurrently} from './support/userLock.js';

const server = setUpTestServer();

describe('push', () => {
  test('a record of every type reaches another device unchanged', async () => {
    const records = [
      buildSession({dhikrId: 'subhanallah', target: 33}),
      buildRun({status: 'completed', completedAt: 9}),
      buildTally(),
      buildDayGoal('2024-02-29', 100_000),
      buildFavourite('subhanallah'),
      buildSetting('dailyGoal', 1),
      buildSetting('reminderTimes', ['00:00', '23:59']),
      buildSetting('language', 'ar'),
    ];
    const phone = await server.signIn('two-devices');
    const tablet = await server.signIn('two-devices');

    const response = await phone.pushRecords(records);

    expect(response.body).toMatchObject({
      conflictRecords: [],
      rejectedRecords: [],
    });
    expect(await tablet.pullAllRecords()).toEqual(records);
  });

  test('a later updatedAt replaces the stored copy', async () => {
    const client = await server.signIn();
    const later = buildSetting('dailyGoal', 200, 11);
    await client.pushRecords([buildSetting('dailyGoal', 100, 10)]);

    await client.pushRecords([later]);

    expect(await client.pullAllRecords()).toEqual([later]);
  });

  test.each([
    ['an earlier', 9],
    ['an equal', 10],
  ])(
    '%s updatedAt loses and receives the stored copy',
    async (_, updatedAt) => {
      const client = await server.signIn();
      const stored = buildSetting('dailyGoal', 100, 10);
      await client.pushRecords([stored]);

      const response = await client.pushRecords([
        buildSetting('dailyGoal', 200, updatedAt),
        buildTally(),
      ]);

      expect(pushResponseSchema.parse(response.body).conflictRecords).toEqual([
        stored,
      ]);
      expect(await client.pullAllRecords()).toContainEqual(stored);
    },
  );

  test('a push that waits for a concurrent winner receives its copy', async () => {
    const client = await server.signIn();
    const winner = buildSetting('dailyGoal', 200, 20);

    const [, second] = await sendConcurrently(server, client, [
      device => device.pushRecords([winner]),
      device => device.pushRecords([buildSetting('dailyGoal', 100, 10)]),
    ]);

    expect(second.body.conflictRecords).toEqual([winner]);
  });

  test('a repeated push gives other devices nothing new to pull', async () => {
    const client = await server.signIn();
    const records = buildTallies(3);
    await client.pushRecords(records);
    const {cursor} = (await client.pullPage()).body;

    await client.pushRecords(records).expect(200);

    expect((await client.pullPage(cursor)).body).toEqual({
      records: [],
      cursor,
      hasMore: false,
      serverTime: server.time,
    });
  });

  test('the latest copy of a record repeated in one batch is stored', async () => {
    const client = await server.signIn();
    const latest = buildSetting('dailyGoal', 300, 3);

    await client
      .pushRecords([
        buildSetting('dailyGoal', 100, 1),
        latest,
        latest,
        buildSetting('dailyGoal', 200, 2),
      ])
      .expect(200);

    expect(await client.pullAllRecords()).toEqual([latest]);
  });

  test('records of different types can share an id', async () => {
    const client = await server.signIn();
    const records = [
      buildFavourite('language'),
      buildSetting('language', 'tr'),
    ];

    await client.pushRecords(records);

    expect(await client.pullAllRecords()).toEqual(records);
  });

  test('the tallies of two devices for one session are both kept', async () => {
    const client = await server.signIn();
    const parentId = buildSession().id;
    const first = buildTally({parentId, deviceId: 'phone', count: 15});
    const second = buildTally({parentId, deviceId: 'tablet', count: 3});

    await client.pushRecords([first]);
    await client.pushRecords([second]);

    expect(await client.pullAllRecords()).toEqual([first, second]);
  });

  test('a tombstone outlasts an earlier live copy', async () => {
    const client = await server.signIn();
    const favourite = buildFavourite('subhanallah');
    const tombstone = {...favourite, updatedAt: 2, deleted: true};
    await client.pushRecords([tombstone]);

    await client.pushRecords([favourite]);

    expect(await client.pullAllRecords()).toEqual([tombstone]);
  });

  test.each([0, Date.UTC(9000, 0, 1)])(
    'updatedAt %d is stored whatever the server time',
    async updatedAt => {
      const client = await server.signIn();
      const tally = buildTally({updatedAt});

      await client.pushRecords([tally]);

      expect(await client.pullAllRecords()).toEqual([tally]);
    },
  );

  test('an empty batch succeeds', async () => {
    const client = await server.signIn();

    const response = await client.pushRecords([]);

    expect(response.body).toMatchObject({
      conflictRecords: [],
      rejectedRecords: [],
    });
  });

  test('a gzip body is accepted', async () => {
    const client = await server.signIn();
    const records = buildTallies(3);
    const body = JSON.stringify({dataEpoch: client.session.dataEpoch, records});

    await client.pushBytes(gzipSync(body), {'Content-Encoding': 'gzip'});

    expect(await client.pullAllRecords()).toEqual(records);
  });
});

describe('pull', () => {
  test('a new account has an empty page', async () => {
    const client = await server.signIn();

    expect((await client.pullPage()).body).toEqual({
      records: [],
      cursor: 0,
      hasMore: false,
      serverTime: server.time,
    });
  });

  test('only records changed after the cursor are returned', async () => {
    const client = await server.signIn();
    const [changed, unchanged] = buildTallies(2);
    await client.pushRecords([changed, unchanged]);
    const {cursor} = (await client.pullPage()).body;
    const update = {...changed, updatedAt: 2};

    await client.pushRecords([update]);

    expect((await client.pullPage(cursor)).body.records).toEqual([update]);
  });

  test('a page holds at most 1,000 records', async () => {
    const client = await server.signIn();
    await client.pushRecords(buildTallies(1));
    await client.pushRecords(buildTallies(1000));

    const {body} = await client.pullPage();

    expect([body.records.length, body.hasMore]).toEqual([1000, true]);
  });

  test('a full last page reports no more records', async () => {
    const client = await server.signIn();
    await client.pushRecords(buildTallies(1000));

    const {body} = await client.pullPage();

    expect([body.records.length, body.hasMore]).toEqual([1000, false]);
  });

  test('a large page is compressed', async () => {
    const client = await server.signIn();
    await client.pushRecords(buildTallies(100));

    const response = await client.pullPage().set('Accept-Encoding', 'gzip');

    expect(response.headers['content-encoding']).toBe('gzip');
  });

  test('a first sync of 36,000 records stays under the default rate limit', async () => {
    const client = await server.signIn();
    const batches = Array.from({length: 36}, () => buildTallies(1000));

    for (const batch of batches) {
      await client.pushRecords(batch).expect(200);
    }

    expect(await client.pullAllRecords()).toEqual(batches.flat());
  });
});
