import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { windowsOf } from '../../../core/experiments/windows.js';
import { planReminders } from '../../../core/experiments/reminderPlan.js';
import { scheduleReminders } from '../../../services/reminders/reminders';
import { useAttempt, useRecordsBetween, useRecordsOf, useToday } from '../../../shared/hooks/index.js';
import { NO_REMINDERS, chooseReminders, useReminderChoice } from '../hooks/reminderChoice.js';

function Scheduler({ choice }) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const today = useToday();
  const { baselineStart } = windowsOf(today);
  const experiments = useRecordsOf('experiment').filter(({ data }) => data.startDate >= baselineStart);
  const checkIns = (useRecordsBetween(today, today) ?? []).filter(({ type }) => type === 'checkIn');
  // As text, so that the schedule is replaced only when it differs.
  const plan = JSON.stringify(planReminders({ experiments, checkIns, choice, now: new Date() }));

  useEffect(() => {
    // The words are fixed: a lock screen shows neither a habit nor a value.
    const reminders = JSON.parse(plan).map(({ kind, at }) => ({
      at: new Date(at),
      title: t(`experiments.reminders.${kind}Title`),
      body: t(`experiments.reminders.${kind}Body`),
    }));
    attempt(() => scheduleReminders(reminders));
  }, [plan, t, attempt]);
  return null;
}

/** Keeps the device's scheduled reminders in step with the experiments. */
export function ReminderKeeper() {
  const choice = useReminderChoice();
  return choice !== NO_REMINDERS && <Scheduler choice={choice} />;
}

export async function endReminders() {
  await chooseReminders(NO_REMINDERS);
  await scheduleReminders([]);
}
