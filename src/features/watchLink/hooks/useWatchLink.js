import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAccount, useSubmit } from '../../../shared/hooks/index.js';

/** The server's word on the account's watch, or the `error` of asking for it. `change(call)` rejects if nothing changed. */
export function useWatchLink() {
  const { backend } = useAccount();
  const [link, setLink] = useState(null);
  const { error, submit } = useSubmit();
  const reload = useCallback(() => void submit(() => backend.watchStatus().then(setLink)), [backend, submit]);
  useFocusEffect(reload);

  const change = (call) =>
    call().then(setLink, async (failure) => {
      // The change may have been made and only its reply lost, or another phone may have made one.
      const found = await backend.watchStatus().catch(() => link);
      if (found.changedAt === link.changedAt) throw failure;
      setLink(found);
    });

  return { link, error, reload, change };
}
