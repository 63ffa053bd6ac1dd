import {deviceSettingsSchema} from '../../src/model/settings/settings';
import {HOUR_MS} from '../../src/utils/dates';
import {flushPromises} from '../flushPromises';
import {
  createSyncFixture,
  createShiftedClock,
  SUBJECT,
} from './support/syncClient';
import {updateDeviceSettings} from '../../src/services/settings/settingsActions';

const DELETE_DATA = 'DELETE /me/data';

/** Two devices that both hold the 7 taps of the first. */
async function createPair() {
  const fixture = createSyncFixture();
  const first = await fixture.addSignedInClient();
  await first.tap(7);
  await first.sync();
  const second = await fixture.addSignedInClient();
  fixture.skipTime();
  fixture.server.takeRoutes();
  return {...fixture, first, second};
}

describe('the deleting device', () => {
  it('wipes its records and settings, and stays signed in', async () => {
    const {first} = await createPair();
    await first.setGoal(500);
    await first.setFavourite('subhanallah', true);
    await updateDeviceSettings(first, {appearance: 'dark'});

    await first.deleteAllData();

    expect(await first.listRecords()).toEqual([]);
    expect(first.settingsStore.getState()).toMatchObject({
      dailyGoal: 100,
      device: deviceSettingsSchema.parse({syncOn: true}),
    });
    expect(first.getStatus()).toBe('upToDate');
  });

  it('clears its notices, Live Activity and widgets, even if each step fails', async () => {
    const {first} = await createPair();
    const {notifier, liveActivity, widgetStore} = first.device;
    const spies = [
      jest.spyOn(notifier, 'cancelAll'),
      jest.spyOn(liveActivity, 'end'),
      jest.spyOn(widgetStore, 'clearSnapshot'),
    ];
    spies.forEach(spy => spy.mockRejectedValue(new Error('Unavailable')));

    await first.deleteAllData();

    spies.forEach(spy => expect(spy).toHaveBeenCalled());
    expect(first.progressStore.getState().progress.total).toBe(0);
  });

  it('discards taps that were waiting for a retry of their write', async () => {
    const {first, clock} = await createPair();
    first.device.database.failingWriteCount = 1;
    await first.tap(2);

    await first.deleteAllData();
    await clock.advance(5000);

    expect(await first.listRecords()).toEqual([]);
  });

  it('changes nothing when the wipe cannot be written', async () => {
    const {first, server} = await createPair();
    first.device.database.failingWriteCount = 1;

    await expect(first.deleteAllData()).rejects.toThrow('write failure');

    expect([first.getTotal(), server.requests]).toEqual([7, []]);
  });

  it('discards a pull that was in flight', async () => {
    const {first, second, server, clock} = await createPair();
    await second.tap(5);
    await second.sync();
    server.delayMs = 100;
    first.sync();
    await flushPromises();

    await first.deleteAllData();
    await clock.advance(100);

    expect(await first.listRecords()).toEqual([]);
  });

  it.each([
    ['arrives', false],
    ['is lost', true],
  ])(
    'covers its push that was in flight, whose response %s',
    async (_name, isDropped) => {
      const {first, server, clock, getServerTotal} = await createPair();
      server.httpClient.interceptors.request.use(async config => {
        if (config.url === '/sync/push') {
          await clock.createDelay(2000);
        }
        return config;
      });
      server.isResponseDropped = route =>
        isDropped && route === 'POST /sync/push';
      await first.tap(5);
      first.sync();
      await flushPromises();

      await first.deleteAllData();
      await clock.advance(2000);
      await first.sync();

      expect([first.getTotal(), getServerTotal()]).toEqual([0, 0]);
    },
  );

  it('spares later taps although it was suspended during a push', async () => {
    const {first, second, server, clock, skipTime} = await createPair();
    await first.tap(5);
    server.delayMs = 100;
    first.sync();
    await flushPromises();
    await first.deleteAllData();
    server.delayMs = 0;
    skipTime(HOUR_MS);
    await second.tap(3);
    await second.sync();
    skipTime();

    await clock.advance(100);
    await first.sync();

    expect(first.getTotal()).toBe(3);
  });

  it('covers every record that it held when its clock is behind', async () => {
    const {addSignedInClient, getServerTotal} = await createPair();
    const slowClient = await addSignedInClient(createShiftedClock(-HOUR_MS));

    await slowClient.deleteAllData();

    expect([slowClient.getTotal(), getServerTotal()]).toEqual([0, 0]);
  });

  it('deletes a second time when its clock is behind', async () => {
    const {addSignedInClient, skipTime, getServerTotal} = await createPair();
    const slowClient = await addSignedInClient(createShiftedClock(-HOUR_MS));
    await slowClient.deleteAllData();
    await slowClient.tap(2);
    await slowClient.sync();
    skipTime();

    await slowClient.deleteAllData();

    expect([slowClient.getTotal(), getServerTotal()]).toEqual([0, 0]);
  });

  it.each([-HOUR_MS, 0, HOUR_MS])(
    'keeps its next taps with a clock off by %i ms',
    async shiftMs => {
      const {addSignedInClient, second, skipTime} = await createPair();
      const client = await addSignedInClient(createShiftedClock(shiftMs));
      await client.setOnline(false);
      await client.deleteAllData();
      await client.tap(2);
      skipTime();

      await client.setOnline(true);
      await second.sync();

      expect([client.getTotal(), second.getTotal()]).toEqual([2, 2]);
    },
  );
});

describe('a pending deletion', () => {
  it('survives a relaunch, and is sent before any other call', async () => {
    const {first, server} = await createPair();
    await first.setOnline(false);
    await first.deleteAllData();
    await first.tap(2);
    const relaunched = await first.relaunch();
    expect(relaunched.getStatus()).toBe('deletionPending');

    await relaunched.setOnline(true);

    expect(server.takeRoutes()[0]).toBe(DELETE_DATA);
    expect(relaunched.getStatus()).toBe('upToDate');
  });

  it('is the only call while sync is off', async () => {
    const {first, server, getServerTotal} = await createPair();
    await first.setSyncOn(false);

    await first.deleteAllData();

    expect(server.takeRoutes()).toEqual([DELETE_DATA]);
    expect([first.getStatus(), getServerTotal()]).toEqual(['off', 0]);
  });

  it("is not confirmed by a captive portal's page", async () => {
    const {first, server} = await createPair();
    server.forcedResponse = {status: 200, body: '<html></html>'};

    await first.deleteAllData();

    expect(first.getStatus()).toBe('deletionPending');
  });

  it('goes to its own account only', async () => {
    const {first, addClient, skipTime, getServerTotal} = await createPair();
    const otherClient = await addClient();
    await otherClient.tap(20);
    await otherClient.signIn('second-user');
    skipTime();
    await first.signOut();
    await first.deleteAllData();

    await first.signIn('second-user');
    expect([getServerTotal(SUBJECT), getServerTotal('second-user')]).toEqual([
      7, 20,
    ]);

    await first.signOut();
    await first.signIn(SUBJECT);
    await first.resolveSignIn('merge');
    await first.sync();
    expect([getServerTotal(SUBJECT), first.getTotal()]).toEqual([20, 20]);
  });

  it('is safe to repeat after its response was lost', async () => {
    const {first, second, server, skipTime} = await createPair();
    server.isResponseDropped = route => route === DELETE_DATA;
    await first.deleteAllData();
    skipTime();
    await second.tap(3);
    await second.sync();

    server.isResponseDropped = () => false;
    await first.sync();

    expect(first.getTotal()).toBe(3);
  });

  it('spares what another device synced after it was made', async () => {
    const {first, second, skipTime} = await createPair();
    await first.setOnline(false);
    await first.deleteAllData();
    skipTime();
    await second.tap(3);
    await second.sync();

    await first.setOnline(true);
    await second.sync();

    expect(second.counterStore.getState().counter.count).toBe(3);
    expect(await first.listRecords()).toEqual(await second.listRecords());
  });
});

describe('another device', () => {
  it('drops what it counted before the deletion, even if never synced', async () => {
    const {first, second, skipTime, getServerTotal} = await createPair();
    await second.tap(3);
    skipTime();
    await first.deleteAllData();

    await second.sync();

    expect([await second.listRecords(), getServerTotal()]).toEqual([[], 0]);
  });

  it('keeps a tally that spans the deletion whole, with its session', async () => {
    const {first, second, skipTime} = await createPair();
    await second.tap(3);
    skipTime();
    await first.deleteAllData();
    skipTime();
    await second.tap(2);

    await second.sync();
    await first.sync();

    expect(first.counterStore.getState().counter.count).toBe(5);
  });

  it('does not restore synced records that its fast clock dated later', async () => {
    const {first, addSignedInClient, skipTime, getServerTotal} =
      await createPair();
    const fastClient = await addSignedInClient(createShiftedClock(HOUR_MS));
    await fastClient.tap(3);
    await fastClient.sync();
    skipTime();
    await first.deleteAllData();

    await fastClient.sync();

    expect([await fastClient.listRecords(), getServerTotal()]).toEqual([[], 0]);
  });

  it('continues a surviving tally between the 409 and the next pull', async () => {
    const {first, second, server, skipTime, getServerTotal} =
      await createPair();
    await first.setOnline(false);
    await first.deleteAllData();
    skipTime();
    await second.tap(3);
    await second.sync();
    await second.counterStore.getState().setTarget(33);
    await first.setOnline(true);
    server.isResponseDropped = route => route === 'GET /sync/pull';
    await second.sync();

    skipTime();
    await second.tap(1);
    server.isResponseDropped = () => false;
    await second.sync();

    expect([second.getTotal(), getServerTotal()]).toEqual([4, 4]);
  });
});

it("deletes another device's corrupt database", async () => {
  const {first, second} = await createPair();
  const deleteFiles = jest.spyOn(second.device, 'deleteCorruptDatabases');

  await first.deleteAllData();
  await first.sync();
  await second.sync();

  expect(deleteFiles).toHaveBeenCalledTimes(1);
});

it('keeps a corrupt database on signing in after an earlier deletion', async () => {
  const {first, addClient} = await createPair();
  await first.deleteAllData();
  await first.sync();
  const client = await addClient();
  const deleteFiles = jest.spyOn(client.device, 'deleteCorruptDatabases');

  await client.signIn();
  await client.sync();

  expect(deleteFiles).not.toHaveBeenCalled();
});
