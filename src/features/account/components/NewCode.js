import { useTranslation } from 'react-i18next';
import { Button, Card, Screen, Text } from '#src/shared/components/index.js';
import { useBusyAttempt } from '#src/shared/hooks/index.js';
import { useCopy } from '#src/shared/hooks/useCopy.js';
import { colors } from '#src/shared/theme/index.js';

/** The one showing of a recovery code. */
export function NewCode({ code, leave, onSaved }) {
  const { t } = useTranslation();
  const copy = useCopy();
  const { busy, attempt } = useBusyAttempt();

  const confirm = () => attempt(onSaved);

  return (
    <Screen
      leave={leave}
      title={t('account.recovery.title')}
      footer={<Button label={t('account.recovery.saved')} busy={busy} onPress={confirm} />}
    >
      <Text variant="soft">{t('account.recovery.text')}</Text>
      <Card accent={colors.brand}>
        <Text variant="overline">{t('account.recoveryCode')}</Text>
        <Text variant="heading" selectable testID="recovery-code">
          {code}
        </Text>
        <Button small kind="secondary" label={t('common.copy')} onPress={() => copy(code)} />
      </Card>
    </Screen>
  );
}
