import { describeMetric, entryRange } from './metrics.js';
import { numberReadings, readDuration } from './numberText.js';
import { shownUnit } from './units.js';

const MAX_TYPED_LENGTH = 40;

function choose(candidates, [low, high]) {
  if (candidates.length === 0) return { problem: 'not_a_number' };
  const possible = candidates.filter((value) => value >= low && value <= high);
  if (possible.length === 0) return { problem: 'out_of_range' };
  return possible.length === 1 ? { value: possible[0] } : { problem: 'ambiguous' };
}

/**
 * Reads a typed amount into `{ value }`, or `{ problem }`: not_a_number, out_of_range or ambiguous.
 * `size` is how many stored units one typed unit holds; `range` is in stored units.
 */
export function readTypedAmount(text, { range, size = 1, whole = false }) {
  const readings = text.length > MAX_TYPED_LENGTH ? [] : numberReadings(text);
  // Nobody counts thousandths of a step, so "8,412" groups thousands.
  const meant = whole && readings.length > 1 ? [Math.max(...readings)] : readings;
  return choose(
    meant.map((number) => number * size),
    range,
  );
}

/** Reads a typed amount of a metric. Sleep is typed in hours, and any duration also as "7:30". */
export function readTypedValue(metric, text, { units = 'metric', range = entryRange(metric) } = {}) {
  const row = describeMetric(metric);
  const minutes = row.unit === 'min' && text.length <= MAX_TYPED_LENGTH ? readDuration(text) : null;
  if (minutes !== null) return choose([minutes], range);
  if (row.typedAs === 'hours') return readTypedAmount(text, { range, size: 60 });
  const { size, decimals } = shownUnit(row, units);
  return readTypedAmount(text, { range, size, whole: decimals === 0 });
}
