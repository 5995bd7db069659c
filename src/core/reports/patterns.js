// What a person's last twelve weeks show beyond chance. docs/method.md explains the tests.
import { daySpan, shiftDay } from '../days.js';
import { HISTORY_DAYS, checkDay } from '../experiments/design.js';
import { FALSE_ALARM_RATE, chanceOf, percentOf } from '../experiments/effect.js';
import { leastError } from '../experiments/leastError.js';
import { meanOf, metricsIn, sumOf } from '../experiments/validDays.js';
import { describeMetric, isValidValue } from '../metrics.js';
import { testLink, withoutRoutine } from './links.js';

/**
 * @typedef {object} WeekendPattern
 * @property {'weekend'} kind
 * @property {[string]} metrics
 * @property {'up' | 'down'} direction of weekends, against weekdays
 * @property {number} difference in the metric's units
 * @property {number | null} effectPct
 * @property {number} weekdayMean
 * @property {number} weekendMean
 * @property {number} chance
 *
 * @typedef {object} LinkPattern
 * @property {'link'} kind
 * @property {[string, string]} metrics the earlier and the later; one of them is a night
 * @property {string} night
 * @property {0 | 1} lag 0 for a day and the night after it, 1 for a night and the day after it
 * @property {'up' | 'down'} direction of the later one, when the earlier is higher than usual
 * @property {number} difference in the later one, between the higher and the lower half of the earlier
 * @property {number} earlierDifference between those halves
 * @property {number} chance
 */

const LEAST_WEEKS = 6;
const SLOWEST_DRIFT_DAYS = 30;
const [WEDNESDAY, FRIDAY, SATURDAY] = [3, 5, 6];

const directionOf = (difference) => (difference > 0 ? 'up' : 'down');

/** For each week with both, the mean of its weekdays and how far its weekend lay from that. */
function weekendSteps(metric, days, firstWeekday) {
  // A night stands under its evening, so the weekend's nights are Friday's and Saturday's.
  const weekendStart = (describeMetric(metric).night ? FRIDAY : SATURDAY) - WEDNESDAY;
  const weeks = [];
  for (const day of days) {
    // Weeks run from Wednesday, which puts the weekend in their middle, where a trend cancels.
    const position = day.offset + firstWeekday + 7 - WEDNESDAY;
    const week = Math.floor(position / 7);
    weeks[week] ??= { weekend: [], weekdays: [] };
    const isWeekend = [weekendStart, weekendStart + 1].includes(position % 7);
    weeks[week][isWeekend ? 'weekend' : 'weekdays'].push(day);
  }
  return weeks
    .filter(({ weekend, weekdays }) => weekend.length >= 1 && weekdays.length >= 2)
    .map(({ weekend, weekdays }) => ({ level: meanOf(weekdays), value: meanOf(weekend) - meanOf(weekdays) }));
}

function testWeekend({ metric, days }, firstWeekday) {
  const steps = weekendSteps(metric, days, firstWeekday);
  if (steps.length < LEAST_WEEKS) return [];
  const difference = meanOf(steps);
  const weekdayMean = sumOf(steps, ({ level }) => level) / steps.length;
  const degreesOfFreedom = steps.length - 1;
  const variance = sumOf(steps, ({ value }) => (value - difference) ** 2) / degreesOfFreedom;
  const least = leastError(metric, { history: [], baseline: days, habit: [] });
  const standardError = Math.max(Math.sqrt(variance / steps.length), least);
  return {
    kind: 'weekend',
    metrics: [metric],
    direction: directionOf(difference),
    difference,
    effectPct: percentOf(difference, weekdayMean),
    weekdayMean,
    weekendMean: weekdayMean + difference,
    chance: chanceOf(difference, { standardError, degreesOfFreedom }),
  };
}

function testLinks(series) {
  const isNight = ({ metric }) => describeMetric(metric).night;
  if (!series.some(isNight)) return [];
  // What takes months to move cannot follow one night, and trying it would only raise the bar for the rest.
  const quick = series.filter(({ metric }) => describeMetric(metric).pattern.driftDays <= SLOWEST_DRIFT_DAYS);
  const unusual = quick.map(({ metric, days }) => ({ metric, surprises: withoutRoutine(days) }));
  const links = [];
  for (const night of unusual.filter(isNight)) {
    for (const day of unusual.filter((one) => !isNight(one))) {
      for (const lag of [0, 1]) {
        const [earlier, later] = lag === 0 ? [day, night] : [night, day];
        const figures = testLink(earlier.surprises, later.surprises, lag);
        if (!figures) continue;
        const metrics = [earlier.metric, later.metric];
        links.push({
          kind: 'link',
          metrics,
          night: night.metric,
          lag,
          direction: directionOf(figures.difference),
          ...figures,
        });
      }
    }
  }
  return links;
}

/** The tests of one kind share its false alarms (Bonferroni). */
const beyondChance = (tests) => tests.filter(({ chance }) => chance < FALSE_ALARM_RATE / tests.length);

/** @returns {(WeekendPattern | LinkPattern)[]} from the 84 days before `today`, the surest first */
export function findPatterns({ today, valuesByMetric }) {
  checkDay('today', today);
  const dates = daySpan(shiftDay(today, -HISTORY_DAYS), shiftDay(today, -1));
  const series = metricsIn(valuesByMetric).map((metric) => ({
    metric,
    days: dates
      .map((date, offset) => ({ offset, value: valuesByMetric[metric][date] }))
      .filter(({ value }) => isValidValue(metric, value)),
  }));
  const firstWeekday = new Date(dates[0]).getUTCDay();
  const weekends = series.flatMap((one) => testWeekend(one, firstWeekday));
  return [...beyondChance(weekends), ...beyondChance(testLinks(series))].sort((a, b) => a.chance - b.chance);
}
