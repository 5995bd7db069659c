// What could mislead about a result. Each check gives a list, which is empty unless it applies.
import { daySpan } from '../days.js';
import { isFilled } from './compare.js';
import { marginOf } from './effect.js';
import { usualVariation } from './usualVariation.js';
import { checkMap, checkQuestion, meanOf, validDays } from './validDays.js';
import { WINDOW_DAYS, windowsOf } from './windows.js';

// A baseline need not be extreme for the return to normal to look like an effect.
const UNUSUAL_BASELINE_RATE = 0.1;
const LEAST_USUAL_DAYS = 2 * WINDOW_DAYS;
const LEAST_DAYS_TO_COMPARE = 5;
const FEWER_ENTRIES_SHARE = 0.8;

/** The change from `before` to `after` where it is beyond usual variation, else 0. */
function shiftBetween(metric, { history, baseline }, before, after, rate) {
  const shift = meanOf(after) - meanOf(before);
  const variation = usualVariation(metric, { history, baseline }, before, after);
  return Math.abs(shift) > marginOf(variation, rate) ? shift : 0;
}

function unusualBaseline(metric, days) {
  const usual = days.history;
  if (!isFilled(days.baseline) || usual.length < LEAST_USUAL_DAYS) return [];
  const shift = shiftBetween(metric, days, usual, days.baseline, UNUSUAL_BASELINE_RATE);
  return shift === 0 ? [] : [{ kind: 'unusual_baseline', side: shift < 0 ? 'low' : 'high', usualMean: meanOf(usual) }];
}

const halvesOf = (days) => [days.slice(0, days.length >> 1), days.slice(days.length >> 1)];

// A slow trend hides in the baseline's own noise, but shows as four weeks that each go further.
function fourWeekShift(metric, days) {
  const earlier = days.history.filter(({ offset }) => offset >= -2 * WINDOW_DAYS);
  if (!isFilled(earlier)) return 0;
  const shift = shiftBetween(metric, days, earlier, days.baseline);
  const weeks = [earlier, days.baseline].flatMap(halvesOf).map(meanOf);
  return weeks.slice(1).every((mean, index) => (mean - weeks[index]) * shift > 0) ? shift : 0;
}

function priorTrend(metric, days) {
  if (!isFilled(days.baseline)) return [];
  const shift = shiftBetween(metric, days, ...halvesOf(days.baseline)) || fourWeekShift(metric, days);
  return shift === 0 ? [] : [{ kind: 'prior_trend', direction: shift < 0 ? 'down' : 'up' }];
}

// One that ran in both windows is named once, for the window in which it could pass for the habit.
function overlaps(windows, otherExperiments) {
  return otherExperiments
    .filter(
      ({ startDate, lastDay }) =>
        startDate <= lastDay && startDate <= windows.endDate && lastDay >= windows.baselineStart,
    )
    .map(({ id, lastDay }) => ({
      kind: 'other_experiment',
      id,
      window: lastDay < windows.startDate ? 'baseline' : 'test',
    }));
}

function mainSource(readings) {
  const holdsMost = ({ source }) => readings.filter((other) => other.source === source).length > readings.length / 2;
  return readings.length < LEAST_DAYS_TO_COMPARE ? undefined : readings.find(holdsMost)?.source;
}

function sourceChange(baseline, test) {
  const [from, to] = [baseline, test].map(mainSource);
  return from === undefined || to === undefined || from === to ? [] : [{ kind: 'source_changed', from, to }];
}

function entriesADay(readings) {
  const logged = readings.filter(({ entries }) => entries > 0);
  return logged.length < LEAST_DAYS_TO_COMPARE ? null : meanOf(logged.map(({ entries }) => ({ value: entries })));
}

function fewerEntries(baseline, test) {
  const [before, during] = [baseline, test].map(entriesADay);
  const fell = before !== null && during !== null && during <= FEWER_ENTRIES_SHARE * before;
  return fell ? [{ kind: 'fewer_entries', before, during }] : [];
}

/** `readings` is one metric of `dailyReadings`; `otherExperiments` are `{ id, startDate, lastDay }` as they ran. */
export function findCautions({ metric, startDate, today, readings, setAside, otherExperiments = [] }) {
  checkQuestion({ metric, startDate, today, setAside });
  checkMap('readings', readings);
  const windows = windowsOf(startDate);
  const values = Object.fromEntries(
    daySpan(windows.historyStart, windows.endDate).map((date) => [date, readings[date]?.value]),
  );
  const days = validDays({ metric, startDate, today, values, setAside });
  const [baseline, test] = [days.baseline, days.test].map((window) => window.map(({ date }) => readings[date]));
  return [
    ...unusualBaseline(metric, days),
    ...priorTrend(metric, days),
    ...overlaps(windows, otherExperiments),
    ...sourceChange(baseline, test),
    ...fewerEntries(baseline, test),
  ];
}
