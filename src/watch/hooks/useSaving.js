import { useState } from 'react';

/** `[failed, attempt]`: `attempt(work)` runs a write to the watch's storage, and `failed` says how the last one went. */
export function useSaving() {
  const [failed, setFailed] = useState(false);
  const attempt = (work) =>
    work().then(
      () => setFailed(false),
      () => setFailed(true),
    );
  return [failed, attempt];
}
