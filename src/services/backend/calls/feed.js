export const feedCalls = (request) => ({
  makeFeedKey: (timeZone) => request('post', '/feed/key', { data: { timeZone } }),
  feedStanding: () => request('get', '/feed/key'),
  endFeedKey: () => request('delete', '/feed/key'),
  setFeedZone: (timeZone) => request('put', '/feed/zone', { data: { timeZone } }),
});
