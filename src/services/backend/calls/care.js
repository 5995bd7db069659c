const linkPath = (id, action) => `/care/${encodeURIComponent(id)}/${action}`;

export const careCalls = (request) => ({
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
});
