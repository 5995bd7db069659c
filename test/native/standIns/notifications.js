// expo-notifications, after its Kotlin and Swift source. `phone` is what the system holds.
import { Platform } from 'react-native';

const START = { inExpoGo: false, userAllows: true, handler: null };

export const phone = { ...START, channels: new Map(), scheduled: [] };

export const resetPhone = () => Object.assign(phone, START, { channels: new Map(), scheduled: [] });

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export async function setNotificationChannelAsync(id, channel) {
  // The module looks up a provider of channels, which Expo Go may not have.
  if (phone.inExpoGo) throw new Error('null cannot be cast to non-null type NotificationsChannelsProvider');
  phone.channels.set(id, channel);
}

export const requestPermissionsAsync = jest.fn(async () => {
  const canPrompt = Platform.OS === 'ios' || phone.inExpoGo || phone.channels.size > 0;
  return { granted: canPrompt && phone.userAllows };
});

export const setNotificationHandler = (handler) => void (phone.handler = handler);

export const cancelAllScheduledNotificationsAsync = async () => void (phone.scheduled = []);

export async function scheduleNotificationAsync(request) {
  // iOS cuts the time to whole seconds and makes an interval of it.
  if (Platform.OS === 'ios' && Math.floor(request.trigger.date / 1000) * 1000 <= Date.now()) {
    throw new Error('time interval must be greater than 0');
  }
  phone.scheduled.push(request);
}

/** The titles that the user sees as banners when everything scheduled falls due in the open app. */
export async function bannersInOpenApp() {
  const wish = await phone.handler?.handleNotification();
  const shows = wish?.shouldShowBanner && (Platform.OS === 'ios' || wish.shouldPlaySound);
  return shows ? phone.scheduled.map(({ content }) => content.title) : [];
}
