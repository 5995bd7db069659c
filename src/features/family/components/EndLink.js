import { useTranslation } from 'react-i18next';
import { Confirm, Failure, useToast } from '#src/shared/components/index.js';
import { useAccount, useSubmit } from '#src/shared/hooks/index.js';

/** Asks, then ends link `id` on the server. `kind` is revoke, unfollow or cancel. Nothing is queued for later. */
export function EndLink({ id, kind, name, onEnded, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { backend } = useAccount();
  const { busy, error, submit } = useSubmit();
  const say = (part) => t(`family.${kind}.${part}`, { name });

  async function end() {
    // A link that went with the other side's account has ended too.
    await backend.revokeCare(id).catch((failure) => failure.code === 'not_found' || Promise.reject(failure));
    toast({ text: say('done') });
    onClose();
    onEnded();
  }

  return (
    <Confirm
      title={say('title')}
      message={say('text')}
      action={say('action')}
      busy={busy}
      onConfirm={() => submit(end)}
      onClose={onClose}
    >
      <Failure error={error} title={kind === 'revoke' && say('failed')} />
    </Confirm>
  );
}
