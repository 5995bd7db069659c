// A browser has no keychain, so the token lies in the origin's own storage.
export const readSecret = async (key) => localStorage.getItem(key);

export const writeSecret = async (key, text) =>
  text === null ? localStorage.removeItem(key) : localStorage.setItem(key, text);
