// Loaded on first use. All need the CSV library, which would land in the first bundle if they arrived apart.
export { daysAsCsv } from '../../core/experiments/daysCsv.js';
export { readHistory } from '../../core/history/readHistory.js';
export { metricAsCsv } from '../../core/metricCsv.js';
