import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { LIMITS } from '#src/core/records/limits.js';
import { Field, RoundButton } from '#src/shared/components/index.js';
import { colors, layout } from '#src/shared/theme/index.js';

/**
 * `onAsk({ question })` resolves to whether it was answered. If not, the question comes back into the field, and
 * leaves it again when it turns out to have been `answeredLate`.
 */
export function Composer({ disabled, onAsk, answeredLate }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState('');
  const question = draft.trim();
  const [seenLate, setSeenLate] = useState(answeredLate);
  if (answeredLate !== seenLate) {
    setSeenLate(answeredLate);
    if (answeredLate?.question === question) setDraft('');
  }
  const canSend = question !== '' && !disabled;

  async function send() {
    if (!canSend) return;
    // On a small phone the keyboard would leave no room for the answer.
    Keyboard.dismiss();
    setDraft('');
    if (!(await onAsk({ question }))) setDraft((typedSince) => `${question} ${typedSince}`.trim());
  }

  return (
    <View style={layout.row}>
      <Field
        hideLabel
        label={t('coach.question')}
        placeholder={t('coach.question')}
        value={draft}
        onChangeText={setDraft}
        maxLength={LIMITS.coachQuestion}
        enterKeyHint="send"
        onSubmitEditing={send}
        style={layout.fill}
      />
      <RoundButton icon="up" accent={colors.brand} label={t('coach.send')} disabled={!canSend} onPress={send} />
    </View>
  );
}
