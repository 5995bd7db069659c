// Shares the thread with the screen during a long read, and is where a read reports progress and gets cancelled.
const WORK_MS = 25;

// Browsers hold a timer back by 4 ms, and by a second in a hidden tab, but not a message. Hermes has only timers.
function nextTurn() {
  return new Promise((resolve) => {
    if (typeof MessageChannel === 'undefined') {
      setTimeout(resolve, 0);
      return;
    }
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

export class Pace {
  fraction = 0;
  stage = { from: 0, share: 1 };
  restedAt = Date.now();

  constructor(signal, onProgress) {
    this.signal = signal;
    this.onProgress = onProgress;
  }

  /** Starts on the next `share` of all the work. */
  startStage(from, share) {
    this.stage = { from, share };
    this.reach(0);
  }

  /** Notes how much of the present stage is done. */
  reach(fraction) {
    this.fraction = Math.max(this.fraction, this.stage.from + this.stage.share * fraction);
  }

  isDue() {
    return Date.now() - this.restedAt >= WORK_MS;
  }

  stopIfCancelled() {
    if (!this.signal?.aborted) return;
    // React Native's signals carry no reason.
    throw this.signal.reason ?? Object.assign(new Error('The import was cancelled'), { name: 'AbortError' });
  }

  async rest() {
    this.onProgress?.(this.fraction);
    await nextTurn();
    this.stopIfCancelled();
    this.restedAt = Date.now();
  }

  async each(items, work) {
    let count = 0;
    for (const item of items) {
      work(item, count);
      count += 1;
      // Without a JIT, asking for the time costs as much as a light step.
      if (count % 16 === 0 && this.isDue()) await this.rest();
    }
  }

  async map(items, work) {
    const results = [];
    await this.each(items, (item, index) => results.push(work(item, index)));
    return results;
  }

  async filter(items, test) {
    const passed = [];
    await this.each(items, (item) => test(item) && passed.push(item));
    return passed;
  }
}
