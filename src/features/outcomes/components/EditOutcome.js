import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { betterWrite, renameWrite } from '#src/core/outcomes.js';
import { LIMITS } from '#src/core/records/limits.js';
import { Button, Choices, Field, Labelled, Sheet } from '#src/shared/components/index.js';
import { useFormat, useMetricTable, useSave } from '#src/shared/hooks/index.js';
import { keyNamed } from '#src/shared/outcomes/keyNamed.js';

/** Changes an own outcome's name, the name of its unit and its better direction. Its values stay as they are. */
export function EditOutcome({ metric, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const table = useMetricTable();
  const save = useSave();
  const { unit, unitName = '', better, preset } = table[metric];
  const [first] = useState({ name: format.name(metric), unitName, better });
  const [form, setForm] = useState(first);
  const [error, setError] = useState(null);
  const change = (field) => (value) => setForm({ ...form, [field]: value });
  const isReworded = form.name !== first.name || form.unitName !== first.unitName;

  async function submit() {
    const name = form.name.trim();
    if (!name) return setError(t('outcomes.form.nameMissing'));
    const other = name !== first.name && keyNamed(name, { table, format });
    if (other && other !== metric) return setError(t('outcomes.form.nameTaken'));
    // A preset under its usual name goes on following the language.
    const isUsual = preset && name === t(`outcomes.presets.${preset}`);
    const writes = [
      isReworded && renameWrite(metric, { name: !isUsual && name, unitName: form.unitName.trim() }),
      form.better !== first.better && betterWrite(metric, form.better),
    ].filter(Boolean);
    return (writes.length === 0 || (await save(writes))) && onClose();
  }

  return (
    <Sheet title={t('outcomes.edit')} onClose={onClose} holdsText={isReworded}>
      <Field
        label={t('outcomes.form.name')}
        value={form.name}
        onChangeText={change('name')}
        error={error}
        maxLength={LIMITS.outcomeName}
        autoComplete="off"
      />
      {unit === 'own' && (
        <Field
          label={t('outcomes.form.unit')}
          hint={t('outcomes.form.unitKept')}
          value={form.unitName}
          onChangeText={change('unitName')}
          maxLength={LIMITS.unitName}
          autoCapitalize="none"
          autoComplete="off"
        />
      )}
      <Labelled label={t('outcomes.form.better.label')} hint={t('outcomes.form.betterKept')}>
        <Choices
          even
          label={t('outcomes.form.better.label')}
          options={['up', 'down'].map((value) => ({ value, label: t(`outcomes.form.better.${value}`) }))}
          value={form.better}
          onChange={change('better')}
        />
      </Labelled>
      <Button label={t('common.save')} onPress={submit} />
    </Sheet>
  );
}
