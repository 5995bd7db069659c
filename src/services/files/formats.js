// Loaded on first use. Both need the CSV library, which would land in the first bundle if they arrived apart.
export { daysAsCsv } from '../../core/experiments/daysCsv.js';
export { readHistory } from '../../core/history/readHistory.js';
