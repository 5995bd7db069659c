import { useState } from 'react';
import { Row, Rows, RoundButton, Section } from '#src/shared/components/index.js';
import { useAccount, useAttempt } from '#src/shared/hooks/index.js';
import { useCareWording } from '../hooks/useCareWording.js';
import { EndLink } from './EndLink.js';

const ENDINGS = { invited: 'cancel', paused: 'unfollow' };

/** The links that wait for a relative's answer, or never got one. A live one ends after a question; the rest just go. */
export function SentInvites({ invites, onChanged }) {
  const { t, moment } = useCareWording();
  const { backend } = useAccount();
  const attempt = useAttempt();
  const [cancelling, setCancelling] = useState(null);
  const dismiss = (id) => attempt(() => backend.revokeCare(id)).then(onChanged);

  function rowOf({ id, alias, status, expiresAt }) {
    const name = alias ?? t('family.invites.unnamed');
    const remove = () => (ENDINGS[status] ? setCancelling({ id, name, kind: ENDINGS[status] }) : dismiss(id));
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
      {cancelling && <EndLink {...cancelling} onEnded={onChanged} onClose={() => setCancelling(null)} />}
    </Section>
  );
}
