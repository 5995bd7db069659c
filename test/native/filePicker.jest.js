import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { readHistory } from '#src/core/history/readHistory.js';
import { erasePickedFiles, pickFiles } from '#src/services/files/files.js';
import { everydayRecords, exportXml, exportZip } from '../support/healthExport.js';
import { SOURCE, userWillPick } from './standIns/documentPicker.js';
import { filesIn } from './support.js';

const EXPORT = { name: 'export.zip', bytes: exportZip(exportXml(everydayRecords('2025-06-30', 30))) };

// Android's handle for a content address closes its channel, but not the descriptor beneath it.
let openDescriptors = 0;
const { open } = File.prototype;
jest.spyOn(File.prototype, 'open').mockImplementation(function (mode) {
  const handle = open.call(this, mode);
  const close = handle.close.bind(handle);
  openDescriptors += 1;
  handle.close = () => {
    close();
    if (!this.uri.startsWith('content:')) openDescriptors -= 1;
  };
  return handle;
});

test('a picked export is read in ranges under its own name, and leaves no descriptor open', async () => {
  userWillPick([EXPORT]);
  const files = await pickFiles();
  expect(files).toMatchObject([{ name: 'export.zip', size: EXPORT.bytes.length }]);
  const { days } = await readHistory(files, { timeZone: 'Europe/Amsterdam' });
  expect(Object.keys(days)).toHaveLength(31);
  expect(File.prototype.open.mock.calls.length).toBeGreaterThan(1);
  expect(openDescriptors).toBe(0);
});

test("afterwards no copy is left, and the user's own file is untouched", async () => {
  userWillPick([EXPORT]);
  const [file] = await pickFiles();
  await file.slice(0, 4).arrayBuffer();
  erasePickedFiles();
  expect(filesIn()).toEqual([]);
  expect(filesIn(SOURCE)).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
});

test('several files are kept apart, and a new choice removes the copies of the last', async () => {
  userWillPick([EXPORT]);
  await pickFiles();
  userWillPick([
    { name: 'steps.csv', bytes: [1, 2, 3] },
    { name: 'sleep.csv', bytes: [4, 5] },
  ]);
  const read = async (file) => [...new Uint8Array(await file.slice(1, 100).arrayBuffer())];
  expect(await Promise.all((await pickFiles()).map(read))).toEqual([[2, 3], [5]]);
  expect(filesIn()).toHaveLength(2);
});

test('backing out picks nothing', async () => {
  userWillPick([]);
  expect(await pickFiles()).toEqual([]);
});

test('a copy that fails, as on a full phone, fails the read', async () => {
  userWillPick([EXPORT]);
  jest.spyOn(File.prototype, Platform.OS === 'ios' ? 'move' : 'copy').mockRejectedValueOnce(new Error('No space left'));
  const [file] = await pickFiles();
  await expect(file.slice(0, 4).arrayBuffer()).rejects.toThrow('No space left');
});
