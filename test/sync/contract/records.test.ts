import {
  createTombstone,
  RECORD_TYPES,
  type SyncedRecord,
} from '../../../src/model/sync/records';
import {
  createFavourite,
  createFavourites,
  createRecordsOfEveryType,
  createSession,
  createTally,
} from '../support/createRecords';
import {describeEachServer} from '../support/describeEachServer';

describeEachServer(signIn => {
  it("keeps each device's tally, and a label unchanged", async () => {
    const user = await signIn();
    const records = [
      createSession(`'); DROP TABLE records; <b>سبحان</b> 📿`),
      createTally('a', 5),
      createTally('b', 3),
    ];

    await user.push(records);

    expect((await user.pull()).records).toEqual(records);
  });

  it('returns a record of every type unchanged', async () => {
    const user = await signIn();
    const records = createRecordsOfEveryType();

    await user.push(records);

    const {records: pulledRecords} = await user.pull();
    expect(pulledRecords).toEqual(records);
    expect(new Set(pulledRecords.map(({type}) => type))).toEqual(
      new Set(RECORD_TYPES),
    );
  });

  it("keeps the day's start and the Hijri adjustment", async () => {
    const user = await signIn();
    const envelope = {
      type: 'setting',
      updatedAt: 1000,
      deleted: false,
    } as const;
    const records: SyncedRecord[] = [
      {...envelope, id: 'dayStartHour', data: {value: 12}},
      {...envelope, id: 'hijriAdjustment', data: {value: -2}},
    ];

    await user.push(records);

    expect((await user.pull()).records).toEqual(records);
  });

  it('returns only what changed since the cursor', async () => {
    const user = await signIn();
    await user.push([createTally('a', 5), createTally('b', 3)]);
    const {cursor} = await user.pull();

    await user.push([createTally('a', 6, 2000)]);

    expect((await user.pull(cursor)).records).toEqual([
      createTally('a', 6, 2000),
    ]);
  });

  it('answers a push with the cursors before and after it', async () => {
    const user = await signIn();
    await user.push([createFavourite('a')]);
    const {cursor: pulledCursor} = await user.pull();

    const {previousCursor, cursor} = await user.push([
      createFavourite('b'),
      createFavourite('a'),
      createFavourite('invalid id'),
    ]);
    await user.push([createFavourite('c')]);

    expect([previousCursor, cursor]).toEqual([pulledCursor, pulledCursor + 2]);
    expect((await user.pull(cursor)).records).toEqual([createFavourite('c')]);
  });

  it('rejects a session id that the app could not read', async () => {
    const user = await signIn();
    const id = '12345678-1234-0234-0234-123456789012';

    const result = await user.push([
      {...createSession('a'), id} as SyncedRecord,
    ]);

    expect(result.rejectedRecords).toEqual([{type: 'counterSession', id}]);
  });

  it.each([999, 1000])(
    'answers updatedAt %i with its copy from 1000',
    async updatedAt => {
      const user = await signIn();
      await user.push([createFavourite('a')]);

      const result = await user.push([createFavourite('a', updatedAt, 2)]);

      expect(result.conflictRecords).toEqual([createFavourite('a')]);
    },
  );

  it('keeps a tombstone', async () => {
    const user = await signIn();
    const tombstone = createTombstone(createFavourite('a'), 1000);

    await user.push([tombstone]);

    expect((await user.pull()).records).toEqual([tombstone]);
  });

  it('rejects an invalid record and stores the others', async () => {
    const user = await signIn();
    const invalid = createTally('a', -1);

    const result = await user.push([invalid, createFavourite('a')]);

    expect(result.rejectedRecords).toEqual([{type: 'tally', id: invalid.id}]);
    expect((await user.pull()).records).toEqual([createFavourite('a')]);
  });

  it('pages by 1,000 records', async () => {
    const user = await signIn();
    await user.push(createFavourites(1000));
    await user.push([createFavourite('last')]);

    const page = await user.pull();

    expect([page.records.length, page.hasMore]).toEqual([1000, true]);
    expect(await user.pull(page.cursor)).toMatchObject({
      records: [createFavourite('last')],
      hasMore: false,
    });
  });

  it('answers 1,001 records with 413', async () => {
    const user = await signIn();

    await expect(user.push(createFavourites(1001))).rejects.toMatchObject({
      status: 413,
    });
  });

  it("keeps a tally's tombstone against a later version", async () => {
    const user = await signIn();
    const tombstone = createTombstone(createTally('a', 5), 1);
    await user.push([tombstone]);

    const {conflictRecords} = await user.push([createTally('a', 4, 2000)]);

    expect(conflictRecords).toEqual([tombstone]);
  });
});
