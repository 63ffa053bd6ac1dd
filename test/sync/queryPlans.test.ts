import type {SqlStatement} from '../../src/platform/database';
import {RECORD_TABLES} from '../../src/services/db/recordTables';
import {PULL_INTERVAL_MS} from '../../src/services/sync/syncScheduler';
import {createSyncFixture, type SyncClient} from './support/syncClient';

/** A scan of a partial index names it, and reads only the rows that it holds. */
const FULL_SCAN_PATTERN = new RegExp(
  `^SCAN (${RECORD_TABLES.map(({name}) => name).join(
    '|',
  )})\\b(?! USING .*INDEX pending_)`,
);

function listPlanSteps({device}: SyncClient, {sql, params = []}: SqlStatement) {
  return device.database.connection
    .prepare<unknown[], {detail: string}>(`EXPLAIN QUERY PLAN ${sql}`)
    .all(params)
    .map(step => step.detail);
}

it('syncs a few changes without scanning a record table', async () => {
  const client = await createSyncFixture().addSignedInClient();
  await client.tap(3);
  await client.setFavourite('subhanallah', false);
  const querySpy = jest.spyOn(client.device.database, 'query');
  const batchSpy = jest.spyOn(client.device.database, 'executeBatch');

  await client.sync();

  const planSteps = [
    ...querySpy.mock.calls.map(([sql, params]) => ({sql, params})),
    ...batchSpy.mock.calls.flatMap(([statements]) => statements),
  ].flatMap(statement => listPlanSteps(client, statement));
  expect(planSteps).toContainEqual(expect.stringMatching(/^SEARCH tallies/));
  expect(planSteps.filter(step => FULL_SCAN_PATTERN.test(step))).toEqual([]);
});

it('stores an empty periodic pull with one write, and reads no record', async () => {
  const {addSignedInClient, clock, server} = createSyncFixture();
  const {database, keyValueStorage} = (await addSignedInClient()).device;
  const querySpy = jest.spyOn(database, 'query');
  const batchSpy = jest.spyOn(database, 'executeBatch');
  const storageSpy = jest.spyOn(keyValueStorage, 'setItem');
  server.takeRoutes();

  await clock.advance(PULL_INTERVAL_MS);

  expect(server.takeRoutes()).toEqual(['GET /sync/pull']);
  expect(batchSpy).toHaveBeenCalledTimes(1);
  expect(storageSpy).not.toHaveBeenCalled();
  expect(querySpy.mock.calls.join()).not.toContain('setting/');
});
