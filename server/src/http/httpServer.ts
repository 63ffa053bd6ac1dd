import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';

// Both are below the 10 s after which a supervisor usually sends SIGKILL.
const DRAIN_TIMEOUT_MS = 9_000;
const EXIT_TIMEOUT_MS = 9_500;

// Longer than the usual 60 s of a proxy, so the proxy closes idle connections.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface HttpServer {
  url: string;
  /** Stops accepting connections and waits for the requests in progress. */
  close(): Promise<void>;
}

export async function startHttpServer(
  listener: RequestListener,
  host: string,
  port: number,
): Promise<HttpServer> {
  const server = createServer(listener);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server.listen(port, host), 'listening');
  const address = server.address() as AddressInfo;
  const hostname =
    address.family === 'IPv6' ? `[${address.address}]` : address.address;

  return {
    url: `http://${hostname}:${address.port}`,
    async close(): Promise<void> {
      // A keep-alive connection becomes idle when its last response is sent.
      const idleTimer = setInterval(() => server.closeIdleConnections(), 100);
      const timeoutTimer = setTimeout(
        () => server.closeAllConnections(),
        DRAIN_TIMEOUT_MS,
      );
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(timeoutTimer);
    },
  };
}

/**
 * Resolves on the first SIGINT or SIGTERM, and ignores later ones. The process
 * exits with code 1 if it still runs EXIT_TIMEOUT_MS later, as it does while
 * the pool waits for a blocked query.
 */
export async function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  const signal = await new Promise<NodeJS.Signals>(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
  setTimeout(() => process.exit(1), EXIT_TIMEOUT_MS).unref();
  return signal;
}
