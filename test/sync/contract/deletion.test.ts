import {randomUUID} from 'node:crypto';
import {MAX_TIMESTAMP} from '../../../src/model/limits';
import {HOUR_MS} from '../../../src/utils/dates';
import {
  createFavourite,
  createSession,
  createTally,
} from '../support/createRecords';
import {describeEachServer} from '../support/describeEachServer';

describeEachServer(signIn => {
  it('answers the old epoch with 409 after a deletion', async () => {
    const user = await signIn();

    const {deletedBefore} = await user.deleteData(HOUR_MS);

    const mismatch = {
      status: 409,
      body: {deletedBefore, deletionAgeMs: expect.any(Number)},
    };
    await expect(user.pull()).rejects.toMatchObject(mismatch);
    await expect(user.push([createFavourite('a')])).rejects.toMatchObject(
      mismatch,
    );
  });

  it('removes what it received before a deletion, whatever its updatedAt', async () => {
    const user = await signIn();
    await user.push([createFavourite('a', Date.now() + HOUR_MS)]);

    await user.deleteData();

    expect((await (await signIn(user.subject)).pull()).records).toEqual([]);
  });

  it('keeps the tallies that it received after a deletion, and their parents', async () => {
    const user = await signIn();
    const [session, tally] = [createSession('Kept'), createTally('a', 5)];
    const olderRecords = [session, createTally('b', 3), createFavourite('a')];
    await user.push([
      tally,
      ...olderRecords.map(record => ({...record, importAgeMs: 2 * HOUR_MS})),
    ]);

    await user.deleteData(HOUR_MS);

    expect((await (await signIn(user.subject)).pull()).records).toEqual([
      tally,
      session,
    ]);
  });

  it('removes what the deleting device had seen, whatever the age', async () => {
    const user = await signIn();
    const {serverTime} = await user.push([createFavourite('a')]);

    await user.deleteData(MAX_TIMESTAMP, randomUUID(), serverTime);

    expect((await (await signIn(user.subject)).pull()).records).toEqual([]);
  });

  it('dates a record by the age of its last change', async () => {
    const user = await signIn();
    await user.push([
      {...createTally('a', 5), changeAgeMs: 2 * HOUR_MS},
      {...createTally('b', 3), changeAgeMs: HOUR_MS / 2},
    ]);

    await user.deleteData(HOUR_MS);

    expect((await (await signIn(user.subject)).pull()).records).toEqual([
      createTally('b', 3),
    ]);
  });

  it('counts an age back from a later expectedServerTime', async () => {
    const user = await signIn();
    const record = {...createTally('a', 5), changeAgeMs: 2 * HOUR_MS};
    await user.push([record], Date.now() + 2 * HOUR_MS);

    await user.deleteData(HOUR_MS);

    expect((await (await signIn(user.subject)).pull()).records).toEqual([
      createTally('a', 5),
    ]);
  });

  it('takes no cutoff later than notAfter', async () => {
    const {api, accessToken} = await signIn();
    const notAfter = Date.now() - HOUR_MS;

    const {deletedBefore} = await api.deleteData(accessToken, {
      deletionId: randomUUID(),
      ageMs: 0,
      notBefore: 0,
      notAfter,
    });

    expect(deletedBefore).toBe(notAfter);
  });

  it('ignores a repeated deletion', async () => {
    const deletionId = randomUUID();
    const {subject, deleteData} = await signIn();
    await deleteData(0, deletionId);
    const user = await signIn(subject);
    await user.push([createFavourite('a')]);

    await user.deleteData(0, deletionId);

    expect((await user.pull()).records).toEqual([createFavourite('a')]);
  });
});
