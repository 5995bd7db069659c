import { useMemo } from 'react';
import { dailyReadings } from '#src/core/dailyValues.js';
import { shiftDay } from '#src/core/days.js';
import { goalsOn } from '#src/core/goals.js';
import { readingDate, scoreOn, targetsOf } from '#src/core/score.js';
import { useRecordsBetween, useRecordsOf } from '#src/shared/hooks/index.js';

/** What a screen shows of one day, with the records and readings since `from`. Null while they load. */
export function useDay(day, from = shiftDay(day, -1)) {
  const records = useRecordsBetween(from, day);
  const goalRecords = useRecordsOf('goals');
  return useMemo(() => {
    if (!records) return null;
    const readings = dailyReadings(records);
    return {
      day,
      from,
      records,
      readings,
      score: scoreOn(day, readings, goalRecords),
      targets: targetsOf(goalsOn(day, goalRecords)),
      readingOf: (metric) => readings[metric][readingDate(metric, day)],
      recordsOf: (type) => records.filter((record) => record.type === type && record.data.date === day),
    };
  }, [day, from, records, goalRecords]);
}
