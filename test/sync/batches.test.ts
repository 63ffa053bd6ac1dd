import {
  createDeviceWithHistory,
  createHistory,
} from '../../benchmarks/histories';
import {createSyncFixture, startClient, SUBJECT} from './support/syncClient';

async function startUploader() {
  const fixture = createSyncFixture();
  const {server, clock} = fixture;
  const device = await createDeviceWithHistory(createHistory(70), {
    clock,
    httpClient: server.httpClient,
  });
  return {...fixture, uploader: await startClient(server, device)};
}

it('moves a history of several pages', async () => {
  const {uploader, addSignedInClient} = await startUploader();
  await uploader.signIn();

  const downloader = await addSignedInClient();

  const records = await downloader.listRecords();
  expect(records.length).toBeGreaterThan(2000);
  expect(records).toEqual(await uploader.listRecords());
});

it('does not download its own upload', async () => {
  const {uploader, server} = await startUploader();

  await uploader.signIn();

  const cursors = server.requests.flatMap(({input}) => input.since ?? []);
  expect(cursors).toEqual([0, (await uploader.listRecords()).length]);
});

it('shows the stored pages when a later one fails, and then resumes', async () => {
  const {uploader, addClient, server} = await startUploader();
  await uploader.signIn();
  const downloader = await addClient();
  const onReload = jest.fn();
  downloader.events.on('recordsReloaded', onReload);
  let pullCount = 0;
  server.isResponseDropped = route =>
    route === 'GET /sync/pull' && ++pullCount >= 2;
  await downloader.signIn();
  expect(onReload).toHaveBeenCalled();
  server.isResponseDropped = () => false;
  server.takeRoutes();

  await downloader.sync();

  expect(server.requests[0].input.since).toBeGreaterThanOrEqual(1000);
  expect(downloader.getTotal()).toBe(uploader.getTotal());
});

it('halves the batch after a 413', async () => {
  const {uploader, server, getServerTotal} = await startUploader();
  server.limits.maxBatchSize = 300;

  await uploader.signIn();

  const sizes = server.requests.flatMap(
    ({input}) => input.records?.length ?? [],
  );
  expect(sizes.slice(0, 4)).toEqual([1000, 500, 250, 250]);
  expect(getServerTotal()).toBe(uploader.getTotal());
});

it('sends no batch that it had read before a deletion', async () => {
  const {uploader, server, clock, getServerTotal} = await startUploader();
  server.httpClient.interceptors.response.use(async response => {
    if (response.config.url === '/sync/push') {
      await clock.createDelay(100);
    }
    return response;
  });
  await uploader.signIn();
  server.takeRoutes();

  await uploader.deleteAllData();
  await clock.advance(100);

  expect(server.takeRoutes()).not.toContain('POST /sync/push');
  expect(getServerTotal()).toBe(0);
});

it('keeps the acknowledgement of a batch when the next one fails', async () => {
  const {uploader, server} = await startUploader();
  let pushCount = 0;
  server.isResponseDropped = route =>
    route === 'POST /sync/push' && ++pushCount === 2;
  await uploader.signIn();
  server.takeRoutes();

  await uploader.sync();

  const records = server.requests.flatMap(({input}) => input.records ?? []);
  expect(records).toHaveLength((await uploader.listRecords()).length - 1000);
});

it('uploads every record although one changes during each request', async () => {
  const {uploader, server} = await startUploader();
  server.limits.maxBatchSize = 300;
  let goal = 100;
  await uploader.setGoal(goal);
  server.httpClient.interceptors.response.use(async response => {
    if (response.config.url === '/sync/push' && goal < 108) {
      await uploader.setGoal(++goal);
    }
    return response;
  });

  await uploader.signIn();

  expect(uploader.getStatus()).toBe('upToDate');
  expect(server.findAccount(SUBJECT)!.listRecords()).toHaveLength(
    (await uploader.listRecords()).length,
  );
});
