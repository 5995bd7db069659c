import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

const table = createStore('hsc-meal-media', 'media');

export function openKeptMedia(accountId) {
  const ownKeys = async () => (await keys(table)).filter(([owner]) => owner === accountId);
  return {
    names: async () => (await ownKeys()).map(([, name]) => name),
    read: (name) => get([accountId, name], table),
    write: (name, base64) => set([accountId, name], base64, table),
    remove: (name) => del([accountId, name], table),
    clear: async () => delMany(await ownKeys(), table),
  };
}
