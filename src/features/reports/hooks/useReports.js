import { useCallback, useMemo, useState } from 'react';
import { isDay, monthOf, monthSpan, shiftDay } from '#src/core/days.js';
import { listReports } from '#src/core/reports/listReports.js';
import { spanBehind, weekReport } from '#src/core/reports/weekReport.js';
import { useRecordsBetween, useRecordsOf, useToday } from '#src/shared/hooks/index.js';
import { useMonthSearch } from '#src/shared/hooks/useMonthSearch.js';

const PAGE_WEEKS = 6;

function lastDayAmong(months, before) {
  const dayBefore = shiftDay(before, -1);
  const month = months.find((name) => name <= monthOf(dayBefore));
  if (!month) return null;
  return month === monthOf(dayBefore) ? dayBefore : shiftDay(`${monthOf(shiftDay(`${month}-01`, 31))}-01`, -1);
}

/** The newest reports, or null while they are made. `showEarlier()` is there while more weeks have one. */
export function useReports() {
  const today = useToday();
  const goalRecords = useRecordsOf('goals');
  const [limit, setLimit] = useState(PAGE_WEEKS);
  const search = useCallback(
    ({ months, read }) =>
      listReports({
        today,
        limit,
        isBrief: true,
        goalRecords,
        read: async ({ from, to }) =>
          (await read(monthSpan(from, to))).filter(({ data }) => data.date >= from && data.date <= to),
        lastDayBefore: (before) => lastDayAmong(months, before),
      }),
    [today, limit, goalRecords],
  );
  const { found, searching } = useMonthSearch(search);
  return {
    reports: found?.reports ?? null,
    searching,
    showEarlier: found?.next && (() => setLimit(limit + PAGE_WEEKS)),
  };
}

/** One week's report: undefined while it loads, and null if there is none. `wanted` may come from an address. */
export function useReport(wanted) {
  const today = useToday();
  const goalRecords = useRecordsOf('goals');
  const weekStart = isDay(wanted) ? wanted : today;
  const { from, to } = spanBehind(weekStart);
  const records = useRecordsBetween(from, to);
  return useMemo(
    () => (records ? weekReport({ weekStart, records, goalRecords, today }) : undefined),
    [weekStart, records, goalRecords, today],
  );
}
