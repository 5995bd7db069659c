// Which reminders this device gives. The choice stays on the device, as the permission for them does.
import { useSyncExternalStore } from 'react';
import { deviceValue } from '#src/storage/deviceStore.js';
import { createListeners } from '#src/storage/listeners.js';

export const NO_REMINDERS = { daily: false, verdict: false, time: '20:00', morningTime: '07:30' };

const saved = deviceValue('reminders');
const listeners = createListeners();
let choice = NO_REMINDERS;
let reading;

function publish(next) {
  choice = next;
  listeners.notify();
}

function subscribe(listener) {
  // An unreadable choice leaves the switches off, where the user sees it.
  reading ??= saved
    .read()
    .then((text) => text && publish({ ...NO_REMINDERS, ...JSON.parse(text) }))
    .catch(() => {});
  return listeners.subscribe(listener);
}

export const useReminderChoice = () => useSyncExternalStore(subscribe, () => choice);

export async function chooseReminders(changes) {
  const next = { ...choice, ...changes };
  await saved.write(JSON.stringify(next));
  publish(next);
}
