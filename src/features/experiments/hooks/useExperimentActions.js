import { useNavigation } from '@react-navigation/native';
import { monthSpan } from '#src/core/days.js';
import { seriesOf } from '#src/core/experiments/rounds.js';
import { designOf } from '#src/core/experiments/design.js';
import { findRival } from '#src/core/experiments/holding.js';
import { startWrite, startingOn } from '#src/core/experiments/startDates.js';
import { inUseWrites, metricTable } from '#src/core/outcomes.js';
import { useAccount, useAttempt, useOpenInTab, useSingleRun, useToday, useUndoable } from '#src/shared/hooks/index.js';
import { newId } from '#src/storage/newId.js';

const statusWrite = ({ type, id }, status, abandonedOn) => ({ type, id, data: { status, abandonedOn } });

function checkIsFree(candidate, experiments) {
  if (findRival(candidate, experiments))
    throw Object.assign(new Error('The metric is taken.'), { code: 'metric_taken' });
}

export function useExperimentActions() {
  const { store } = useAccount();
  const navigation = useNavigation();
  const today = useToday();
  const attempt = useAttempt();
  const undoable = useUndoable();
  const openInTab = useOpenInTab();
  const once = useSingleRun();

  const open = (id) => openInTab('Experiments', 'Experiment', { id });

  async function begin({ id, data }, replaced) {
    const others = store.shelf('experiment').filter((other) => other.id !== replaced?.id);
    // A second tap or another device has made this very round, and its plan stands.
    if (others.some((other) => other.id === id && other.data.status === 'active')) return open(id);

    const isUsed = store.hasHeld({ type: 'experiment', id, data });
    const experiment = { type: 'experiment', id: isUsed ? newId() : id, data };
    checkIsFree(experiment, others);
    await store.save([
      ...inUseWrites(data.targetMetric, metricTable(store.shelf('outcome'))),
      ...(replaced ? [statusWrite(replaced, 'abandoned', today)] : []),
      experiment,
    ]);
    return open(experiment.id);
  }

  async function recordsOf(experiment) {
    // The earlier weeks hold the check-ins of a start that was moved.
    const { historyStart, verdictDate } = designOf(experiment.data);
    const months = monthSpan(historyStart, [verdictDate, today].sort()[1]).slice(0, 12);
    const stored = await store.readStored(['experiment', 'edit', 'firstVerdict', ...months]);
    const own = stored.filter(({ id, data }) => (data.experimentId ?? data.targetId ?? id) === experiment.id);
    // The decision is the whole habit's, and goes with its last round.
    const series = seriesOf(experiment);
    const isLast = store.shelf('experiment').filter((other) => seriesOf(other) === series).length === 1;
    const decided = isLast ? await store.readStored(['decision', 'decisionNote']) : [];
    return [...own, ...decided.filter(({ id }) => id === series)];
  }

  return {
    open,
    edit: ({ id }) => navigation.navigate('EditExperiment', { id }),
    /** Opens the plan of a series' next round. `design` is 'before_after' or 'coin_flip'. */
    startNextRound: ({ id }, design) => navigation.navigate('NextRound', { id, design }),
    /** Saves a new experiment ({ id, data }), in place of `replaced` if one is given, and opens it. */
    start: (experiment, replaced) => once(() => attempt(() => begin(experiment, replaced))),
    moveStart: (experiment, startDate, more) =>
      attempt(async () => {
        const data = { ...experiment.data, ...startingOn(experiment.data, startDate) };
        checkIsFree({ id: experiment.id, data }, store.shelf('experiment'));
        await store.save([startWrite(experiment, startDate, more)]);
      }),
    abandon: (experiment, doneText) =>
      undoable.change(statusWrite(experiment, 'abandoned', today), statusWrite(experiment, 'active'), doneText),
    remove: (experiment) => attempt(async () => undoable.remove(await recordsOf(experiment))),
  };
}
