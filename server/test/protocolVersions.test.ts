import {describe, expect, test} from 'vitest';
import {createClient, getErrorSummary} from './support/client.js';
import {buildTallies} from './support/records.js';
import {setUpTestServer} from './support/testServer.js';

const server = setUpTestServer();

describe.each([
  ['push', client => client.pushRecords(buildTallies(1))],
  ['pull', client => client.pullPage()],
  ['data deletion', client => client.deleteData({requestedAt: server.time})],
])('a %s', (_, sendRequest) => {
  test.each(['3', '0', '2.0', 'two', ''])(
    'of version "%s" gets 400',
    async version => {
      const client = await server.signIn();

      const response = await sendRequest(client).set(
        'Dhakir-Protocol-Version',
        version,
      );

      expect(getErrorSummary(response)).toEqual([400, 'invalid_request']);
    },
  );

  test('of version 1 gets 426 and changes nothing once version 2 has pushed', async () => {
    const client = await server.signIn();
    const records = buildTallies(2);
    await client.pushRecords(records);

    const response = await sendRequest(client.asVersion1());

    expect(getErrorSummary(response)).toEqual([426, 'upgrade_required']);
    expect(await client.pullAllRecords()).toEqual(records);
    await client.asVersion1().pullPage().expect(426);
  });
});

test('version 1 keeps working while version 2 has only pulled or been refused', async () => {
  const client = await server.signIn();
  const staleClient = createClient(server.url, {
    ...client.session,
    dataEpoch: 'other',
  });

  await client.pullPage().expect(200);
  await staleClient.pushRecords([]).expect(409);

  expect((await client.asVersion1().pushRecords([])).status).toBe(200);
});

test('version 1 can delete an account that version 2 has pushed to', async () => {
  const client = await server.signIn();
  await client.pushRecords(buildTallies(1));

  expect((await client.asVersion1().deleteAccount()).status).toBe(204);
});
