import { monthSpan } from '../../../core/days.js';
import { nextRound } from '../../../core/experiments/assess.js';
import { findRival } from '../../../core/experiments/holding.js';
import { windowsOf } from '../../../core/experiments/windows.js';
import { experimentDayId } from '../../../core/records/ids.js';
import { useAccount, useAttempt, useOpenInTab, useSave, useSingleRun, useToday } from '../../../shared/hooks/index.js';
import { newId } from '../../../storage/newId.js';

const dayWrite = (type, { id }, date, fields) => ({
  type,
  id: experimentDayId(id, date),
  data: { experimentId: id, date, ...fields },
  deleted: Object.values(fields).every((value) => value === undefined),
});

export const checkInWrite = (experiment, { date, answer, note }) =>
  dayWrite('checkIn', experiment, date, { answer, note: note || undefined });

export const setAsideWrite = (experiment, { date, reason }) => dayWrite('setAside', experiment, date, { reason });

export function useExperimentActions() {
  const { store } = useAccount();
  const today = useToday();
  const save = useSave();
  const attempt = useAttempt();
  const openInTab = useOpenInTab();
  const once = useSingleRun();

  const open = (id) => openInTab('Experiments', 'Experiment', { id });
  const abandoned = (experiment) => ({
    ...experiment,
    data: { ...experiment.data, status: 'abandoned', abandonedOn: today },
  });

  /** Saves a new experiment, in place of `replaced` if one is given, and opens it. */
  async function begin(data, replaced) {
    const experiment = { type: 'experiment', id: newId(), data };
    const others = store.shelf('experiment').filter(({ id }) => id !== replaced?.id);
    if (findRival(experiment, others)) throw Object.assign(new Error('The metric is taken.'), { code: 'metric_taken' });
    await store.save(replaced ? [abandoned(replaced), experiment] : [experiment]);
    open(experiment.id);
  }
  const start = (data, replaced) => once(() => attempt(() => begin(data, replaced)));

  return {
    open,
    start,
    abandon: (experiment) => save(abandoned(experiment)),
    repeat: (experiment, startDate) => start(nextRound(experiment, { startDate, today })),
    restart: (experiment, startDate) => start(nextRound(experiment, { startDate, today }), experiment),
    async remove(experiment) {
      const { baselineStart, endDate } = windowsOf(experiment.data.startDate);
      const around = await store.read(['firstVerdict', ...monthSpan(baselineStart, endDate)]);
      const own = around.filter(({ id, data }) => (data.experimentId ?? id) === experiment.id);
      return save([experiment, ...own].map((record) => ({ ...record, deleted: true })));
    },
  };
}
