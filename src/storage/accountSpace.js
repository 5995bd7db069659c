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
  const read = (key) => guarded(storage.getItem(prefix + key));
  const remove = (names) => guarded(storage.multiRemove(names.map((name) => prefix + name)));

  return {
    keys,
    remove,
    /** Every `[key in storage, text]`. */
    items: async () => Promise.all((await keys()).map(async (key) => [prefix + key, await read(key)])),
    ownKey: (storageKey) => (storageKey.startsWith(prefix) ? storageKey.slice(prefix.length) : null),
    read,
    write: (key, text) => guarded(storage.setItem(prefix + key, text)),
  };
}

export async function eraseAccountSpace(storage, accountId) {
  const space = openAccountSpace(storage, accountId);
  await space.remove(await space.keys());
}

export async function storedAccountIds(storage) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(ROOT));
  return [...new Set(keys.map((key) => key.split('/')[1]))];
}

export const namesOfKind = (keys, kind) =>
  keys
    .filter((key) => key.startsWith(`${kind}/`))
    .map((key) => key.slice(kind.length + 1))
    .sort();
