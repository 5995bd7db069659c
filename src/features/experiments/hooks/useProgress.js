import { useEffect, useMemo } from 'react';
import { monthSpan } from '#src/core/days.js';
import { designOf } from '#src/core/experiments/design.js';
import { findRival } from '#src/core/experiments/holding.js';
import { progressOf } from '#src/core/experiments/progress.js';
import { slideOf, startWrite } from '#src/core/experiments/startDates.js';
import { useAccount, useRecordsBetween, useSyncProblem, useToday } from '#src/shared/hooks/index.js';

/** An experiment's days so far, and what they lack; null while they load. */
export function useProgress(experiment) {
  const today = useToday();
  const { historyStart, lastValueDate } = designOf(experiment.data);
  const records = useRecordsBetween(historyStart, lastValueDate);
  return useMemo(() => records && progressOf(experiment, records, today), [experiment, records, today]);
}

// The missing days may only be on another device, so this one catches up first and then looks again.
async function slide({ store, sync }, id, today) {
  if ((await sync.run()).problem) return;
  const experiments = store.shelf('experiment');
  const experiment = experiments.find((one) => one.id === id && one.data.status === 'active');
  if (!experiment) return;
  const { historyStart, lastValueDate } = designOf(experiment.data);
  const records = await store.read(monthSpan(historyStart, lastValueDate));
  const move = slideOf(experiment, progressOf(experiment, records, today), today);
  if (!move || findRival({ id, data: { ...experiment.data, ...move } }, experiments)) return;
  await store.save([startWrite(experiment, move.startDate, move)]);
}

/** Moves a suggested start once its baseline cannot be filled. Offline it waits, and the user can move it by hand. */
export function useSlidingStart(experiment, progress) {
  const account = useAccount();
  const today = useToday();
  const canSync = !useSyncProblem();
  const dueOn = slideOf(experiment, progress, today)?.startDate;
  useEffect(() => {
    // Nobody asked for this write, so a failure stays quiet; the card still offers the move.
    if (dueOn && canSync) slide(account, experiment.id, today).catch(() => {});
  }, [account, experiment.id, dueOn, canSync, today]);
}
