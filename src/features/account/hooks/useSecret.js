import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText, useSubmit } from '#src/shared/hooks/index.js';

/**
 * A field whose text only the server can check. `submit()` runs `send(text)` and shows its failure under the field.
 * `name` is 'password' or 'recoveryCode'.
 */
export function useSecret(name, send) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { busy, error, submit: run } = useSubmit();
  const [value, setValue] = useState('');
  const [leftEmpty, setLeftEmpty] = useState(false);

  function submit() {
    setLeftEmpty(!value);
    if (value) run(() => send(value));
  }

  const problem = leftEmpty ? t(`account.problems.${name}`) : error && errorText(error);
  return { busy, submit, field: { value, error: problem, onChangeText: setValue, onSubmitEditing: submit } };
}
