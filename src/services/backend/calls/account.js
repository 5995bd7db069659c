export const accountCalls = (request) => ({
  signUp: (data) => request('post', '/auth/signup', { data }),
  signIn: (data) => request('post', '/auth/signin', { data }),
  signOut: () => request('post', '/auth/signout', { data: {} }),
  resetPassword: (data) => request('post', '/auth/reset', { data }),
  deleteAccount: (data) => request('delete', '/account', { data }),
});
