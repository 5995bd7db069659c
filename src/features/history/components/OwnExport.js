// The step of an import for a file that this app exported: a whole account, and not only daily values.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { planAccountImport } from '#src/services/session/importAccount.js';
import { Blank, Button, Notice, Row, Rows, Screen, SwitchRow, Text } from '#src/shared/components/index.js';
import { useAccount, useFormat, useSave } from '#src/shared/hooks/index.js';

function Comparison({ plan: { count, writes, overruling, unreadable, hadFamily }, overrule, onOverrule }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Text variant="soft">{t('ownExport.text')}</Text>
      <Rows>
        <Row title={t('ownExport.fresh')} value={format.number(writes.length)} />
        <Row title={t('ownExport.held')} value={format.number(count - writes.length - overruling.length)} />
        {overruling.length > 0 && (
          <SwitchRow
            title={t('ownExport.overrule')}
            detail={t('ownExport.outdated', { amount: format.number(overruling.length) })}
            on={overrule}
            onChange={onOverrule}
          />
        )}
      </Rows>
      {unreadable > 0 && (
        <Notice tone="caution" text={t('ownExport.unreadable', { amount: format.number(unreadable) })} />
      )}
      {hadFamily && <Notice text={t('ownExport.family')} />}
    </>
  );
}

export function OwnExport({ file, cancel, navigation }) {
  const { t } = useTranslation();
  const opened = useAccount();
  const save = useSave();
  const [{ plan, failure }, setOutcome] = useState({});
  const [overrule, setOverrule] = useState(false);
  const [step, setStep] = useState('preview');
  useEffect(() => {
    planAccountImport(file, opened).then(
      (planned) => setOutcome({ plan: planned }),
      (error) => setOutcome({ failure: error }),
    );
  }, [file, opened]);

  const writes = plan ? [...plan.writes, ...(overrule ? plan.overruling : [])] : [];
  async function confirm() {
    setStep('saving');
    setStep((await save(writes)) ? 'done' : 'preview');
  }

  const title = t('ownExport.title');
  if (step === 'done') {
    return (
      <Screen leave="close" title={title} footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
        <Blank icon="check" title={t('ownExport.done')} text={t('ownExport.doneText')} />
      </Screen>
    );
  }
  const isBusy = step === 'saving' || !(plan || failure);
  const label = t(plan && writes.length === 0 ? 'ownExport.nothingNew' : 'ownExport.confirm');
  return (
    <Screen
      leave="close"
      overline={file.name}
      title={title}
      action={<Button small kind="quiet" label={t('data.import.chooseAnother')} onPress={cancel} />}
      footer={!failure && <Button label={label} busy={isBusy} disabled={writes.length === 0} onPress={confirm} />}
    >
      {failure && (
        <Notice tone="bad" text={t([`ownExport.errors.${failure.code}`, `errors.${failure.code}`, 'errors.unknown'])} />
      )}
      {plan && <Comparison plan={plan} overrule={overrule} onOverrule={setOverrule} />}
    </Screen>
  );
}
