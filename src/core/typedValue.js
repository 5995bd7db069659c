import { describeMetric, entryRange } from './metrics.js';
import { numberReadings, readDuration, readNumber } from './numberText.js';
import { shownUnit } from './units.js';

const MAX_TYPED_LENGTH = 40;
// Less than a sip was meant as litres.
const LEAST_ML = 10;

function choose(candidates, [low, high]) {
  if (candidates.length === 0) return { problem: 'not_a_number' };
  const possible = candidates.filter((value) => value >= low && value <= high);
  if (possible.length === 0) return { problem: 'out_of_range' };
  return possible.length === 1 ? { value: possible[0] } : { problem: 'ambiguous' };
}

function numbersMeant(text, { decimals, decimalMark }) {
  const readings = text.length > MAX_TYPED_LENGTH ? [] : numberReadings(text);
  if (readings.length < 2) return readings;
  // Nobody counts thousandths of a step, so "8,412" groups thousands.
  if (decimals === 0) return [Math.max(...readings)];
  return decimalMark ? [readNumber(text, decimalMark)] : readings;
}

/**
 * Reads a typed amount into `{ value }`, or `{ problem }`: not_a_number, out_of_range or ambiguous.
 * `size` is how many stored units one typed unit holds; `range` is in stored units. The unit is shown with `decimals`,
 * and the user's language has the `decimalMark` that settles the likes of "1,000".
 */
export function readTypedAmount(text, { range, size = 1, decimals = 2, decimalMark }) {
  // A limit is shown rounded, and may be typed as it is shown.
  const stored = (number) =>
    range.find((limit) => Number((limit / size).toFixed(decimals)) === number) ?? number * size;
  return choose(numbersMeant(text, { decimals, decimalMark }).map(stored), range);
}

/**
 * Reads a typed amount of a metric. Sleep is typed in hours, and any duration also as "7:30".
 * An amount that is not zero, but would count for nothing, has the problem too_small.
 */
export function readTypedValue(metric, text, { units = 'metric', range = entryRange(metric), decimalMark } = {}) {
  const row = describeMetric(metric);
  const minutes = row.unit === 'min' && text.length <= MAX_TYPED_LENGTH ? readDuration(text) : null;
  if (minutes !== null) return choose([minutes], range);
  if (row.typedAs === 'hours') return readTypedAmount(text, { range, size: 60, decimalMark });
  const { size, decimals } = shownUnit(row, units);
  const read = readTypedAmount(text, { range, size, decimals, decimalMark });
  const least = row.unit === 'ml' ? LEAST_ML : size / 10 ** decimals / 2;
  return read.value > 0 && read.value < least ? { problem: 'too_small' } : read;
}
