// Posts as the feed's three senders write them. A day is `{ date, steps?, sleep?, water? }`, with the night before it.
import { shiftDay } from '#src/core/days.js';
import { clockIn } from '#src/core/history/clock.js';

export const ZONE = 'Europe/Amsterdam';

const clock = clockIn(ZONE);
const offsetNear = (seconds) => clock(seconds) - seconds;

/** The instant, in UTC, at which the zone's clocks show `time` on `date`. */
export function utcAt(date, time = '00:00') {
  const wall = Date.parse(`${date}T${time}:00Z`) / 1000;
  return new Date((wall - offsetNear(wall - offsetNear(wall))) * 1000).toISOString();
}

const later = (instant, minutes) => new Date(Date.parse(instant) + minutes * 60_000).toISOString();

export const webhookPost = (timestamp, lists) => ({ timestamp, app_version: '1.9', timezone: 'UTC', ...lists });

export const stepTotal = (date, count, until = utcAt(shiftDay(date, 1))) => ({
  count,
  start_time: utcAt(date),
  end_time: until,
});

export const drinkRecord = (id, at, liters, modified = at) => ({
  liters,
  start_time: at,
  end_time: later(at, 1),
  metadata: { id, data_origin: 'example.water', last_modified_time: modified },
});

/** A night that ends at 07:00 on `date`, with 20 waking minutes in it. */
export function sleepSession(date, asleepMin) {
  const start = later(utcAt(date, '07:00'), -asleepMin - 20);
  const stage = (name, from, to) => ({ stage: name, start_time: later(start, from), end_time: later(start, to) });
  return {
    session_end_time: utcAt(date, '07:00'),
    duration_seconds: (asleepMin + 20) * 60,
    stages: [stage('4', 0, 60), stage('1', 60, 80), stage('5', 80, asleepMin + 20)],
    metadata: { id: `sleep-${date}`, data_origin: 'example.watch', device: { type: 1, model: 'Pixel Watch' } },
  };
}

/** A first sync of `count` readings, one a minute, up to `until`. */
export const minuteReadings = (count, until) =>
  Array.from({ length: count }, (_, index) => {
    const [time, avg] = [later(until, index - count), 94 + (index % 5)];
    const metadata = { id: `reading-${index}`, data_origin: 'example.watch', last_modified_time: time };
    return { time, avg, min: avg, max: avg, percentage: avg, metadata };
  });

export function appleTime(date, time = '00:00') {
  const hours = offsetNear(Date.parse(utcAt(date, time)) / 1000) / 3600;
  return `${date} ${time}:00 +0${hours}00`;
}

export const autoExportPost = (metrics, workouts = []) => ({ data: { metrics, workouts } });

/** Each sender's post of one day. `until` is the time of a day that is not over. */
export const POSTS_OF_A_DAY = {
  'HC Webhook': ({ date, steps, sleep, water }, until) =>
    webhookPost(until ?? utcAt(shiftDay(date, 1), '00:00'), {
      steps: [stepTotal(date, steps, until)],
      sleep: [sleepSession(date, sleep)],
      hydration: [drinkRecord(`water-${date}`, utcAt(date, '00:00'), water / 1000)],
    }),
  'Health Auto Export': ({ date, steps, sleep, water }) =>
    autoExportPost([
      { name: 'step_count', units: 'count', data: [{ date: appleTime(date), qty: steps, source: 'Apple Watch' }] },
      { name: 'dietary_water', units: 'mL', data: [{ date: appleTime(date), qty: water }] },
      {
        name: 'sleep_analysis',
        units: 'hr',
        data: [{ date: appleTime(date), totalSleep: sleep / 60, source: 'Apple Watch' }],
      },
    ]),
  Shortcuts: (day) => day,
};

/** A client that posts with a new key of `user`. */
export async function connectFeed(user, timeZone = ZONE) {
  const sender = user.withToken((await user.call('POST', '/feed/key', { timeZone })).body.key);
  return { ...sender, post: (body) => sender.call('POST', '/feed', body) };
}
