import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#src/core/records/limits.js';
import { planReturn, planUndo } from '#src/services/health/takeIn.js';
import { Button, Confirm, Row, Rows, Section, Text, useToast } from '#src/shared/components/index.js';
import { useAccount, useAttempt, useFormat, useRecordsOf } from '#src/shared/hooks/index.js';

// Only the newest can be undone: a later file may hold the same values, and they must not vanish with an earlier one.
export function EarlierImports({ onUndone }) {
  const { t } = useTranslation();
  const { store } = useAccount();
  const format = useFormat();
  const attempt = useAttempt();
  const toast = useToast();
  const [step, setStep] = useState(null);
  const runs = [...useRecordsOf('importRun')]
    .sort((a, b) => b.data.at.localeCompare(a.data.at))
    .slice(0, LIMITS.importsKept);
  if (runs.length === 0) return null;

  async function undo() {
    setStep('busy');
    await attempt(async () => {
      const writes = await planUndo({ store, run: runs[0] });
      const restoring = await planReturn({ store, run: runs[0], writes });
      await store.save(writes);
      const action = { label: t('data.import.bringBack'), onPress: () => attempt(() => store.save(restoring)) };
      toast({ text: t('data.import.undone'), action });
      onUndone();
    });
    setStep(null);
  }

  return (
    <Section title={t('data.import.earlier')}>
      <Rows>
        {runs.map(({ id, data: { name, count, from, to } }, index) => (
          <Row
            key={id}
            title={name}
            detail={t('data.import.run', { count, range: format.dayRange(from, to) })}
            trailing={
              index === 0 && (
                <Button small kind="secondary" label={t('common.undo')} onPress={() => setStep('asking')} />
              )
            }
          />
        ))}
      </Rows>
      {runs.length > 1 && <Text variant="caption">{t('data.import.undoNote')}</Text>}
      {step && (
        <Confirm
          title={t('data.import.undoTitle')}
          message={t('data.import.undoText')}
          action={t('data.import.undoAction')}
          busy={step === 'busy'}
          onConfirm={undo}
          onClose={() => setStep(null)}
        />
      )}
    </Section>
  );
}
