/** `next()` gives the wait before a retry, which doubles from `firstMs` up to `longestMs` until `reset()`. */
export function createBackoff(firstMs, longestMs) {
  let failures = 0;
  return {
    next() {
      failures++;
      return Math.min(firstMs * 2 ** (failures - 1), longestMs);
    },
    reset() {
      failures = 0;
    },
  };
}
