// Which stretches of sleep make the night, and which evening it goes under.
import { DAY, HOUR, dayNumberOf } from '../clock.js';

const LONGEST_BREAK = 2 * HOUR;
const NIGHT = { from: 21 * HOUR, length: 11 * HOUR };
const NAP = { under: 3 * HOUR, from: 8 * HOUR };
const ROUNDING = 5 * 60;

/**
 * @typedef {object} SleepPiece
 * @property {number} start
 * @property {number} end After `start`.
 * @property {number} asleep In seconds.
 * @property {number} wake The wall time of `end`.
 * @property {number} [version] Marks a device's summary of a whole sleep. Of two that overlap, the higher counts.
 * @property {string} [nightId] The same for pieces that the device calls one night.
 * @property {boolean} [minor] The device does not call it the main sleep, so it counts only if it began at night.
 */

const sinceNightfall = (wallTime) => (((wallTime - NIGHT.from) % DAY) + DAY) % DAY;
const byStart = (a, b) => a.start - b.start || b.end - a.end;

/** The day before waking, or the day itself for a sleep that ends late in the evening. */
export const eveningOf = (wake) => dayNumberOf(wake - NIGHT.from);

export const isNap = ({ start, end, asleep, wake }) =>
  asleep < NAP.under && wake - dayNumberOf(wake) * DAY - (end - start) >= NAP.from;

const beganAtNight = ({ start, end, wake }) => sinceNightfall(wake - (end - start)) < NIGHT.length;

// Two summaries of one sleep cannot be merged, since neither says when its waking minutes were.
function withoutRivals(summaries) {
  const keptByDay = new Map();
  const kept = [];
  for (const piece of summaries.sort((a, b) => b.version - a.version || b.asleep - a.asleep || byStart(a, b))) {
    const day = dayNumberOf(piece.end);
    const near = [day - 1, day, day + 1].flatMap((other) => keptByDay.get(other) ?? []);
    if (near.some((other) => Math.min(other.end, piece.end) - Math.max(other.start, piece.start) > ROUNDING)) continue;
    keptByDay.set(day, [...(keptByDay.get(day) ?? []), piece]);
    kept.push(piece);
  }
  return kept;
}

function continues(sleep, piece) {
  const pause = piece.start - sleep.end;
  if (pause <= LONGEST_BREAK || sinceNightfall(sleep.wake) + pause <= NIGHT.length) return true;
  return Boolean(piece.nightId) && piece.nightId === sleep.pieces[sleep.pieces.length - 1].nightId;
}

function joinPieces(pieces) {
  const sleeps = [];
  for (const piece of pieces.sort(byStart)) {
    if (sleeps.length === 0 || !continues(sleeps[sleeps.length - 1], piece)) {
      sleeps.push({ start: piece.start, end: piece.start, asleep: 0, pieces: [] });
    }
    const sleep = sleeps[sleeps.length - 1];
    sleep.pieces.push(piece);
    if (piece.end <= sleep.end) continue;
    const unseenShare = (piece.end - Math.max(piece.start, sleep.end)) / (piece.end - piece.start);
    sleep.asleep += piece.asleep * unseenShare;
    sleep.end = piece.end;
    sleep.wake = piece.wake;
  }
  return sleeps;
}

/**
 * Sorts pieces into `nights`, a map from an evening's day number to its longest sleep, and `naps`.
 * @param {SleepPiece[]} pieces
 */
export function findNights(pieces) {
  const counted = pieces.filter((piece) => !piece.minor || beganAtNight(piece));
  const stages = counted.filter(({ version }) => version === undefined);
  const summaries = withoutRivals(counted.filter(({ version }) => version !== undefined));
  const [nights, naps] = [new Map(), []];
  for (const sleep of joinPieces(stages.concat(summaries))) {
    const evening = eveningOf(sleep.wake);
    const rival = nights.get(evening);
    if (isNap(sleep) || rival?.asleep >= sleep.asleep) {
      naps.push(sleep);
    } else {
      if (rival) naps.push(rival);
      nights.set(evening, sleep);
    }
  }
  return { nights, naps };
}
