// Which stretches of sleep make the night, and which evening it goes under.
import { DAY, HOUR, dayNumberOf } from './clock.js';

const LONGEST_BREAK = 2 * HOUR;
const NAP = { under: 3 * HOUR, from: 8 * HOUR };
const LATE_EVENING = 21 * HOUR;

function joinPieces(pieces) {
  const sleeps = [];
  for (const piece of [...pieces].sort((a, b) => a.start - b.start || b.end - a.end)) {
    if (sleeps.length === 0 || piece.start - sleeps[sleeps.length - 1].end > LONGEST_BREAK) {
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
 * Sorts pieces `{ start, end, asleep, wake }` into `nights`, a map from an evening's day number to its longest sleep,
 * and `naps`. `asleep` is in seconds and `wake` is the wall time of `end`, which must be after `start`.
 */
export function findNights(pieces) {
  const [nights, naps] = [new Map(), []];
  for (const sleep of joinPieces(pieces)) {
    const wakeDay = dayNumberOf(sleep.wake);
    const wokeAt = sleep.wake - wakeDay * DAY;
    const evening = wokeAt >= LATE_EVENING ? wakeDay : wakeDay - 1;
    const rival = nights.get(evening);
    const shortAndByDay = sleep.asleep < NAP.under && wokeAt - (sleep.end - sleep.start) >= NAP.from;
    if (shortAndByDay || rival?.asleep >= sleep.asleep) {
      naps.push(sleep);
    } else {
      if (rival) naps.push(rival);
      nights.set(evening, sleep);
    }
  }
  return { nights, naps };
}
