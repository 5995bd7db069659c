// One account's keys in AsyncStorage, as `hsc1/<account>/<kind>/<name>`. The 1 is the format's version.
const ROOT = 'hsc1/';

export class StorageError extends Error {
  code = 'storage_failed';
}

export function openAccountSpace(storage, accountId) {
  const prefix = `${ROOT}${accountId}/`;
  const guarded = (work) =>
    work.catch((cause) => Promise.reject(new StorageError('The device could not store this.', { cause })));
  const keys = async () =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  const remove = (names) => guarded(storage.multiRemove(names.map((name) => prefix + name)));

  return {
    keys,
    remove,
    ownKey: (storageKey) => (storageKey.startsWith(prefix) ? storageKey.slice(prefix.length) : null),
    read: (key) => guarded(storage.getItem(prefix + key)),
    write: (key, text) => guarded(storage.setItem(prefix + key, text)),
  };
}

export const namesOfKind = (keys, kind) =>
  keys
    .filter((key) => key.startsWith(`${kind}/`))
    .map((key) => key.slice(kind.length + 1))
    .sort();
