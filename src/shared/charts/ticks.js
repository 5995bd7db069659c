import { shownUnit } from '#src/core/units.js';

const ROUND_STEPS = [1, 2, 2.5, 5, 10];
const MINUTE_STEPS = [5, 10, 15, 30, 60, 120, 180, 240, 360];
const MOST_GAPS = 4;

function roundStep(least) {
  const magnitude = 10 ** Math.floor(Math.log10(least));
  return magnitude * ROUND_STEPS.find((step) => step * magnitude >= least);
}

/** Round ticks that enclose `values`. `size` is the shown unit in stored ones; `minutes` picks steps that suit a clock. */
export function ticksFor(values, { size = 1, minutes = false } = {}) {
  const [low, high] = [Math.min(...values) / size, Math.max(...values) / size];
  const least = Math.max((high - low) / MOST_GAPS, high / 100, 0.5);
  const step = (minutes && MINUTE_STEPS.find((candidate) => candidate >= least)) || roundStep(least);
  const first = Math.max(0, Math.ceil(low / step) - 1);
  const last = Math.max(first + 1, Math.ceil(high / step));
  return Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step * size);
}

/** Ticks for a metric's description. A rating always shows its whole scale, so that a small change looks small. */
export function metricTicks(values, metric, units) {
  if (metric.typedAs === 'rating') return [1, 2, 3, 4, 5];
  return ticksFor(values, { size: shownUnit(metric, units).size, minutes: metric.typedAs === 'hours' });
}
