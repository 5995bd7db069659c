// Every call that the app makes to its server, by name.

// Longer than the server gives an analysis, so that its failure is heard and not taken for a lost connection.
const ANALYSIS_TIMEOUT_MS = 300_000;
// Longer than the server waits for a model, so that the built-in answer still arrives when the model gives none.
const ANSWER_TIMEOUT_MS = 75_000;

const linkPath = (id, action) => `/care/${encodeURIComponent(id)}/${action}`;

/** @typedef {Object<string, Function>} Backend  Each call resolves to its reply, or rejects with a BackendError. */

/** @returns {Backend} */
export const callsThrough = (request) => ({
  signUp: (data) => request('post', '/auth/signup', { data }),
  signIn: (data) => request('post', '/auth/signin', { data }),
  signOut: () => request('post', '/auth/signout', { data: {} }),
  resetPassword: (data) => request('post', '/auth/reset', { data }),
  accountStanding: (data) => request('post', '/auth/standing', { data }),
  pendingSteps: () => request('get', '/auth/pending'),
  changePassword: (data) => request('post', '/auth/password', { data }),
  newRecoveryCode: (data) => request('post', '/auth/recovery', { data }),
  confirmRecoveryCode: (data) => request('post', '/auth/recovery/confirm', { data }),
  deleteAccount: (data) => request('delete', '/account', { data }),

  putRecords: (records, receipt) => request('post', '/records/batch', { data: { records, receipt } }),
  changesSince: (since, receipt) => request('get', '/sync', { params: { since, receipt } }),

  mealAnalysisOffered: () => request('get', '/meals/analysis'),
  analyseMeal: (data, signal) => request('post', '/meals/analyse', { data, signal, timeout: ANALYSIS_TIMEOUT_MS }),

  askCoach: (data, signal) => request('post', '/coach/messages', { data, signal, timeout: ANSWER_TIMEOUT_MS }),

  createInvite: (data) => request('post', '/care/invites', { data }),
  checkInvite: (code) => request('post', '/care/check', { data: { code } }),
  previewInvite: (code) => request('post', '/care/preview', { data: { code } }),
  acceptInvite: (data) => request('post', '/care/accept', { data }),
  declineInvite: (code) => request('post', '/care/decline', { data: { code } }),
  careLinks: () => request('get', '/care/links'),
  careMembers: () => request('get', '/care/members'),
  careMember: (id) => request('get', `/care/members/${encodeURIComponent(id)}`),
  changeSharing: (id, data) => request('put', linkPath(id, 'metrics'), { data }),
  revokeCare: (id) => request('post', linkPath(id, 'revoke'), { data: {} }),
  setCareClock: (data) => request('put', '/care/clock', { data }),

  watchStatus: () => request('get', '/auth/watch'),
  pairWatch: (code) => request('post', '/auth/watch/pair', { data: { code } }),
  disconnectWatch: () => request('post', '/auth/watch/disconnect', { data: {} }),
  reconnectWatch: () => request('post', '/auth/watch/reconnect', { data: {} }),
  removeWatch: () => request('delete', '/auth/watch'),

  // The watch's own calls.
  watchCode: (secret) => request('post', '/auth/watch/code', { data: { secret } }),
  watchToken: (secret) => request('post', '/auth/watch/token', { data: { secret } }),
  watchScore: (date) => request('get', '/watch/score', { params: { date } }),

  makeFeedKey: (timeZone) => request('post', '/feed/key', { data: { timeZone } }),
  feedStanding: () => request('get', '/feed/key'),
  endFeedKey: () => request('delete', '/feed/key'),
  setFeedZone: (timeZone) => request('put', '/feed/zone', { data: { timeZone } }),
});
