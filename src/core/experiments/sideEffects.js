import { describeMetric } from '../metrics.js';
import { findMoves } from './compare.js';
import { designOf } from './design.js';
import { checkQuestion, hasEnoughDays, metricsIn, validDays } from './validDays.js';

/** "What else moved": every other metric or own outcome with enough valid days on both sides. */
export function findSideEffects({ metric, startDate, habitDays, today, valuesByMetric, setAside }) {
  checkQuestion({ metric, today, setAside });
  const [sameDay, nextDay] = [0, 1].map((lag) => designOf({ startDate, habitDays, lag }));
  const others = metricsIn(valuesByMetric)
    .filter((other) => other !== metric)
    .map((other) => {
      const design = habitDays && describeMetric(other).overnight ? nextDay : sameDay;
      const days = validDays(design, { metric: other, today, values: valuesByMetric[other], setAside });
      return { metric: other, kind: design.kind, days };
    });
  return findMoves(others.filter(({ days }) => hasEnoughDays(days.baseline) && hasEnoughDays(days.habit)));
}
