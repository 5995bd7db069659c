// The way in for history files of any kind, as docs/importing.md describes it.
import { clockIn, dayText, todayOn } from './clock.js';
import { Findings } from './Findings.js';
import { findJobs } from './findJobs.js';
import { HistoryError, enforceLimit } from './HistoryError.js';
import { Pace } from './Pace.js';
import { Readers } from './Readers.js';

// A file of a kind that is not read is named and passed over, if another is read. A broken one stops everything.
// The more telling reasons come first.
const PASSED_OVER = [
  'own_export',
  'locked_zip',
  'database',
  'workbook',
  'unused_table',
  'no_values',
  'no_dates',
  'no_export_in_zip',
  'foreign',
  'empty',
];
const SHARE_OF_READING = 0.98;

// A maker's zone has to be known before its times are read, and unknown tables are judged by their company.
function turnOf({ form, layout }) {
  if (layout?.table.zoneIn) return 0;
  return form === 'csv' && !layout ? 2 : 1;
}

async function runJobs(jobs, readers, { pace, findings }) {
  const total = jobs.reduce((sum, { file }) => sum + file.size, 0);
  const refusals = [];
  let done = 0;
  for (const job of jobs) {
    const { name, size } = job.file;
    findings.file = jobs.length > 1 ? name.slice(name.lastIndexOf('/') + 1) : undefined;
    pace.startStage((SHARE_OF_READING * done) / (total || 1), (SHARE_OF_READING * size) / (total || 1));
    const error = job.error ?? (await readers.read(job).catch((cause) => cause));
    if (error instanceof HistoryError && name) error.file = name;
    if (error instanceof HistoryError && PASSED_OVER.includes(error.code)) refusals.push(error);
    else if (error) throw error;
    done += size;
    if (pace.isDue()) await pace.rest();
  }
  findings.file = undefined;
  return refusals;
}

function lastDayOf({ values }) {
  let last = -Infinity;
  for (const { day } of values) last = Math.max(last, day);
  return last;
}

// A metric that stands in several files counts once: the most trusted table gives a day, and of equals the newest.
async function keepOnce(parts, { findings, pace }) {
  const ordered = parts.map((part) => ({ ...part, lastDay: parts.length > 1 ? lastDayOf(part) : 0 }));
  ordered.sort((a, b) => a.rank - b.rank || b.lastDay - a.lastDay || 0);
  for (const { values, maker } of ordered) {
    await pace.each(values, (found) => {
      const { day, metric, value } = found;
      // A maker's own tables differ a little as a rule, which nobody needs to hear.
      if (findings.keep(found) || findings.sources.get(day)[metric] === maker) return;
      findings.skip('other_file', { text: `${dayText(day)}: ${Math.round(value * 10) / 10}`, column: metric });
    });
  }
}

/**
 * Reads a file, or a list of files, into `{ kind, makers, days, sources, columns, skipped, skippedCount, unread,
 * questions }`. Rejects with a HistoryError, or with the signal's reason.
 */
export async function readHistory(picked, { timeZone, answers, outcomes = [], signal, onProgress, today } = {}) {
  const blobs = Array.isArray(picked) ? picked : [picked];
  const pace = new Pace(signal, onProgress);
  pace.stopIfCancelled();
  enforceLimit('filesPicked', blobs.length);
  const clock = clockIn(timeZone);
  const findings = new Findings(todayOn(clock, today), answers ?? {});
  const reading = { pace, clock, findings, outcomes };

  const found = [];
  for (const blob of blobs) found.push(await findJobs(blob, pace));
  const jobs = found.flat().sort((a, b) => turnOf(a) - turnOf(b));
  const readers = new Readers(reading);
  const refusals = await runJobs(jobs, readers, reading);
  const parts = await readers.finish();
  if (parts.length === 0) {
    const [first] = refusals.sort((a, b) => PASSED_OVER.indexOf(a.code) - PASSED_OVER.indexOf(b.code));
    throw first ?? new HistoryError(blobs.length === 0 ? 'empty' : 'unused_table');
  }
  await keepOnce(parts, reading);
  pace.stopIfCancelled();
  onProgress?.(1);
  const unread = refusals.map(({ file = '', code, params }) => ({ file, code, params }));
  return { ...readers.summary(), ...findings.result(), unread };
}
