import { View } from 'react-native';
import { shareText } from '#src/services/files/files.js';
import { Button, Card, Notice, Screen, Text, useToast } from '#src/shared/components/index.js';
import { useAccount, useAttempt } from '#src/shared/hooks/index.js';
import { useCopy } from '#src/shared/hooks/useCopy.js';
import { colors, layout } from '#src/shared/theme/index.js';
import { useCareWording } from '../hooks/useCareWording.js';
import { appLink } from './appLink';

const THIS_DEVICE_ONLY = /^https?:\/\/(localhost|127\.[\d.]+|\[::1\])(:|\/|$)/i;

function Copyable({ title, text, variant, testID }) {
  const { t } = useCareWording();
  const copy = useCopy();
  return (
    <View style={layout.tight}>
      <View style={layout.between}>
        <Text variant="overline" style={layout.fill}>
          {title}
        </Text>
        <Button
          small
          kind="secondary"
          label={t('common.copy')}
          spoken={t('family.ready.copy', { what: title })}
          onPress={() => copy(text)}
        />
      </View>
      <Text variant={variant} selectable testID={testID}>
        {text}
      </Text>
    </View>
  );
}

/** The one time that an invite's code is shown. The server's own link opens for a relative who has no app. */
export function InviteReady({ invite: { code, expiresAt }, name, onDone }) {
  const { t, moment } = useCareWording();
  const toast = useToast();
  const attempt = useAttempt();
  const { address } = useAccount();
  const path = `invite/${code}`;
  const link = `${address}/${path}`;

  async function send() {
    const inApp = appLink(path);
    const lines = [t('family.ready.message', { link, code }), inApp && t('family.ready.inApp', { link: inApp })];
    if ((await shareText(lines.filter(Boolean).join('\n'))) === 'copied') toast({ text: t('common.copied') });
  }

  return (
    <Screen
      leave="back"
      title={t('family.ready.title', { name })}
      // Not at the foot, where a second tap on Create would close the code unseen.
      action={<Button small kind="secondary" label={t('common.done')} onPress={onDone} />}
      footer={<Button icon="share" label={t('family.ready.send')} onPress={() => attempt(send)} />}
    >
      <Text variant="soft">{t('family.ready.text', moment(expiresAt))}</Text>
      <Card accent={colors.brand}>
        <Copyable title={t('family.ready.code')} text={code} variant="heading" testID="invite-code" />
        <Copyable title={t('family.ready.link')} text={link} variant="soft" testID="invite-link" />
      </Card>
      {THIS_DEVICE_ONLY.test(address) && <Notice tone="caution" text={t('family.ready.local')} />}
    </Screen>
  );
}
