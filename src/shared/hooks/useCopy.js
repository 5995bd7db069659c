// Not in index.js, which would bring the clipboard into the first bundle.
import { useTranslation } from 'react-i18next';
import { copyText } from '#src/services/files/clipboard.js';
import { useToast } from '../components/Toast.js';
import { useAttempt } from './useSave.js';

/** `copy(text)` puts text on the clipboard, and says whether that worked. */
export function useCopy() {
  const { t } = useTranslation();
  const toast = useToast();
  const attempt = useAttempt();
  return (text) =>
    attempt(async () => {
      await copyText(text);
      toast({ text: t('common.copied') });
    });
}
