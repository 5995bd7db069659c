import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { INTAKE_RANGES } from '#src/core/records/limits.js';
import { AmountField, Button, Sheet } from '#src/shared/components/index.js';
import { useAccount, useErrorText, useFormat, useUndoable } from '#src/shared/hooks/index.js';

/** Corrects or deletes one water or sugar entry. */
export function EntrySheet({ entry, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { store } = useAccount();
  const errorText = useErrorText();
  const { remove } = useUndoable();
  const { kind, amount } = entry.data;
  const before = format.typed(kind, amount);
  const [{ text, error }, setTyped] = useState({ text: before });

  function save() {
    // The field shows a rounded amount, which must not replace the exact one.
    if (text === before) return onClose();
    const read = format.readTyped(kind, text, INTAKE_RANGES[kind]);
    if (read.error) return setTyped({ text, error: read.error });
    // A toast would lie behind the sheet, so a failure is shown at the field.
    return store
      .save([{ ...entry, data: { ...entry.data, amount: read.value } }])
      .then(onClose, (failure) => setTyped({ text, error: errorText(failure) }));
  }

  function discard() {
    onClose();
    remove([entry]);
  }

  return (
    <Sheet title={t('today.intake.edit')} holdsText={text !== before} onClose={onClose}>
      <AmountField
        metric={kind}
        label={t('today.intake.amount')}
        value={text}
        error={error}
        selectTextOnFocus
        onChangeText={(next) => setTyped({ text: next })}
        onSubmitEditing={save}
      />
      <Button label={t('common.save')} onPress={save} />
      <Button kind="danger" icon="trash" label={t('common.delete')} onPress={discard} />
    </Sheet>
  );
}
