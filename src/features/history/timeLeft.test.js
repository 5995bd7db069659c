import assert from 'node:assert/strict';
import { test } from 'node:test';
import { estimateTimeLeft } from './timeLeft.js';

test('the time left follows the rate so far, after a second, and a few times a second', () => {
  let now = 0;
  const reports = [];
  const onProgress = estimateTimeLeft(
    (report) => reports.push(report),
    () => now,
  );
  for (; now <= 2000; now += 25) onProgress(now / 10_000);
  assert.equal(reports.length, 9);
  assert.equal(reports[3].secondsLeft, undefined);
  assert.equal(Math.round(reports.at(-1).secondsLeft), 8);
});
