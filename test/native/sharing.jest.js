import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { eraseSharedFiles, shareFile, shareText } from '#src/services/files/files.js';
import { printPage } from '#src/services/files/print.js';
import { filesIn } from './support.js';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

test('a shared file has its name, type and latest text, and stays until it is erased', async () => {
  for (const text of ['old', 'date,睡眠']) await shareFile({ name: '睡眠-2026.csv', type: 'text/csv', text });
  const [uri, options] = shareAsync.mock.lastCall;
  expect(decodeURI(uri)).toMatch(/^file:.*\/睡眠-2026\.csv$/);
  expect([await new File(uri).text(), options]).toEqual(['date,睡眠', { mimeType: 'text/csv' }]);
  eraseSharedFiles();
  expect(filesIn()).toEqual([]);
});

test('text goes to the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  expect(await shareText('Walk after lunch')).toBe('shared');
  expect(Share.share).toHaveBeenCalledWith({ message: 'Walk after lunch' });
});

test('closing the print dialog is no failure, but a failed print is', async () => {
  const rejectWith = (code) => printAsync.mockRejectedValueOnce(Object.assign(new Error(code), { code }));
  rejectWith('ERR_PRINT_INCOMPLETE');
  await printPage('<h1>Result</h1>');
  expect(printAsync).toHaveBeenCalledWith({ html: '<h1>Result</h1>' });
  rejectWith('ERR_PRINTING_JOB_FAILED');
  await expect(printPage('<h1>Result</h1>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
