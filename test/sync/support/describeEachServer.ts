import {randomUUID} from 'node:crypto';
import {createSystemClock} from '../../../src/platform/systemClock';
import {createApiClient} from '../../../src/services/api/apiClient';
import type {PendingRecord} from '../../../src/services/db/syncRepository';
import {createMemoryServer} from './memoryServer';
import {startRealServer} from './realServer';
import type {TestServer} from './testServer';

const clock = createSystemClock(
  () => 'UTC',
  () => 0,
);

async function signInTo(server: TestServer, subject: string = randomUUID()) {
  const api = createApiClient(server.httpClient, clock);
  const {identityToken, authorizationCode, nonce} =
    await server.createCredential(subject);
  const response = await api.signIn({
    identityToken,
    authorizationCode,
    nonce,
  });
  const {accessToken, dataEpoch} = response;
  return {
    ...response,
    api,
    subject,
    httpClient: server.httpClient,
    push: (records: PendingRecord[], expectedServerTime?: number) =>
      api.push(accessToken, {dataEpoch, expectedServerTime, records}),
    pull: (since = 0) => api.pull(accessToken, {since, dataEpoch}),
    deleteData: (ageMs = 0, deletionId: string = randomUUID(), notBefore = 0) =>
      api.deleteData(accessToken, {deletionId, ageMs, notBefore}),
    refresh: (refreshToken: string) => api.refreshTokens({refreshToken}),
  };
}

type SignIn = (subject?: string) => ReturnType<typeof signInTo>;

/** Runs the tests of `defineTests` on the in-memory server and the real one. */
export function describeEachServer(defineTests: (signIn: SignIn) => void) {
  describe.each([
    [
      'in-memory',
      async () => ({
        ...createMemoryServer(clock),
        stop: async (): Promise<void> => undefined,
      }),
    ],
    ['real', startRealServer],
  ])('the %s server', (_name, startServer) => {
    let server: TestServer & {stop: () => unknown};
    beforeAll(async () => {
      server = await startServer();
    });
    afterAll(() => server?.stop());

    defineTests(subject => signInTo(server, subject));
  });
}
