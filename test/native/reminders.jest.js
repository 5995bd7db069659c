import { Platform } from 'react-native';
import { askToRemind, scheduleReminders } from '#src/services/reminders/reminders.js';
import { bannersInOpenApp, phone, resetPhone } from './standIns/notifications.js';

const dueIn = (minutes, title) => ({ at: new Date(Date.now() + minutes * 60_000), title, body: 'Open the app.' });
const scheduledTitles = () => phone.scheduled.map(({ content }) => content.title);

beforeEach(() => void resetPhone());

test('reminders can be switched on, and on Android go to a channel with a name', async () => {
  expect(await askToRemind('Experiments')).toBe('granted');
  await scheduleReminders([dueIn(5, 'Check in')]);
  const channel = phone.channels.get(phone.scheduled[0].trigger.channelId);
  expect(channel?.name).toBe(Platform.OS === 'android' ? 'Experiments' : undefined);
});

test('they can be switched on in Expo Go, which refuses to make a channel', async () => {
  phone.inExpoGo = true;
  expect(await askToRemind('Experiments')).toBe('granted');
});

test("the user's no is reported", async () => {
  phone.userAllows = false;
  expect(await askToRemind('Experiments')).toBe('refused');
});

test('one that falls due in the open app is shown', async () => {
  await scheduleReminders([dueIn(5, 'Check in')]);
  expect(await bannersInOpenApp()).toEqual(['Check in']);
});

test('of two plans made at once, the later one stands', async () => {
  await Promise.all([scheduleReminders([dueIn(5, 'Old'), dueIn(6, 'Older')]), scheduleReminders([dueIn(7, 'New')])]);
  expect(scheduledTitles()).toEqual(['New']);
});

test('one whose time passed while it waited does not cost the others', async () => {
  await scheduleReminders([dueIn(0, 'Just now'), dueIn(5, 'Later')]);
  expect(scheduledTitles()).toEqual(['Later']);
});
