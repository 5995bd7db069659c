import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components/Toast.js';
import { useAccount } from './useAccount.js';

/** Words for a thrown error or an error code. */
export function useErrorText() {
  const { t } = useTranslation();
  return useCallback((error) => t([`errors.${error?.code ?? error}`, 'errors.unknown']), [t]);
}

/** `attempt(work)` runs async work, shows its failure, and resolves to whether it succeeded. */
export function useAttempt() {
  const toast = useToast();
  const errorText = useErrorText();
  return useCallback(
    async (work) => {
      try {
        await work();
        return true;
      } catch (error) {
        toast({ text: errorText(error), failed: true });
        return false;
      }
    },
    [toast, errorText],
  );
}

/** `attempt(work)` as above, and whether it is `busy` at work. */
export function useBusyAttempt() {
  const attemptNow = useAttempt();
  const [busy, setBusy] = useState(false);
  async function attempt(work) {
    setBusy(true);
    await attemptNow(work);
    setBusy(false);
  }
  return { busy, attempt };
}

/** `save(write or writes)`, each `{ type, id, data, deleted? }`. A failure is shown, and resolves to false. */
export function useSave() {
  const { store } = useAccount();
  const attempt = useAttempt();
  return useCallback((writes) => attempt(() => store.save([writes].flat())), [store, attempt]);
}
