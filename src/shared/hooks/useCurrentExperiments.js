import { useMemo } from 'react';
import { shiftDay } from '#src/core/days.js';
import { ROUND_DAYS, designOf } from '#src/core/experiments/design.js';
import { useRecordsOf } from './useRecords.js';
import { useToday } from './useToday.js';

const VERDICT_SHOWN_DAYS = 3;

/** The experiments that are scheduled, running or just finished, by their start. */
export function useCurrentExperiments() {
  const experiments = useRecordsOf('experiment');
  const today = useToday();
  return useMemo(() => {
    const lastOldVerdict = shiftDay(today, -VERDICT_SHOWN_DAYS);
    // Years of earlier ones are passed over without laying out their days.
    const lastOldStart = shiftDay(lastOldVerdict, -ROUND_DAYS - 1);
    return experiments
      .filter(({ data }) => data.status === 'active' && data.startDate > lastOldStart)
      .filter(({ data }) => designOf(data).verdictDate > lastOldVerdict)
      .sort((a, b) => a.data.startDate.localeCompare(b.data.startDate));
  }, [experiments, today]);
}
