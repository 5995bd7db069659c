// expo-document-picker, after its Kotlin and Swift source, on the in-memory file system that expo-file-system ships.
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

// iOS always picks a copy, in the app's temporary folder. Android gives the address of the user's own file.
export const SOURCE = Platform.OS === 'ios' ? 'file:///mock/tmp/Inbox' : 'content://downloads/document';

let choice = [];

/** Has the user choose these `{ name, bytes }` next, or back out when there are none. */
export function userWillPick(files) {
  new Directory(SOURCE).create({ intermediates: true, idempotent: true });
  choice = files.map(({ name, bytes }, index) => {
    const file = new File(SOURCE, Platform.OS === 'ios' ? name : `msf%3A${1000 + index}`);
    file.write(Uint8Array.from(bytes));
    return { uri: file.uri, name, size: bytes.length };
  });
}

export const getDocumentAsync = async () =>
  choice.length > 0 ? { canceled: false, assets: choice } : { canceled: true, assets: null };
