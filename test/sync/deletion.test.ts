import {deviceSettingsSchema} from '../../src/model/settings/settings';
import {updateDeviceSettings} from '../../src/services/settings/settingsActions';
import {HOUR_MS} from '../../src/utils/dates';
import {flushPromises} from '../flushPromises';
import {createSyncedPair} from './support/createSyncedPair';
import {createShiftedClock} from './support/syncClient';

describe('the deleting device', () => {
  it('wipes its records and settings, and stays signed in', async () => {
    const {first} = await createSyncedPair();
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
    const {first} = await createSyncedPair();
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
    const {first, clock} = await createSyncedPair();
    first.device.database.failingWriteCount = 1;
    await first.tap(2);

    await first.deleteAllData();
    await clock.advance(5000);

    expect(await first.listRecords()).toEqual([]);
  });

  it('keeps the records when the wipe cannot be written', async () => {
    const {first, server} = await createSyncedPair();
    first.device.database.failingWriteCount = 1;

    await expect(first.deleteAllData()).rejects.toThrow('write failure');

    expect([first.getTotal(), server.requests]).toEqual([7, []]);
  });

  it('discards a pull that was in flight', async () => {
    const {first, second, server, clock} = await createSyncedPair();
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
      const {first, server, clock, getServerTotal} = await createSyncedPair();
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
    const {first, second, server, clock, skipTime} = await createSyncedPair();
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
    const {addSignedInClient, getServerTotal} = await createSyncedPair();
    const slowClient = await addSignedInClient(createShiftedClock(-HOUR_MS));

    await slowClient.deleteAllData();

    expect([slowClient.getTotal(), getServerTotal()]).toEqual([0, 0]);
  });

  it('deletes a second time when its clock is behind', async () => {
    const {addSignedInClient, skipTime, getServerTotal} =
      await createSyncedPair();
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
      const {addSignedInClient, second, skipTime} = await createSyncedPair();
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
