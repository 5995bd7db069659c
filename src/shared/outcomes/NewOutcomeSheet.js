import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PRESETS, describeMetric } from '#src/core/metrics.js';
import { outcomeWrite, presetWrite } from '#src/core/outcomes.js';
import { LIMITS } from '#src/core/records/limits.js';
import { newId } from '#src/storage/newId.js';
import { Button, Choices, Field, Labelled, Sheet } from '../components/index.js';
import { useFormat, useMetricTable, useSave, useSingleRun } from '../hooks/index.js';
import { isSameName, keyNamed } from './keyNamed.js';

const CHOICES = { kind: ['rating', 'number'], better: ['up', 'down'], of: ['day', 'night'] };

export function NewOutcomeSheet({ name: givenName = '', kind = 'rating', onMade, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const table = useMetricTable();
  const save = useSave();
  const once = useSingleRun();
  const [id] = useState(newId);
  const [form, setForm] = useState({ name: givenName.slice(0, LIMITS.outcomeName), unitName: '', kind, of: 'day' });
  const [errors, setErrors] = useState({});

  const change = (field) => (value) => {
    setForm((held) => ({ ...held, [field]: value }));
    setErrors((held) => ({ ...held, [field]: undefined }));
  };

  async function make() {
    const name = form.name.trim();
    const found = {};
    if (!name) found.name = t('outcomes.form.nameMissing');
    else if (keyNamed(name, { table, format })) found.name = t('outcomes.form.nameTaken');
    // A wrong guess would turn every verdict round, so there is no default.
    if (!form.better) found.better = t('outcomes.form.betterMissing');
    setErrors(found);
    if (Object.keys(found).length > 0) return;
    const night = form.of === 'night';
    // Whoever types "Mood" means the ready-made rating, and must not end up with two.
    const preset = Object.values(PRESETS).find((key) => {
      const row = describeMetric(key);
      const isAlike = row.kind === form.kind && Boolean(row.night) === night && row.better === form.better;
      return row.kind === 'rating' && isAlike && !table[key] && isSameName(format.name(key), name);
    });
    const write = preset
      ? presetWrite(preset)
      : outcomeWrite({ ...form, id, name, unitName: form.unitName.trim(), night });
    if (await save(write)) onMade(write.id);
  }

  const choice = (field, hint) => (
    <Labelled label={t(`outcomes.form.${field}.label`)} hint={hint} error={errors[field]}>
      <Choices
        even
        label={t(`outcomes.form.${field}.label`)}
        options={CHOICES[field].map((value) => ({ value, label: t(`outcomes.form.${field}.${value}`) }))}
        value={form[field]}
        onChange={change(field)}
      />
    </Labelled>
  );

  return (
    <Sheet title={t('outcomes.form.title')} onClose={onClose} holdsText={form.name !== givenName}>
      <Field
        label={t('outcomes.form.name')}
        value={form.name}
        onChangeText={change('name')}
        error={errors.name}
        maxLength={LIMITS.outcomeName}
        autoComplete="off"
      />
      {choice('kind')}
      {form.kind === 'number' && (
        <Field
          label={t('outcomes.form.unit')}
          hint={t('outcomes.form.unitHint')}
          value={form.unitName}
          onChangeText={change('unitName')}
          maxLength={LIMITS.unitName}
          autoCapitalize="none"
          autoComplete="off"
        />
      )}
      {choice('better')}
      {choice('of', form.of === 'night' && t('outcomes.form.nightHint'))}
      <Button label={t('outcomes.form.add')} onPress={() => once(make)} />
    </Sheet>
  );
}
