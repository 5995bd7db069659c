// Everything that a carer gets to see of a member. Nothing else of a member's records leaves the server.
import { dailyReadings } from '../dailyValues.js';
import { daySpan, shiftDay } from '../days.js';
import { METRIC_NAMES } from '../metrics.js';
import { SCORE_WEIGHTS, scoreOn } from '../score.js';
import { memberDay } from './links.js';
import { ALERT, SHOWN_DAYS } from './shareable.js';

// Longer than the gap between two nights, so that sharing sleep alone does not look stale every morning.
export const STALE_AFTER_MS = 36 * 3_600_000;

/** The days of records that a view needs: from the night before its first day, to a day ahead for a traveller. */
export function neededSpan(link, now) {
  const today = memberDay(link, now);
  return { from: shiftDay(today, -SHOWN_DAYS), to: shiftDay(today, 1) };
}

function lastSyncOf(records, shared) {
  const feeds = (metric, date) =>
    date >= shared[metric] || (metric in SCORE_WEIGHTS && (date >= shared.score || date >= shared.alert));
  const isShared = (record) =>
    Object.entries(dailyReadings([record])).some(([metric, days]) =>
      Object.keys(days).some((day) => feeds(metric, day)),
    );
  const arrival = ({ arrivedAt, updatedAt }) => arrivedAt ?? Date.parse(updatedAt);
  const latest = [...records].sort((a, b) => arrival(b) - arrival(a)).find(isShared);
  return latest ? new Date(arrival(latest)).toISOString() : null;
}

/**
 * `records` are the member's dated ones over `neededSpan`, and `goals` all of their goals records.
 * A record's `arrivedAt` is when the server took it in, which can be long after it was made.
 */
export function memberView(link, { records, goals }, now) {
  const { shared } = link;
  const today = memberDay(link, now);
  const { from, to } = neededSpan(link, now);
  const readings = dailyReadings(records);
  // A choice that is off has no first day, and no date is at or after undefined.
  const isOpen = (name, date) => date >= shared[name];
  const scoreOf = (date) => scoreOn(date, readings, goals).total;

  function valueOf(name, date) {
    if (name === 'score') return scoreOf(date);
    const reading = readings[name][date];
    // A total that was last read before its day was over would pass for a whole day.
    return !reading || (reading.partial && date < today) ? null : reading.value;
  }

  function valuesOn(date) {
    const open = ['score', ...METRIC_NAMES].filter((name) => isOpen(name, date));
    return open.map((name) => [name, valueOf(name, date)]).filter(([, value]) => value !== null);
  }

  const filled = daySpan(shiftDay(from, 1), to)
    .map((date) => [date, valuesOn(date)])
    .filter(([, values]) => values.length > 0);
  const alertDays = daySpan(shiftDay(today, -ALERT.days), shiftDay(today, -1));
  const isLow = (date) => isOpen('alert', date) && (scoreOf(date) ?? Infinity) < ALERT.under;
  const lastSyncAt = lastSyncOf(records, shared);
  const quietSince = lastSyncAt ? Date.parse(lastSyncAt) : link.acceptedAt;

  return {
    id: link.id,
    alias: link.alias,
    email: link.memberEmail,
    shared,
    today,
    days: Object.fromEntries(filled.map(([date, values]) => [date, Object.fromEntries(values)])),
    alert: shared.alert ? alertDays.every(isLow) : null,
    unscoredDays: alertDays.filter((date) => isOpen('alert', date) && scoreOf(date) === null),
    lastSyncAt,
    stale: Object.keys(shared).length > 0 && now - quietSince > STALE_AFTER_MS,
  };
}
