export const recordCalls = (request) => ({
  putRecords: (records) => request('post', '/records/batch', { data: { records } }),
  changesSince: (since) => request('get', '/sync', { params: { since } }),
});
