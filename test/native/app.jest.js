// The whole phone app on the sample account. The tests run in order, as one visit.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native/pure';
import { getItemAsync } from 'expo-secure-store';
import { localDay, shiftDay } from '#src/core/days.js';
import { pickFiles } from '#src/services/files/files.js';
import { SESSION_KEY } from '#src/services/session/savedSession.js';
import { navigationRef } from '#src/shell/Navigation.js';
import { ROUTES_ABOVE_TABS, TABS } from '#src/shell/routes.js';
import { everydayRecords, exportXml, exportZip } from '../support/healthExport.js';
import { userWillPick } from './standIns/documentPicker.js';
import { phone, requestPermissionsAsync } from './standIns/notifications.js';
import { filesIn } from './support.js';

configure({ asyncUtilTimeout: 30_000 });

const EXPORT = { name: 'export.zip', bytes: exportZip(exportXml(everydayRecords('2025-06-30', 30))) };
const PARAMS = {
  id: 'sample-lunchWalk',
  metric: 'water',
  code: 'ABCD',
  design: 'coin_flip',
  date: localDay(),
  weekStart: shiftDay(localDay(), -7),
};

const press = async (label) => fireEvent.press(await screen.findByLabelText(label));
const go = (...route) => act(async () => navigationRef.navigate(...route));
const goInTab = (tab, name) => go('Tabs', { screen: tab, params: { screen: name, params: PARAMS, initial: false } });
const goBack = () => act(async () => navigationRef.goBack());

async function expectDrawn(name) {
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  expect(navigationRef.getCurrentRoute().name).toBe(name);
  expect(screen.queryByText('Something went wrong')).toBeNull();
  expect(screen.queryAllByRole('heading').length).toBeGreaterThan(0);
}

const complaints = [];
jest.spyOn(console, 'error').mockImplementation((...parts) => complaints.push(parts.join(' ')));
afterEach(() => {
  // React's reminders about act() concern background work that these tests do not wait for.
  expect(complaints.splice(0).filter((text) => !/\bact\(/.test(text))).toEqual([]);
});
afterAll(() => screen.unmount());

test('it starts, and erases the copy that an unfinished import left', async () => {
  userWillPick([EXPORT]);
  await pickFiles();
  expect(filesIn()).toHaveLength(1);
  const { App } = await import('#src/shell/App.js');
  render(<App />);
  await screen.findByLabelText('Server address');
  expect(filesIn()).toEqual([]);
});

test('the sample opens, with its session in the keychain only', async () => {
  await press('Try with sample data');
  await screen.findByLabelText(/^Life score: \d/);
  expect(await getItemAsync(SESSION_KEY)).toContain('sample');
  expect(await AsyncStorage.getItem(SESSION_KEY)).toBeNull();
});

test("an experiment's chart is drawn", async () => {
  await goInTab('Experiments', 'Experiment');
  fireEvent(await screen.findByLabelText(/^Steps over 28 days/), 'layout', { nativeEvent: { layout: { width: 300 } } });
  await waitFor(() => expect(screen.UNSAFE_getAllByType('RNSVGTSpan').length).toBeGreaterThan(2));
  await goBack();
});

for (const { name: tab, routes } of TABS) {
  test.each(routes)('$name is drawn', async ({ name }) => {
    await goInTab(tab, name);
    await expectDrawn(name);
    if (name !== routes[0].name) await goBack();
  });
}

test.each(ROUTES_ABOVE_TABS)('$name is drawn', async ({ name }) => {
  await go(name, PARAMS);
  await expectDrawn(name);
  await goBack();
});

test('an import leaves no copy of the export', async () => {
  await go('Import');
  userWillPick([EXPORT]);
  await press(/^Choose (a )?files?/);
  await press('Import 31 days');
  await screen.findByText('90 values imported');
  expect(filesIn()).toEqual([]);
  await goBack();
});

test('permission to remind is asked for only when a reminder is chosen', async () => {
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  await go('Reminders');
  await press(/^Verdict ready/);
  await waitFor(() => expect(phone.scheduled.length).toBeGreaterThan(0));
  expect(phone.scheduled[0].content.title).toBe('Your experiment is over');
  await goBack();
});

test('leaving ends the session and its reminders', async () => {
  await press('Leave');
  await screen.findByLabelText('Try with sample data');
  await waitFor(() => expect(phone.scheduled).toEqual([]));
  expect(await getItemAsync(SESSION_KEY)).toBeNull();
});
