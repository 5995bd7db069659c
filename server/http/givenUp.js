/** A signal for work that nobody waits for any more: the client has gone, or `longestMs` have passed. */
export function givenUp(reply, longestMs) {
  const controller = new AbortController();
  const timer = longestMs && setTimeout(() => controller.abort(), longestMs);
  reply.raw.once('close', () => {
    clearTimeout(timer);
    controller.abort();
  });
  return controller.signal;
}
