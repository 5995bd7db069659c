import { useMemo } from 'react';
import { assessExperiment } from '#src/core/experiments/assess.js';
import { roundsOf } from '#src/core/experiments/rounds.js';
import { assessHabit, spanOfRounds } from '#src/core/experiments/habits.js';
import { useRecordsBetween, useRecordsOf, useToday } from '#src/shared/hooks/index.js';

export const useExperiment = (id) => useRecordsOf('experiment').find((experiment) => experiment.id === id);

function useRecordsOfRounds(rounds) {
  const { from, to, months } = useMemo(() => spanOfRounds(rounds), [rounds]);
  return useRecordsBetween(from, to, months);
}

/** One round as it follows from today's data; null while that loads. */
export function useAssessment(experiment) {
  const today = useToday();
  const records = useRecordsOfRounds(useMemo(() => [experiment], [experiment]));
  return useMemo(() => records && assessExperiment({ experiment, records, today }), [experiment, records, today]);
}

/** All rounds of an experiment's habit; null while they load. An abandoned experiment stands alone. */
export function useHabit(experiment) {
  const today = useToday();
  const all = useRecordsOf('experiment');
  const experiments = useMemo(() => {
    const rounds = roundsOf(experiment, all);
    return rounds.some(({ id }) => id === experiment.id) ? rounds : [experiment];
  }, [experiment, all]);
  const records = useRecordsOfRounds(experiments);
  return useMemo(() => records && assessHabit({ experiments, records, today }), [experiments, records, today]);
}
