import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { assessExperiment, resultOf } from '../../../core/experiments/assess.js';
import { windowsOf } from '../../../core/experiments/windows.js';
import { useAccount, useRecordsBetween, useRecordsOf, useToday } from '../../../shared/hooks/index.js';

export const useExperiment = (id) => useRecordsOf('experiment').find((experiment) => experiment.id === id);

function useRecordsAround(experiment) {
  const { historyStart, endDate } = windowsOf(experiment.data.startDate);
  return useRecordsBetween(historyStart, endDate);
}

/** An experiment's result as it follows from today's data; null while that loads. */
export function useResult(experiment) {
  const today = useToday();
  const records = useRecordsAround(experiment);
  return useMemo(() => records && resultOf(experiment, records, today), [experiment, records, today]);
}

export function useAssessment(experiment) {
  const today = useToday();
  const experiments = useRecordsOf('experiment');
  const records = useRecordsAround(experiment);
  return useMemo(
    () => records && assessExperiment({ experiment, experiments, records, today }),
    [experiment, experiments, records, today],
  );
}

/** Notes the first verdict that the user is shown. Returns it once the verdict has changed, else null. */
export function useRevisedFrom({ id }, verdict) {
  const { store } = useAccount();
  const today = useToday();
  const first = useRecordsOf('firstVerdict').find((record) => record.id === id)?.data.verdict;
  useFocusEffect(
    useCallback(() => {
      // Nobody asked for this write, so a failure stays quiet; it is tried again at the next showing.
      if (verdict && !first)
        store.save([{ type: 'firstVerdict', id, data: { verdict, seenOn: today } }]).catch(() => {});
    }, [store, id, verdict, first, today]),
  );
  return verdict && first && first !== verdict ? first : null;
}
