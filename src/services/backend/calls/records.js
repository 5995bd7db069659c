export const recordCalls = (request) => ({
  putRecords: (records, receipt) => request('post', '/records/batch', { data: { records, receipt } }),
  changesSince: (since, receipt) => request('get', '/sync', { params: { since, receipt } }),
});
