import { useMemo, useState } from 'react';
import { valuesOf } from '#src/core/dailyValues.js';
import { shiftDay } from '#src/core/days.js';
import { designOf } from '#src/core/experiments/design.js';
import { forecastExperiment } from '#src/core/experiments/forecast.js';
import { designsFor, pickedStart, proposeRound } from '#src/core/experiments/newRound.js';
import { keepingOf } from '#src/core/experiments/progress.js';
import { useReadings, useRecordsOf, useToday } from '#src/shared/hooks/index.js';

// The weeks before today and, for a look back, those before its start.
function useKnownDays(metric, startDate, today) {
  const recent = useReadings(designOf({ startDate: today }).historyStart, today);
  const earlier = designOf({ startDate: startDate < today ? startDate : today });
  const lookedBackOn = useReadings(earlier.historyStart, earlier.startDate);
  return useMemo(() => recent && { ...lookedBackOn?.[metric], ...recent[metric] }, [metric, recent, lookedBackOn]);
}

/**
 * The user's choices for a round, and the `plan` that follows from them and today's data, or null while that loads.
 * Until the user picks a date none is held, so the start follows midnight, an import and days typed meanwhile.
 */
export function usePlan({ question, seed, lastHabitDay, replaced, first }) {
  const today = useToday();
  const all = useRecordsOf('experiment');
  const [choices, setChoices] = useState({ kind: 'before_after', ...first });
  const metric = question.targetMetric;
  const startDate = choices.picked && pickedStart(choices.picked, today);
  const readings = useKnownDays(metric, startDate, today);

  const plan = useMemo(() => {
    if (!readings) return null;
    const kinds = designsFor(metric, readings, today);
    const kind = kinds.includes(choices.kind) ? choices.kind : kinds[0];
    const experiments = all.filter(({ id }) => id !== replaced?.id);
    const lastOnHabit = choices.stillOnHabit ? shiftDay(today, -1) : lastHabitDay;
    const facts = { question, seed, lastHabitDay: lastOnHabit, readings, experiments, today };
    const byKind = {};
    for (const each of kinds) {
      const own = { kind: each, lag: choices.lag, startDate: each === kind ? startDate : undefined };
      byKind[each] = proposeRound(facts, own);
    }
    const forecast = forecastExperiment({
      metric,
      direction: question.direction,
      startDate: byKind.before_after.chosen.data.startDate,
      today,
      values: valuesOf(readings),
    });
    return { ...byKind[kind], kind, byKind, forecast, readings, keeping: keepingOf(metric, readings, today) };
  }, [all, choices, lastHabitDay, metric, question, readings, replaced, seed, startDate, today]);

  return { plan, choices, choose: (changes) => setChoices((before) => ({ ...before, ...changes })) };
}
