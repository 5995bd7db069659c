import { useTranslation } from 'react-i18next';
import { useFormat, useUndoable } from '#src/shared/hooks/index.js';
import { newId } from '#src/storage/newId.js';

/** `addIntake(amount)` logs water or sugar under `date`. `at` is when it was logged, also for an earlier day. */
export function useAddIntake(kind, date) {
  const { t } = useTranslation();
  const format = useFormat();
  const { add } = useUndoable();
  return (amount) =>
    add(
      [{ type: 'intakeLog', id: newId(), data: { kind, amount, at: new Date().toISOString(), date, source: 'phone' } }],
      t(`today.intake.added.${kind}`, { amount: format.value(kind, amount) }),
    );
}
