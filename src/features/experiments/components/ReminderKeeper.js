import { scheduleReminders } from '#src/services/reminders/reminders.js';
import { NO_REMINDERS, chooseReminders, useReminderChoice } from '../hooks/reminderChoice.js';

/** The `Scheduler` and its code are needed only once the user has chosen reminders. */
export function ReminderKeeper({ Scheduler }) {
  const choice = useReminderChoice();
  return choice !== NO_REMINDERS && <Scheduler choice={choice} />;
}

export async function endReminders() {
  await chooseReminders(NO_REMINDERS);
  await scheduleReminders([]);
}
