export const watchCalls = (request) => ({
  watchStatus: () => request('get', '/auth/watch'),
  pairWatch: (code) => request('post', '/auth/watch/pair', { data: { code } }),
  disconnectWatch: () => request('post', '/auth/watch/disconnect', { data: {} }),
  reconnectWatch: () => request('post', '/auth/watch/reconnect', { data: {} }),
  removeWatch: () => request('delete', '/auth/watch'),

  // The watch's own calls.
  watchCode: (secret) => request('post', '/auth/watch/code', { data: { secret } }),
  watchToken: (secret) => request('post', '/auth/watch/token', { data: { secret } }),
  watchScore: (date) => request('get', '/watch/score', { params: { date } }),
});
