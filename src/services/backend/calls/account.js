export const accountCalls = (request) => ({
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
});
