// What the camera, the picker and the recorder leave behind.
import { File, Paths } from 'expo-file-system';

export const readScratch = (uri) => new File(uri).base64();

/** Only the app's own cache is touched, never the user's gallery. */
export function dropScratch(uri) {
  const file = new File(uri);
  if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}
