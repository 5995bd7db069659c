// A page cannot schedule a notification, so these are timers that run while it is open.
const LONGEST_TIMER_MS = 2 ** 31 - 1;

export const WORKS_WHEN_CLOSED = false;

export async function askToRemind() {
  if (!window.Notification || !navigator.serviceWorker) return 'unavailable';
  return (await Notification.requestPermission()) === 'granted' ? 'granted' : 'refused';
}

async function show({ at, title, body }) {
  const worker = await navigator.serviceWorker.ready;
  // The tag makes two open tabs show it once.
  if (Notification.permission === 'granted') await worker.showNotification(title, { body, tag: at.toISOString() });
}

let timers = [];

export async function scheduleReminders(reminders) {
  timers.forEach(clearTimeout);
  timers = reminders
    .filter(({ at }) => at - Date.now() < LONGEST_TIMER_MS)
    .map((reminder) => setTimeout(() => show(reminder), reminder.at - Date.now()));
}
