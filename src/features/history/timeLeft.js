// Turns a read's many reports of progress into a few a second, with an estimate of the time left.
const REPORT_EVERY_MS = 250;
// Until then the rate says more about opening the file than about reading it.
const SETTLED = { ms: 1000, share: 0.002 };

/** A function for `onProgress`, which calls `report({ share, secondsLeft? })`. */
export function estimateTimeLeft(report, now = Date.now) {
  let first = null;
  let reportedAt = -Infinity;
  return (share) => {
    const at = now();
    first ??= { at, share };
    if (at - reportedAt < REPORT_EVERY_MS) return;
    reportedAt = at;
    const [elapsed, done] = [at - first.at, share - first.share];
    const isSettled = elapsed >= SETTLED.ms && done >= SETTLED.share;
    report({ share, secondsLeft: isSettled ? ((1 - share) * elapsed) / done / 1000 : undefined });
  };
}
