import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

export const TEST_PASSWORD = 'correct horse battery';

/** Calls to the API at `url`, with `token` if there is one. Paths start after /api. */
export function apiClient(url, token) {
  /** Resolves to `{ status, body, headers }`, whatever the status. */
  async function call(method, path, body, headers = {}) {
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : undefined, headers: response.headers };
  }

  async function succeed(...request) {
    const { status, body } = await call(...request);
    assert.equal(status, 200, JSON.stringify(body));
    return body;
  }

  return {
    token,
    call,
    withToken: (other) => apiClient(url, other),
    /** A client for a new account, with its `id`, `email`, `password` and `recoveryCode`. */
    async signUp({ email = `${randomUUID()}@example.test`, password = TEST_PASSWORD } = {}) {
      const reply = await succeed('POST', '/auth/signup', { email, password });
      return { ...apiClient(url, reply.token), ...reply.account, password, recoveryCode: reply.recoveryCode };
    },
    put: (type, id, data, { updatedAt = new Date().toISOString(), deleted } = {}) =>
      call('PUT', `/records/${type}/${id}`, { data, updatedAt, deleted }),
    /** The results of one batch. Records without `updatedAt` get the present time. */
    async putMany(records) {
      const stamped = records.map((record) => ({ updatedAt: new Date().toISOString(), ...record }));
      return (await succeed('POST', '/records/batch', { records: stamped })).results;
    },
    /** Every page after `since`, as `{ records, cursor, restored }`. */
    async syncAll(since = '') {
      const all = { records: [], cursor: since, restored: false };
      for (let more = true; more;) {
        const page = await succeed('GET', `/sync?since=${all.cursor}`);
        all.records.push(...page.records);
        all.restored ||= Boolean(page.restored);
        all.cursor = page.cursor;
        more = page.more;
      }
      return all;
    },
  };
}
