import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isWholeCode } from '../../../core/watch/pairing.js';
import { Button, Card, Field, Text } from '../../../shared/components/index.js';
import { useAccount } from '../../../shared/hooks/index.js';
import { colors } from '../../../shared/theme/index.js';

export function PairForm({ busy, errorText, change }) {
  const { t } = useTranslation();
  const { address, backend } = useAccount();
  const [code, setCode] = useState('');
  const [sent, setSent] = useState(null);
  const problem = isWholeCode(code) ? errorText : t('watchLink.pair.incomplete');

  function pair() {
    setSent(code);
    if (isWholeCode(code)) change(() => backend.pairWatch(code));
  }

  return (
    <Card>
      <Text variant="heading" level={2}>
        {t('watchLink.pair.title')}
      </Text>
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
      <Button label={t('watchLink.pair.action')} busy={busy} onPress={pair} />
    </Card>
  );
}
