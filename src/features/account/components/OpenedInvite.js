import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readInviteCode } from '#src/core/care/shareable.js';
import { createBackend } from '#src/services/backend/client.js';
import { openedLink } from '#src/services/session/openedLink.js';
import { CAN_CHOOSE_SERVER, readServerAddress } from '#src/services/session/serverAddress.js';
import { Notice } from '#src/shared/components/index.js';
import { useErrorText } from '#src/shared/hooks/index.js';

/** The link that opened the app, if it is a family invite's. */
export const openedInvite = () => (/[/:]invite\//.test(openedLink() ?? '') ? openedLink() : '');

// A phone may not have been told the invite's server yet, and then asks one that doesn't know the code.
const isDead = ({ code }) => (code === 'invite_unknown' ? !CAN_CHOOSE_SERVER : code?.startsWith('invite_'));

/** Tells someone who came by an invite's link that it waits for them, or that it is no reason to sign up. */
export function OpenedInvite() {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const code = readInviteCode(openedInvite());
  const [refusal, setRefusal] = useState(null);
  useEffect(() => {
    if (!code) return;
    readServerAddress()
      .then((address) => createBackend({ address }).checkInvite(code))
      .catch((failure) => isDead(failure) && setRefusal(failure));
  }, [code]);

  if (!code) return null;
  if (refusal) return <Notice tone="bad" title={t('family.answer.dead')} text={errorText(refusal)} />;
  return <Notice tone="good" icon="family" title={t('family.answer.title')} text={t('family.answer.signInFirst')} />;
}
