import Papa from 'papaparse';
import { isDay, shiftDay } from '../days.js';
import { isEnterable } from '../metrics.js';
import { readNumber } from '../numberText.js';
import { HistoryError } from './HistoryError.js';

const NAMES = { steps: 'steps', sleep_minutes: 'sleep', hrv_ms: 'hrv', resting_heart_rate: 'restingHr' };

/** Reads a file into `{ kind, days, sources, columns, skipped, skippedCount, questions }`. */
export async function readHistory(blob, { answers = {}, signal, onProgress } = {}) {
  if (blob.size === 0) throw new HistoryError('empty');
  const text = new TextDecoder().decode(await blob.slice(0, blob.size).arrayBuffer());
  if (signal?.aborted) throw signal.reason;
  const [header, ...rows] = Papa.parse(text, { skipEmptyLines: true }).data;
  if (!rows.some(([date]) => isDay(date))) throw new HistoryError('no_dates');
  const columns = header.slice(1).map((name, index) => {
    const chosen = answers[`column:${name}`] ?? NAMES[name] ?? 'ignore';
    return { key: name, name, metric: chosen === 'ignore' ? null : chosen, sample: rows[0][index + 1] };
  });
  const [days, sources, skipped] = [{}, {}, []];
  rows.forEach(([date, ...cells], row) => {
    if (!isDay(date)) return skipped.push({ line: row + 2, reason: 'no_date', text: date });
    columns.forEach(({ metric, name }, index) => {
      if (!metric || !cells[index]) return;
      const value = readNumber(cells[index], '.');
      if (!isEnterable(metric, value)) {
        skipped.push({ line: row + 2, reason: 'out_of_range', text: cells[index], column: name });
        return;
      }
      const day = metric === 'sleep' ? shiftDay(date, -1) : date;
      (days[day] ??= {})[metric] = value;
      (sources[day] ??= {})[metric] = 'CSV';
    });
  });
  onProgress?.(1);
  return { kind: 'csv', days, sources, columns, skipped, skippedCount: skipped.length, questions: [] };
}
