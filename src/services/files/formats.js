// Loaded on first use. All need the CSV library, which would land in the first bundle if they arrived apart.
export { daysAsCsv } from '#src/core/experiments/daysCsv.js';
export { readHistory } from '#src/core/history/readHistory.js';
export { metricAsCsv } from '#src/core/metricCsv.js';
