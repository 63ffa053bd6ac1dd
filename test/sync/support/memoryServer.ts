import axios, {type InternalAxiosRequestConfig} from 'axios';
import type {Clock} from '../../../src/platform/clock';
import {
  createErrorResponse,
  createMemoryApi,
  type MemoryRequest,
  type MemoryResponse,
} from './memoryApi';

function parseRequest(config: InternalAxiosRequestConfig): MemoryRequest {
  return {
    route: `${config.method?.toUpperCase()} ${config.url}`,
    accessToken: String(config.headers.Authorization).replace('Bearer ', ''),
    protocolVersion: Number(config.headers['Dhakir-Protocol-Version'] ?? 1),
    input: {...JSON.parse(config.data ?? '{}'), ...config.params},
  };
}

/** The sync API behind an axios instance, with switches for its faults. */
export function createMemoryServer(clock: Clock) {
  const {handleRequest, ...api} = createMemoryApi(clock);

  function waitForDelay({signal}: InternalAxiosRequestConfig) {
    return new Promise<void>((resolve, reject) => {
      clock.startTimer(resolve, server.delayMs);
      signal?.addEventListener?.('abort', () => reject(new Error('Aborted')));
    });
  }

  async function respond(config: InternalAxiosRequestConfig) {
    const request = parseRequest(config);
    server.requests.push(request);
    if (server.isUnreachable) {
      throw new Error('Simulated network failure');
    }
    const response: MemoryResponse = server.isRefusingTokens
      ? createErrorResponse(401, 'invalid_access_token')
      : server.forcedResponse ?? handleRequest(request);
    const data = JSON.stringify(response.body) ?? '';
    if (server.delayMs > 0) {
      await waitForDelay(config);
    }
    if (server.isResponseDropped(request.route)) {
      throw new Error('Simulated loss of the response');
    }
    const {status, headers = {}} = response;
    return {status, statusText: '', headers, data, config};
  }

  const server = {
    ...api,
    httpClient: axios.create({adapter: respond}),
    requests: [] as MemoryRequest[],
    /** Each request takes effect at once, and its response arrives this late. */
    delayMs: 0,
    isUnreachable: false,
    /** Answers every request with 401. */
    isRefusingTokens: false,
    /** Answers every request, which then has no effect. */
    forcedResponse: null as MemoryResponse | null,
    /** A request whose response is dropped still takes effect. */
    isResponseDropped: (_route: string) => false,

    createCredential: async (subject: string) => ({
      identityToken: subject,
      authorizationCode: 'code',
      nonce: 'nonce',
      subject,
    }),
    /** Returns the routes requested since the last call. */
    takeRoutes: (): string[] =>
      server.requests.splice(0).map(({route}) => route),
  };
  return server;
}
