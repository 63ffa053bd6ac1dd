import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {onTestFinished} from 'vitest';

/** Forwards TCP connections to the database at `databaseUrl` until the test finishes. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = {host: url.hostname, port: Number(url.port || 5432)};
  const sockets = [];

  const listener = createServer(client => {
    const upstream = connect(target);
    for (const socket of [client, upstream]) {
      sockets.push(socket.on('error', () => socket.destroy()));
    }
    client.pipe(upstream).pipe(client);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    listener.close();
    sockets.forEach(socket => socket.destroy());
  });

  url.host = `127.0.0.1:${listener.address().port}`;
  return {
    url: url.href,
    /** Leaves the existing connections open and discards their traffic. */
    stallConnections() {
      for (const socket of sockets) {
        socket.unpipe().resume();
      }
    },
  };
}
