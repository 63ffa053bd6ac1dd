import {randomUUID} from 'node:crypto';
import {
  createDeviceWithHistory,
  createHistory,
} from '../../benchmarks/histories';
import {createDevice} from '../createDevice';
import {reserveDatabase, startServerProcess} from './support/realServer';
import {startClient} from './support/syncClient';
import {startTcpProxy} from './support/tcpProxy';

// About 4,000 records, of which the first batch of 1,000 is under 400 kB.
const HISTORY = createHistory(120);
const BYTES_BEFORE_FAULT = 600_000;

let database: Awaited<ReturnType<typeof reserveDatabase>>;
let proxy: Awaited<ReturnType<typeof startTcpProxy>>;
let server: Awaited<ReturnType<typeof startServerProcess>>;
let termination: Promise<void>;

beforeAll(async () => {
  database = await reserveDatabase();
  proxy = await startTcpProxy(database.url);
  server = await startServerProcess(proxy.url);
});

afterAll(async () => {
  await server?.kill();
  await proxy?.close();
  await database?.drop();
});

describe.each([
  {
    name: 'PostgreSQL becomes unreachable',
    startFault: () => proxy.setAvailable(false),
    endFault: async () => proxy.setAvailable(true),
  },
  {
    name: 'the server process is killed',
    startFault: () => (termination = server.kill()),
    endFault: async () => {
      await termination;
      server = await startServerProcess(proxy.url, new URL(server.url).port);
    },
  },
])('when $name', ({startFault, endFault}) => {
  it('resumes an upload and a download with nothing lost or doubled', async () => {
    const subject = randomUUID();
    const options = {httpClient: server.httpClient};
    const uploader = await startClient(
      server,
      await createDeviceWithHistory(HISTORY, options),
    );
    const downloader = await startClient(server, createDevice(options));
    const expectedTotal = uploader.getTotal() + 5;

    for (const client of [uploader, downloader]) {
      await client.setOnline(false);
      await client.signIn(subject);
      proxy.callAfterBytes(BYTES_BEFORE_FAULT, startFault);
      await client.setOnline(true);
      await client.sync();
      expect(client.getStatus()).toBe('retrying');

      await client.tap(client === uploader ? 5 : 0);
      await endFault();
      await client.sync();
      expect(client.getStatus()).toBe('upToDate');
    }

    expect(downloader.getTotal()).toBe(expectedTotal);
    expect(await downloader.listRecords()).toEqual(
      await uploader.listRecords(),
    );
  });
});
