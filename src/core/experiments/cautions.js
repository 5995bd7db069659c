// What could mislead about a result. Each check gives a list, which is empty unless it applies.
import { daySpan } from '../days.js';
import { SIDE_DAYS, designOf } from './design.js';
import { marginOf } from './effect.js';
import { learnUsual, variationBetween } from './usualVariation.js';
import { checkMap, hasEnoughDays, meanOf, validDays } from './validDays.js';

// A baseline need not be extreme for the return to normal to look like an effect.
const UNUSUAL_BASELINE_RATE = 0.1;
const LEAST_USUAL_DAYS = 2 * SIDE_DAYS;
const LEAST_DAYS_TO_COMPARE = 5;
const FEWER_ENTRIES_SHARE = 0.8;

/** The change from `before` to `after` where it is beyond usual variation, else 0. */
function shiftBetween(usual, before, after, rate) {
  const shift = meanOf(after) - meanOf(before);
  return Math.abs(shift) > marginOf(variationBetween(usual, before, after), rate) ? shift : 0;
}

function unusualBaseline(usual, { history, baseline }) {
  if (history.length < LEAST_USUAL_DAYS) return [];
  const shift = shiftBetween(usual, history, baseline, UNUSUAL_BASELINE_RATE);
  return shift === 0
    ? []
    : [{ kind: 'unusual_baseline', side: shift < 0 ? 'low' : 'high', usualMean: meanOf(history) }];
}

const halvesOf = (days) => [days.slice(0, days.length >> 1), days.slice(days.length >> 1)];

// A slow trend hides in the baseline's own noise, but shows as four weeks that each go further.
function fourWeekShift(usual, days) {
  const earlier = days.history.filter(({ offset }) => offset >= -SIDE_DAYS);
  if (!hasEnoughDays(earlier)) return 0;
  const shift = shiftBetween(usual, earlier, days.baseline);
  const weeks = [earlier, days.baseline].flatMap(halvesOf).map(meanOf);
  return weeks.slice(1).every((mean, index) => (mean - weeks[index]) * shift > 0) ? shift : 0;
}

function priorTrend(usual, days) {
  const shift = shiftBetween(usual, ...halvesOf(days.baseline)) || fourWeekShift(usual, days);
  return shift === 0 ? [] : [{ kind: 'prior_trend', direction: shift < 0 ? 'down' : 'up' }];
}

// Chance spreads a coin-flip round's two sides over the same weeks, so what led up to them favours neither.
function leadUp(design, metric, days) {
  if (design.kind === 'coin_flip' || !hasEnoughDays(days.baseline)) return [];
  const usual = learnUsual(metric, { ...days, habit: [] });
  return [...unusualBaseline(usual, days), ...priorTrend(usual, days)];
}

// One that ran on both sides is named once, for the side on which it could pass for the habit.
function overlaps(design, otherExperiments) {
  return otherExperiments.flatMap(({ id, startDate, lastDay }) => {
    const shared = design.days.filter(({ date }) => date >= startDate && date <= lastDay);
    if (shared.length === 0) return [];
    return [
      { kind: 'other_experiment', id, window: shared.some(({ side }) => side === 'habit') ? 'test' : 'baseline' },
    ];
  });
}

function mainSource(readings) {
  const holdsMost = ({ source }) => readings.filter((other) => other.source === source).length > readings.length / 2;
  return readings.length < LEAST_DAYS_TO_COMPARE ? undefined : readings.find(holdsMost)?.source;
}

function sourceChange(baseline, habit) {
  const [from, to] = [baseline, habit].map(mainSource);
  return from === undefined || to === undefined || from === to ? [] : [{ kind: 'source_changed', from, to }];
}

function entriesADay(readings) {
  const logged = readings.filter(({ entries }) => entries > 0);
  return logged.length < LEAST_DAYS_TO_COMPARE ? null : meanOf(logged.map(({ entries }) => ({ value: entries })));
}

function fewerEntries(baseline, habit) {
  const [before, during] = [baseline, habit].map(entriesADay);
  const fell = before !== null && during !== null && during <= FEWER_ENTRIES_SHARE * before;
  return fell ? [{ kind: 'fewer_entries', before, during }] : [];
}

/** `readings` is one metric of `dailyReadings`; `otherExperiments` are `{ id, startDate, lastDay }` as they ran. */
export function findCautions({ metric, startDate, habitDays, lag, today, readings, setAside, otherExperiments = [] }) {
  const design = designOf({ startDate, habitDays, lag });
  checkMap('readings', readings);
  const values = Object.fromEntries(
    daySpan(design.historyStart, design.lastValueDate).map((date) => [date, readings[date]?.value]),
  );
  const days = validDays(design, { metric, today, values, setAside });
  const [baseline, habit] = [days.baseline, days.habit].map((side) => side.map(({ date }) => readings[date]));
  return [
    ...leadUp(design, metric, days),
    ...overlaps(design, otherExperiments),
    ...sourceChange(baseline, habit),
    ...fewerEntries(baseline, habit),
  ];
}
