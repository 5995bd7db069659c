// Local notifications. Nothing here registers for push or talks to a service.
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

const CHANNEL = 'experiments';
const LEAST_NOTICE_MS = 2000;

export const WORKS_WHEN_CLOSED = true;

/** Resolves to 'granted', 'refused' or 'unavailable'. */
export async function askToRemind(channelName) {
  // Android shows its permission prompt only once a channel exists. Expo Go has its own, and may refuse to make another.
  if (Platform.OS === 'android' && !isRunningInExpoGo()) {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'refused';
}

// Without a handler, one that falls due while the app is open is dropped. Without sound, Android shows no banner.
const IN_OPEN_APP = { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false };

async function replaceAll(reminders) {
  Notifications.setNotificationHandler({ handleNotification: async () => IN_OPEN_APP });
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { at, title, body } of reminders) {
    // iOS counts in whole seconds and throws for a time that has come, which would cost the rest.
    if (at - Date.now() < LEAST_NOTICE_MS) continue;
    await Notifications.scheduleNotificationAsync({
      content: { title, body },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
    });
  }
}

const inTurn = pLimit(1);

/** Replaces every scheduled reminder with these `{ at, title, body }`. Calls take turns, so none is doubled. */
export const scheduleReminders = (reminders) => inTurn(replaceAll, reminders);
