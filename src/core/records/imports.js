// What an import writes, and what undoing it writes. Each import has records of its own, so that undoing one leaves
// those of every other, on any device. Typed corrections are other records and are never touched.
import CRC32 from 'crc-32';
import { describeMetric } from '../metrics.js';
import { sampleTypeOf } from '../outcomes.js';
import { dayValueId, sampleId } from './ids.js';
import { countingSample, layerOver } from './samples.js';

const samplesIn = (records) => records.filter(({ type, data }) => type === sampleTypeOf(data.metric));
const deleted = (record) => ({ ...record, deleted: true });

/**
 * The values that are new or differ from the `held` records, as `{ data, before }`, so a repeat changes nothing.
 * `readOn` is the day that the values were taken, whose totals were still growing.
 */
export function sampleChanges({ days, sources, held, readOn }) {
  const counting = new Map();
  for (const sample of samplesIn(held)) {
    const key = dayValueId(sample.data.metric, sample.data.date);
    counting.set(key, countingSample(counting.get(key), sample));
  }
  return Object.entries(days).flatMap(([date, values]) =>
    Object.entries(values).flatMap(([metric, exact]) => {
      const before = counting.get(dayValueId(metric, date));
      const value = Number(exact.toFixed(3));
      const source = sources[date][metric];
      const partial = (date >= readOn && describeMetric(metric).daily === 'total') || undefined;
      const was = before?.data;
      // An older export never replaces a whole day with its beginning.
      if (partial && was && !was.partial) return [];
      if (was?.value === value && was.source === source && was.partial === partial) return [];
      return { data: { date, metric, value, source, partial, layer: layerOver(before) }, before };
    }),
  );
}

/** Without an `importId`, these are the health store's own records. */
export const sampleWrites = (changes, importId) =>
  changes.map(({ data }) => ({
    type: sampleTypeOf(data.metric),
    id: sampleId(data.metric, data.date, importId),
    data: { ...data, importId },
  }));

/** An import's id comes from what it changes, so a second tap or a second device makes the same import, not a copy. */
export function importIdOf(changes) {
  const checksum = CRC32.str(JSON.stringify(changes.map(({ data }) => data))) >>> 0;
  return `${checksum.toString(36)}-${changes.length.toString(36)}`;
}

// 0.1.0 kept the readings that an import replaced inside its record. Each becomes a record of its own, as old as that
// one, so that it loses to its own import's undo on another device.
function unstacked({ type, data: { replaced = [], ...top }, updatedAt }) {
  const { date, metric } = top;
  return [top, ...replaced].map((reading, depth) => ({
    type,
    id: sampleId(metric, date, reading.importId),
    data: { date, metric, ...reading, layer: -depth, replaced: undefined },
    stampedAt: reading.importId && updatedAt,
  }));
}

/** Writes that take an import's values out of the `held` records. `keptIds` name the imports that still stand. */
export function undoWrites({ held, importId, keptIds }) {
  const isFrom = (reading) => reading.importId === importId;
  const stays = ({ data }) => !data.importId || (!isFrom(data) && keptIds.includes(data.importId));
  return samplesIn(held)
    .filter(({ data }) => isFrom(data) || data.replaced?.some(isFrom))
    .flatMap((sample) => {
      const ownId = sampleId(sample.data.metric, sample.data.date, importId);
      if (sample.id === ownId) return [deleted(sample)];
      return [deleted(sample), deleted({ ...sample, id: ownId }), ...unstacked(sample).filter(stays)];
    });
}

/** Writes that remove every measured value of one metric and day. */
export const removalWrites = ({ held, metric, date }) =>
  samplesIn(held)
    .filter(({ data }) => data.metric === metric && data.date === date)
    .map(deleted);
