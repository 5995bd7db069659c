import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shiftDay } from '#src/core/days.js';
import { HISTORY_DAYS } from '#src/core/experiments/design.js';
import { planReminders } from '#src/core/experiments/reminderPlan.js';
import { scheduleReminders } from '#src/services/reminders/reminders.js';
import { useAttempt, useRecordsBetween, useToday } from '#src/shared/hooks/index.js';
import { useCurrentExperiments } from '#src/shared/hooks/useCurrentExperiments.js';

/** Keeps the device's scheduled reminders in step with the experiments. */
export function ReminderScheduler({ choice }) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const today = useToday();
  const experiments = useCurrentExperiments();
  const records = useRecordsBetween(shiftDay(today, -HISTORY_DAYS), today);
  // As text, so that the schedule is replaced only when it differs.
  const plan = useMemo(
    () => records && JSON.stringify(planReminders({ experiments, records, choice, now: new Date() })),
    [experiments, records, choice],
  );

  useEffect(() => {
    if (!plan) return;
    // The words are fixed: a lock screen shows neither a habit nor a value.
    const reminders = JSON.parse(plan).map(({ kind, at }) => ({
      at: new Date(at),
      title: t(`experiments.reminders.${kind}Title`),
      body: t(`experiments.reminders.${kind}Body`),
    }));
    attempt(() => scheduleReminders(reminders.filter(({ at }) => at > new Date())));
  }, [plan, t, attempt]);
  return null;
}
