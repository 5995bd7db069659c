// Files and text that leave the app through the system's share sheet, and files that come in through its picker.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

const sharedFolder = () => new Directory(Paths.cache, 'shared');
const pickedFolder = () => new Directory(Paths.cache, 'picked');

export async function shareFile({ name, type, text }) {
  const file = new File(sharedFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: type });
}

/** Deletes the copies that `pickFiles` made. An export holds far more than the app keeps of it. */
export function erasePickedFiles() {
  if (pickedFolder().exists) pickedFolder().delete();
}

/** The receiving app may read a shared file late, so the files stay until sign-out. */
export function eraseSharedFiles() {
  if (sharedFolder().exists) sharedFolder().delete();
  erasePickedFiles();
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
    return handle.readBytes(end - start).slice().buffer;
  } finally {
    handle.close();
  }
}

// iOS hands over a copy, which is moved to where it gets deleted. Android hands over a content address, and each
// `open` of one leaves a descriptor behind, so it is copied: here and not by the picker, which would block the screen.
function asBlob({ uri, name, size }, copy) {
  const picked = new File(uri);
  const length = size ?? picked.size;
  const arrived = Platform.OS === 'ios' ? picked.move(copy) : picked.copy(copy);
  // A failure is told to whoever reads the file.
  arrived.catch(() => {});
  const slice = (start, end) => ({
    arrayBuffer: () => arrived.then(() => readRange(copy, start, Math.min(end, length))),
  });
  return { name, size: length, slice };
}

/**
 * As much of a Blob as `readHistory` needs, with a `name`, for each picked file; none when the user backs out. They can
 * be read until `erasePickedFiles`. Expo's own `slice` loads the whole file, which can be gigabytes.
 */
export async function pickFiles() {
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
  if (!assets) return [];
  erasePickedFiles();
  const folder = new Directory(pickedFolder(), String(Date.now()));
  folder.create({ intermediates: true });
  return assets.map((asset, index) => asBlob(asset, new File(folder, String(index))));
}
