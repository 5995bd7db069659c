import { loadLater } from '../components/loadLater.js';

/** A metric over two weeks, three months or a year: `{ metric, until, target?, firstSpan? }`. It arrives on first use. */
export const Trend = loadLater(() => import('./TrendSection.js'), 'TrendSection');
