import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PASTED_LENGTH, readInviteCode } from '#src/core/care/shareable.js';
import { LIMITS } from '#src/core/records/limits.js';
import { createBackend } from '#src/services/backend/client.js';
import { CAN_CHOOSE_SERVER, readServerAddress, rememberServerAddress } from '#src/services/session/serverAddress.js';
import { Button, Failure, Field } from '#src/shared/components/index.js';
import { openedInvite } from './OpenedInvite.js';
import { PasswordField } from './PasswordField.js';

const CALLS = { signIn: 'signIn', signUp: 'signUp', reset: 'resetPassword' };
const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };
// Each mode has a password of its own, so that a failed guess never becomes the new password unseen.
const NOTHING_TYPED = { address: '', email: '', recoveryCode: '', invite: '', signIn: '', signUp: '', reset: '' };
const INVITE_REFUSALS = ['invite_needed', 'invite_unusable'];

function findProblems(mode, { address, email, [mode]: password, recoveryCode }) {
  const passwordProblem =
    mode === 'signIn' ? !password && 'password' : password.length < LIMITS.passwordMin && 'shortPassword';
  return {
    address: !/^https?:\/\/\S+$/i.test(address.trim()) && 'address',
    email: !/^\S+@\S+\.\S+$/.test(email.trim()) && 'email',
    recoveryCode: mode === 'reset' && !recoveryCode.trim() && 'recoveryCode',
    [mode]: passwordProblem,
  };
}

/** `mode` is signIn, signUp or reset. `onAccepted` gets the server's reply with its `address`. */
export function CredentialsForm({ mode, onAccepted }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(NOTHING_TYPED);
  const [attempt, setAttempt] = useState({});
  // Only a server that is closed to strangers asks for a code, and an invite's link brings its own.
  const [asksInvite, setAsksInvite] = useState(false);
  useEffect(() => {
    readServerAddress().then((address) => setTyped((before) => ({ ...before, address })));
  }, []);

  const problems = findProblems(mode, typed);
  const tried = attempt.mode === mode;

  async function submit() {
    if (attempt.busy) return;
    const busy = !Object.values(problems).some(Boolean);
    setAttempt({ mode, busy });
    if (!busy) return;
    const address = typed.address.trim().replace(/\/+$/, '');
    const { email, [mode]: password, recoveryCode } = typed;
    try {
      const reply = await createBackend({ address })[CALLS[mode]]({
        email,
        password,
        ...(mode === 'reset' && { recoveryCode }),
        ...(mode === 'signUp' && {
          inviteCode: readInviteCode(asksInvite ? typed.invite : openedInvite()).slice(0, LIMITS.passwordMax),
        }),
      });
      await rememberServerAddress(address);
      await onAccepted({ ...reply, address });
    } catch (failure) {
      if (INVITE_REFUSALS.includes(failure.code)) setAsksInvite(true);
      setAttempt({ mode, failure });
    }
  }

  const field = (name) => ({
    ...VERBATIM,
    value: typed[name],
    onChangeText: (text) => setTyped((before) => ({ ...before, [name]: text })),
    onSubmitEditing: submit,
    error: tried && problems[name] && t(`account.problems.${problems[name]}`, { min: LIMITS.passwordMin }),
  });

  return (
    <>
      {CAN_CHOOSE_SERVER && (
        <Field label={t('account.server')} hint={t('account.serverHint')} inputMode="url" {...field('address')} />
      )}
      <Field
        label={t('account.email')}
        inputMode="email"
        autoComplete="email"
        maxLength={LIMITS.email}
        {...field('email')}
      />
      {mode === 'reset' && <Field label={t('account.recoveryCode')} autoComplete="off" {...field('recoveryCode')} />}
      <PasswordField
        key={mode}
        isNew={mode !== 'signIn'}
        label={t(mode === 'reset' ? 'account.newPassword' : 'account.password')}
        {...field(mode)}
      />
      {tried && <Failure error={attempt.failure} />}
      {mode === 'signUp' && asksInvite && (
        <Field label={t('account.inviteCode')} autoComplete="off" maxLength={PASTED_LENGTH} {...field('invite')} />
      )}
      <Button label={t(`account.${mode}`)} busy={attempt.busy} onPress={submit} />
    </>
  );
}
