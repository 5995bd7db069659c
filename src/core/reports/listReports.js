import { mondayOf, shiftDay } from '../days.js';
import { spanBehind, weekReport } from './weekReport.js';

const earlierOf = (a, b) => (a < b ? a : b);

/**
 * Up to `limit` reports of weeks that start before `before`, newest first, and the `next` value of `before` (null at
 * the end). `read({ from, to })` gives dated records. `lastDayBefore(day)` gives the last earlier day that may have
 * any, or null, so that empty stretches cost nothing. After `patience` weeks without data the page ends short.
 */
export async function listReports({
  today,
  before = today,
  limit,
  patience = Infinity,
  isBrief,
  goalRecords,
  read,
  lastDayBefore,
}) {
  const reports = [];
  let edge = earlierOf(mondayOf(today), mondayOf(shiftDay(before, 6)));
  for (let emptyWeeks = 0; emptyWeeks < patience;) {
    const last = await lastDayBefore(edge);
    if (!last) return { reports, next: null };
    // A Sunday night belongs to the week after it.
    const weekStart = mondayOf(earlierOf(shiftDay(last, 1), shiftDay(edge, -1)));
    const report = weekReport({
      weekStart,
      records: await read(spanBehind(weekStart, isBrief)),
      goalRecords,
      today,
      isBrief,
    });
    if (report && reports.length === limit) break;
    if (report) reports.push(report);
    else emptyWeeks += 1;
    edge = weekStart;
  }
  return { reports, next: edge };
}
