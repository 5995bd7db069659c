import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PASTED_LENGTH, readInviteCode } from '#src/core/care/shareable.js';
import { Button, Field, Sheet } from '#src/shared/components/index.js';

/** Its text lives with the caller, so that a mistyped code is still there to be corrected. */
export function CodeSheet({ text, onChangeText, onCode, onClose }) {
  const { t } = useTranslation();
  const [tried, setTried] = useState(false);
  const code = readInviteCode(text);
  const submit = () => (code ? onCode(code) : setTried(true));
  return (
    <Sheet title={t('family.code.title')} onClose={onClose}>
      <Field
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={PASTED_LENGTH}
        returnKeyType="go"
        label={t('family.code.label')}
        error={tried && !code && t('family.code.missing')}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={submit}
      />
      <Button label={t('common.continue')} onPress={submit} />
    </Sheet>
  );
}
