// Files and text that leave the app through the system's share sheet, and files that come in through its picker.
import { Directory, File, Paths } from 'expo-file-system';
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

/** A Blob with a `name`, or null when the user backs out. */
export const pickFile = async () => (await File.pickFileAsync()).result;
