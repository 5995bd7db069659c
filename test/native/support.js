import { act, render } from '@testing-library/react-native/pure';
import { Directory, File, Paths } from 'expo-file-system';
import { loadAllEnglish, phoneStrings } from '#src/shared/i18n/phoneStrings.js';
import { startI18n } from '#src/shared/i18n/startI18n.js';

export async function renderInEnglish(element) {
  await startI18n(phoneStrings);
  await loadAllEnglish();
  render(element);
  // Lets the promises of first effects settle, such as a request for permission.
  await act(async () => {});
}

/** The addresses of all files under a folder, by default the app's cache. */
export const filesIn = (folder = Paths.cache) =>
  new Directory(folder).list().flatMap((entry) => (entry instanceof File ? [entry.uri] : filesIn(entry)));

/** A file such as the camera or the recorder leaves in the cache. */
export function cacheFile(name, text) {
  const file = new File(Paths.cache, name);
  file.write(text);
  return file.uri;
}
