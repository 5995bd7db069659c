// What an import writes, and what undoing it writes. Typed corrections are other records and are never touched.
import { METRICS } from '../metrics.js';
import { dayValueId } from './ids.js';
import { LIMITS } from './limits.js';

const readingOf = ({ value, source, partial, importId }) => ({ value, source, partial, importId });

/**
 * Writes for the values that are new or differ from the `held` records, so a repeat writes nothing.
 * `readOn` is the day that the values were taken, whose totals were still growing.
 */
export function sampleWrites({ days, sources, held, importId, readOn }) {
  const heldById = new Map(held.filter(({ type }) => type === 'healthSample').map(({ id, data }) => [id, data]));
  return Object.entries(days).flatMap(([date, values]) =>
    Object.entries(values).flatMap(([metric, exact]) => {
      const id = dayValueId(metric, date);
      const before = heldById.get(id);
      const value = Number(exact.toFixed(3));
      const source = sources[date][metric];
      const partial = (date >= readOn && METRICS[metric].daily === 'total') || undefined;
      // An older export never replaces a whole day with its beginning.
      if (partial && before && !before.partial) return [];
      if (before?.value === value && before.source === source && before.partial === partial) return [];
      const replaced =
        before && importId ? [readingOf(before), ...(before.replaced ?? [])].slice(0, LIMITS.importsKept) : undefined;
      return { type: 'healthSample', id, data: { date, metric, value, source, partial, importId, replaced } };
    }),
  );
}

/** Writes that put back what stood before the import, in the `held` records that still come from it. */
export function undoWrites({ held, importId }) {
  return held
    .filter(({ type, data }) => type === 'healthSample' && data.importId === importId)
    .map(({ type, id, data }) => {
      const [earlier, ...rest] = data.replaced ?? [];
      if (!earlier) return { type, id, data, deleted: true };
      const replaced = rest.length > 0 ? rest : undefined;
      return { type, id, data: { date: data.date, metric: data.metric, ...earlier, replaced } };
    });
}
