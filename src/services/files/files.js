// Files and text that leave the app through the system's share sheet, and files that come in through its picker.
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const sharedFolder = () => new Directory(Paths.cache, 'shared');

export async function shareFile({ name, type, text }) {
  const file = new File(sharedFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: type });
}

/** The receiving app may read a shared file late, so the files stay until sign-out. */
export function eraseSharedFiles() {
  if (sharedFolder().exists) sharedFolder().delete();
}

/** Resolves to 'shared', or to 'copied' where the text went to the clipboard instead. */
export async function shareText(message) {
  await Share.share({ message });
  return 'shared';
}

function readRange(file, start, end) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(Math.min(end, file.size) - start).slice().buffer;
  } finally {
    handle.close();
  }
}

/**
 * As much of a Blob as `readHistory` needs, with a `name`; null when the user backs out.
 * Expo's own `slice` loads the whole file, which for a health export can be gigabytes.
 */
export async function pickFile() {
  const { result: file } = await File.pickFileAsync();
  const slice = (start, end) => ({ arrayBuffer: async () => readRange(file, start, end) });
  return file && { name: file.name, size: file.size, slice };
}
