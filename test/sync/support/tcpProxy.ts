import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';

/** A loopback proxy in front of the database at `targetUrl`. */
export async function startTcpProxy(targetUrl: string) {
  const url = new URL(targetUrl);
  const target = {host: url.hostname, port: Number(url.port || 5432)};
  const sockets = new Set<Socket>();
  let isAvailable = true;
  let trigger: {remainingBytes: number; callback: () => void} | undefined;

  const server = createServer(client => {
    if (!isAvailable) {
      client.destroy();
      return;
    }
    const upstream = connect(target);
    for (const [source, destination] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(source);
      source.pipe(destination);
      source.on('error', () => source.destroy());
      source.on('close', () => {
        sockets.delete(source);
        destination.destroy();
      });
      source.on('data', chunk => {
        if (trigger && (trigger.remainingBytes -= chunk.length) <= 0) {
          trigger.callback();
          trigger = undefined;
        }
      });
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  function setAvailable(value: boolean) {
    isAvailable = value;
    sockets.forEach(socket => isAvailable || socket.destroy());
  }

  return {
    url: url.href,
    /** While false, drops every connection, as a stopped database would. */
    setAvailable,
    /** Calls `callback` once `byteCount` more bytes have passed, either way. */
    callAfterBytes: (byteCount: number, callback: () => void) => {
      trigger = {remainingBytes: byteCount, callback};
    },
    close: async () => {
      setAvailable(false);
      await once(server.close(), 'close');
    },
  };
}
