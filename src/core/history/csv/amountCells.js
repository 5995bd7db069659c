// What a column's cells say by themselves. Nothing is kept for a single cell, since a table can have two million.
import { describeMetric } from '../../metrics.js';
import { readNumber } from '../../numberText.js';
import { unitNamed } from '../amountUnits.js';
import { isFilled, minutesIn, splitAmount } from './cells.js';
import { metricInName } from './columnNames.js';

const WHOLE_NUMBER = /^\d{1,15}$/;
// Three decimals could be a group of thousands.
const PLAIN_DECIMAL = /^\d{1,15}\.(?:\d\d?|\d{4,20})$/;

/** `{ point, comma, unit, suffix }` with the number under each decimal mark or null, `{ value }`, or `{ problem }`. */
export function takeApart(metric, text) {
  if (WHOLE_NUMBER.test(text)) return { point: Number(text), comma: Number(text), unit: undefined, suffix: '' };
  if (PLAIN_DECIMAL.test(text)) return { point: Number(text), comma: null, unit: undefined, suffix: '' };
  const storedUnit = describeMetric(metric).unit;
  const { digits, suffix } = splitAmount(text) ?? {};
  const unit = suffix ? unitNamed(metric, suffix) : undefined;
  if (digits && (unit || !suffix || storedUnit === 'own' || metricInName(suffix)?.metric === metric)) {
    const [point, comma] = [readNumber(digits, '.'), readNumber(digits, ',')];
    return point === null && comma === null ? { problem: 'not_a_number' } : { point, comma, unit, suffix };
  }
  const minutes = storedUnit === 'min' ? minutesIn(text) : null;
  return minutes === null ? { problem: digits ? 'unknown_unit' : 'not_a_number' } : { value: minutes };
}

/**
 * `marks` are the decimal marks that some cell proves, and `ambiguous` is a text that reads differently under each.
 * `bare` has the numbers that name no unit and are not zero, under `points` and `commas` (NaN where there is none),
 * and `textAt(position)` for their texts.
 */
export async function surveyCells({ metric, index }, rows, pace) {
  const survey = { marks: new Set(), suffixes: new Set(), hasFraction: false, zeroCount: 0, ambiguous: null };
  const [points, commas] = [new Float64Array(rows.length), new Float64Array(rows.length)];
  const positions = new Uint32Array(rows.length);
  let count = 0;
  await pace.each(rows, (row, at) => {
    const text = row.cell(index);
    const { point, comma, unit, suffix } = isFilled(text) ? takeApart(metric, text) : {};
    if (point === undefined) return;
    if (point === null || comma === null) {
      survey.marks.add(point === null ? 'comma' : 'point');
      survey.hasFraction ||= !Number.isInteger(point ?? comma);
    } else if (point !== comma) survey.ambiguous ??= text;
    if (suffix) survey.suffixes.add(suffix.toLowerCase().replace(/s$/, ''));
    if ((point ?? comma) <= 0) survey.zeroCount += 1;
    else if (!unit) {
      points[count] = point ?? NaN;
      commas[count] = comma ?? NaN;
      positions[count] = at;
      count += 1;
    }
  });
  const textAt = (position) => rows[positions[position]].cell(index);
  return { ...survey, bare: { points: points.subarray(0, count), commas: commas.subarray(0, count), textAt } };
}
