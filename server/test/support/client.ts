import {randomUUID} from 'node:crypto';
import supertest from 'supertest';
import {pullResponseSchema} from '../../src/sync/schemas.js';

const VERSION_2_HEADERS = {'Dhakir-Protocol-Version': '2'};

/** One device's calls to the server at `url`, with the tokens and epoch of `session`. */
export function createClient(url, session, headers = VERSION_2_HEADERS) {
  const sendRequest = (method, path) => {
    const request = supertest(url)[method](path);
    return request.auth(session.accessToken, {type: 'bearer'}).set(headers);
  };

  const pullPage = (since = 0) =>
    sendRequest('get', '/sync/pull').query({
      since,
      dataEpoch: session.dataEpoch,
    });

  return {
    url,
    session,
    asVersion1: () => createClient(url, session, {}),
    sendRequest,
    pullPage,
    pushRecords: records =>
      sendRequest('post', '/sync/push').send({
        dataEpoch: session.dataEpoch,
        records,
      }),
    pushBytes: (bytes, bodyHeaders = {}) =>
      sendRequest('post', '/sync/push')
        .type('json')
        .set(bodyHeaders)
        .serialize(body => body)
        .send(bytes),
    deleteData: (query = {}) =>
      sendRequest('delete', '/me/data').query({
        deletionId: randomUUID(),
        ageMs: 0,
        notBefore: 0,
        ...query,
      }),
    deleteAccount: () => sendRequest('delete', '/me'),
    refreshSession: (refreshToken = session.refreshToken) =>
      supertest(url).post('/auth/refresh').send({refreshToken}),
    signOut: (refreshToken = session.refreshToken) =>
      supertest(url).post('/auth/sign-out').send({refreshToken}),

    async pullAllRecords() {
      const records = [];
      let page = {cursor: 0, hasMore: true};
      while (page.hasMore) {
        const response = await pullPage(page.cursor).expect(200);
        page = pullResponseSchema.parse(response.body);
        records.push(...page.records);
      }
      return records;
    },
  };
}

export function getErrorSummary(response) {
  return [response.status, response.body.code];
}
