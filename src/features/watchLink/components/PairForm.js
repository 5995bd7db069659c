import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isWholeCode } from '#src/core/watch/pairing.js';
import { Button, Card, Field, Text } from '#src/shared/components/index.js';
import { useAccount, useErrorText, useSubmit } from '#src/shared/hooks/index.js';
import { colors } from '#src/shared/theme/index.js';

/** With a watch paired already, the new one `replaces` it. */
export function PairForm({ replaces, change }) {
  const { t } = useTranslation();
  const { address, backend } = useAccount();
  const errorText = useErrorText();
  const { busy, error, submit } = useSubmit();
  const [code, setCode] = useState('');
  const [sent, setSent] = useState(null);
  const problem = isWholeCode(code) ? error && errorText(error) : t('watchLink.pair.incomplete');

  function pair() {
    setSent(code);
    if (isWholeCode(code)) submit(() => change(() => backend.pairWatch(code)));
  }

  return (
    <Card>
      <Text variant="heading" level={2}>
        {t(replaces ? 'watchLink.pair.another' : 'watchLink.pair.title')}
      </Text>
      {replaces && <Text variant="soft">{t('watchLink.pair.replaces')}</Text>}
      <Text variant="soft">{t('watchLink.pair.open')}</Text>
      <Text variant="strong" color={colors.brand} selectable>
        {`${address}/watch`}
      </Text>
      <Field
        label={t('watchLink.pair.code')}
        hint={t('watchLink.pair.hint')}
        error={sent === code && problem}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={pair}
        maxLength={20}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
      />
      <Button kind={replaces ? 'secondary' : 'primary'} label={t('watchLink.pair.action')} busy={busy} onPress={pair} />
    </Card>
  );
}
