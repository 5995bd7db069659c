// An account's photos and recordings that wait on this device, as base64 under names of letters, digits, - and _.
import { Directory, File, Paths } from 'expo-file-system';

export function openKeptMedia(accountId) {
  const folder = new Directory(Paths.document, 'meal-media', accountId);
  const fileOf = (name) => new File(folder, name);
  const erase = async (entry) => entry.exists && entry.delete();
  return {
    names: async () => (folder.exists ? folder.list().map(({ name }) => name) : []),
    read: async (name) => (fileOf(name).exists ? fileOf(name).base64() : undefined),
    async write(name, base64) {
      const file = fileOf(name);
      file.create({ intermediates: true, overwrite: true });
      file.write(base64, { encoding: 'base64' });
    },
    remove: (name) => erase(fileOf(name)),
    clear: () => erase(folder),
  };
}
