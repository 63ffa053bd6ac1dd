import {expect, test} from 'vitest';
import {createClient, getErrorSummary} from './support/client.js';
import {buildSetting, buildTallies} from './support/records.js';
import {setUpTestServer} from './support/testServer.js';

const server = setUpTestServer();

test("a pull never returns another user's records", async () => {
  const owner = await server.signIn();
  const other = await server.signIn();

  await owner.pushRecords(buildTallies(3));

  expect(await other.pullAllRecords()).toEqual([]);
});

test("a push with the same id does not change another user's record", async () => {
  const owner = await server.signIn();
  const other = await server.signIn();
  const record = buildSetting('dailyGoal', 100, 1);
  await owner.pushRecords([record]);

  await other.pushRecords([buildSetting('dailyGoal', 200, 2)]);

  expect(await owner.pullAllRecords()).toEqual([record]);
});

test("a conflict never returns another user's copy", async () => {
  const owner = await server.signIn();
  const other = await server.signIn();
  const otherRecord = buildSetting('dailyGoal', 200, 2);
  await owner.pushRecords([buildSetting('dailyGoal', 100, 9)]);
  await other.pushRecords([otherRecord]);

  const response = await other.pushRecords([otherRecord]);

  expect(response.body.conflictRecords).toEqual([otherRecord]);
});

test("another user's dataEpoch grants no access", async () => {
  const owner = await server.signIn();
  const other = await server.signIn();
  const client = createClient(server.url, {
    ...other.session,
    dataEpoch: owner.session.dataEpoch,
  });

  expect(getErrorSummary(await client.pullPage())).toEqual([
    409,
    'epoch_mismatch',
  ]);
});

test.each([
  ['data', client => client.deleteData().expect(200)],
  ['account', client => client.deleteAccount().expect(204)],
])("deleting one user's %s keeps another's records", async (_, runDeletion) => {
  const owner = await server.signIn();
  const records = buildTallies(2);
  await owner.pushRecords(records);

  await runDeletion(await server.signIn());

  expect(await owner.pullAllRecords()).toEqual(records);
});
