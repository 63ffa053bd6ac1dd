import supertest from 'supertest';
import {pullResponseSchema} from '../../src/sync/schemas.js';

/** One device's calls to the server at `url`, with the tokens and epoch of `session`. */
export function createClient(url, session) {
  const sendRequest = (method, path) =>
    supertest(url)[method](path).auth(session.accessToken, {type: 'bearer'});

  const pullPage = (since = 0) =>
    sendRequest('get', '/sync/pull').query({
      since,
      dataEpoch: session.dataEpoch,
    });

  return {
    session,
    sendRequest,
    pullPage,
    pushRecords: records =>
      sendRequest('post', '/sync/push').send({
        dataEpoch: session.dataEpoch,
        records,
      }),
    pushBytes: (bytes, headers = {}) =>
      sendRequest('post', '/sync/push')
        .type('json')
        .set(headers)
        .serialize(body => body)
        .send(bytes),
    deleteData: requestedAt =>
      sendRequest('delete', '/me/data').query({requestedAt}),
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
