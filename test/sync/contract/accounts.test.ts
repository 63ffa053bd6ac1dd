import {createFavourite} from '../support/createRecords';
import {describeEachServer} from '../support/describeEachServer';

describeEachServer(signIn => {
  it('gives one subject one random userId', async () => {
    const first = await signIn();
    const second = await signIn(first.subject);

    expect(second.userId).toBe(first.userId);
    expect(first.userId).not.toContain(first.subject);
  });

  it("does not show one user another's records", async () => {
    const [owner, other] = [await signIn(), await signIn()];

    await owner.push([createFavourite('a')]);

    expect((await other.pull()).records).toEqual([]);
  });

  it('answers an unknown access token with 401', async () => {
    const {api, dataEpoch} = await signIn();

    await expect(
      api.pull('unknown', {since: 0, dataEpoch}),
    ).rejects.toMatchObject({status: 401});
  });

  it('accepts a refresh token until its successor is used', async () => {
    const user = await signIn();
    await user.refresh(user.refreshToken);
    const successor = await user.refresh(user.refreshToken);

    await user.refresh(successor.refreshToken);

    await expect(user.refresh(user.refreshToken)).rejects.toMatchObject({
      status: 401,
    });
  });

  it('refuses a refresh token after sign-out', async () => {
    const {api, refresh, refreshToken} = await signIn();

    await api.signOut({refreshToken});

    await expect(refresh(refreshToken)).rejects.toMatchObject({status: 401});
  });

  it('answers protocol version 1 with 426 after a push of this version', async () => {
    const {accessToken, dataEpoch, httpClient, push} = await signIn();
    await push([createFavourite('a')]);

    const {status} = await httpClient.get('/sync/pull', {
      params: {since: 0, dataEpoch},
      headers: {Authorization: `Bearer ${accessToken}`},
      validateStatus: () => true,
    });

    expect(status).toBe(426);
  });

  it('ends every session when the account is deleted', async () => {
    const first = await signIn();
    const second = await signIn(first.subject);

    await first.api.deleteAccount(first.accessToken);

    await expect(second.pull()).rejects.toMatchObject({status: 401});
    await expect(second.refresh(second.refreshToken)).rejects.toMatchObject({
      status: 401,
    });
    expect((await signIn(first.subject)).userId).not.toBe(first.userId);
  });
});
