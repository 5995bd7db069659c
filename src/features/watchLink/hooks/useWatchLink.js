import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAccount } from '#src/shared/hooks/index.js';
import { useFetched } from '#src/shared/hooks/useFetched.js';

/** The server's word on the account's watch, or the `error` of asking for it. `change(call)` rejects if nothing changed. */
export function useWatchLink() {
  const { backend } = useAccount();
  const [link, setLink] = useState(null);
  const load = useCallback(() => backend.watchStatus().then(setLink), [backend]);
  const { error, busy, refresh } = useFetched(load, { isWanted: useIsFocused() });

  const change = (call) =>
    call().then(setLink, async (failure) => {
      // The change may have been made and only its reply lost, or another phone may have made one.
      const found = await backend.watchStatus().catch(() => link);
      if (found.changedAt === link.changedAt) throw failure;
      setLink(found);
    });

  return { link, error: busy ? null : error, reload: refresh, change };
}
