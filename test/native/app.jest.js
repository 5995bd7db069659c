/* global expect, jest, test */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import { getItemAsync } from 'expo-secure-store';
import { SESSION_KEY } from '../../src/services/session/savedSession.js';
import { App } from '../../src/shell/App.js';
import { navigationRef } from '../../src/shell/Navigation.js';
import { ROUTES_ABOVE_TABS, TABS } from '../../src/shell/routes.js';
import { everydayRecords, exportXml, exportZip } from '../support/healthExport.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

configure({ asyncUtilTimeout: 60_000 });

const PARAMS = { id: 'sample-lunchWalk', metric: 'water', code: 'ABCD' };

const press = async (label) => fireEvent.press(await screen.findByLabelText(label));
const go = (...route) => act(async () => navigationRef.navigate(...route));

function pickFile(bytes) {
  const file = new File(Paths.cache, 'inbox');
  file.write(Uint8Array.from(bytes));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri, name: 'export.zip', size: bytes.length }] });
  return file;
}

async function expectDrawn(name) {
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  const drawn = !screen.queryByText('Something went wrong') && screen.queryAllByRole('heading').length > 0;
  expect({ name, drawn }).toEqual({ name, drawn: true });
}

test('the phone app opens the sample, draws every screen, schedules reminders and signs out', async () => {
  // React's reminders about act() concern background work that this test does not wait for.
  const complaints = [];
  jest
    .spyOn(console, 'error')
    .mockImplementation(
      (text, ...rest) => /not wrapped in act/.test(text) || complaints.push([text, ...rest].join(' ')),
    );
  render(<App />);
  expect(await screen.findByLabelText('Server address')).toBeTruthy();
  await press('Try with sample data');
  await screen.findByLabelText(/^Life score: \d/);
  expect(await getItemAsync(SESSION_KEY)).toContain('sample');
  expect(await AsyncStorage.getItem(SESSION_KEY)).toBeNull();

  await go('Tabs', { screen: 'Experiments', params: { screen: 'Experiment', params: PARAMS, initial: false } });
  fireEvent(await screen.findByLabelText(/^Steps over 28 days/), 'layout', { nativeEvent: { layout: { width: 300 } } });
  await waitFor(() =>
    expect(
      screen.UNSAFE_getAllByType('RNSVGCircle').length + screen.UNSAFE_getAllByType('RNSVGTSpan').length,
    ).toBeGreaterThan(5),
  );

  for (const { name: tab, routes } of TABS) {
    for (const { name } of routes) {
      await go('Tabs', { screen: tab, params: { screen: name, params: PARAMS, initial: false } });
      await expectDrawn(name);
    }
  }
  for (const { name } of ROUTES_ABOVE_TABS) {
    await go(name, PARAMS);
    await expectDrawn(name);
    await act(async () => navigationRef.goBack());
  }

  await go('Import');
  const zip = exportZip(exportXml(everydayRecords('2025-06-30', 30)));
  const picked = pickFile(zip);
  await press('Choose a file');
  await press('Import 31 days');
  await screen.findByText('90 values imported');
  expect([picked.exists, new Directory(Paths.cache, 'picked').exists]).toEqual([false, false]);

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await go('Reminders');
  await press(/^Verdict ready/);
  await waitFor(() => expect(Notifications.scheduled).toHaveLength(1));
  expect(Notifications.scheduled[0]).toMatchObject({
    content: { title: 'Your experiment is over' },
    trigger: { type: 'date' },
  });

  await press('Leave');
  await screen.findByLabelText('Try with sample data');
  await waitFor(() => expect(Notifications.scheduled).toHaveLength(0));
  expect(await getItemAsync(SESSION_KEY)).toBeNull();
  expect(complaints).toEqual([]);
});
