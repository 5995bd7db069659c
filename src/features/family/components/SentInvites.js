import { useState } from 'react';
import { Row, Rows, RoundButton, Section } from '../../../shared/components/index.js';
import { useAccount, useAttempt } from '../../../shared/hooks/index.js';
import { useCareWords } from '../hooks/useCareWords.js';
import { EndLink } from './EndLink.js';

/** The invites that nobody has accepted. One that still works is cancelled after a question; the rest just go. */
export function SentInvites({ invites, onChanged }) {
  const { t, moment } = useCareWords();
  const { backend } = useAccount();
  const attempt = useAttempt();
  const [cancelling, setCancelling] = useState(null);
  const dismiss = (id) => attempt(() => backend.revokeCare(id)).then(onChanged);

  function rowOf({ id, alias, status, expiresAt }) {
    const name = alias ?? t('family.invites.unnamed');
    const remove = () => (status === 'invited' ? setCancelling({ id, name }) : dismiss(id));
    return (
      <Row
        key={id}
        title={name}
        detail={t(`family.invites.${status}`, moment(expiresAt))}
        trailing={<RoundButton icon="close" label={t('family.invites.remove', { name })} onPress={remove} />}
      />
    );
  }

  return (
    <Section title={t('family.invites.title')}>
      <Rows>{invites.map(rowOf)}</Rows>
      {cancelling && <EndLink kind="cancel" {...cancelling} onEnded={onChanged} onClose={() => setCancelling(null)} />}
    </Section>
  );
}
