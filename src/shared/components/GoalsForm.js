// The goals and the units they are typed in, for onboarding and Settings.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GOAL_RANGES } from '../../core/goals.js';
import { UNIT_SYSTEMS } from '../../core/units.js';
import { settingWrite, useFormat, useSave } from '../hooks/index.js';
import { AmountField } from './AmountField.js';
import { Choices } from './Choices.js';
import { Labelled } from './Field.js';

// `size` is how many of the metric's units one of the goal's holds.
const GOALS = [
  { name: 'steps', metric: 'steps', size: 1 },
  { name: 'sleepHours', metric: 'sleep', size: 60 },
  { name: 'waterMl', metric: 'water', size: 1 },
  { name: 'kcalTarget', metric: 'calories', size: 1 },
  { name: 'sugarMaxG', metric: 'sugar', size: 1 },
];

/** `read()` gives the goals as typed, or null after marking the fields that are wrong. */
export function useGoalsForm(current) {
  const format = useFormat();
  const [typed, setTyped] = useState({});
  const [checked, setChecked] = useState(false);
  const fields = GOALS.map(({ name, metric, size }) => {
    // Millilitres that were typed must not be read as ounces after a change of units.
    const key = `${name} ${format.typedUnit(metric)}`;
    const range = GOAL_RANGES[name].map((limit) => limit * size);
    const { value, error } =
      key in typed ? format.readTyped(metric, typed[key], range) : { value: current[name] * size };
    const text = typed[key] ?? format.typed(metric, value);
    return {
      name,
      metric,
      text,
      goal: key in typed ? value / size : current[name],
      error,
      type: (next) => setTyped({ ...typed, [key]: next }),
    };
  });
  return {
    fields,
    checked,
    changed: fields.some(({ name, goal }) => goal !== current[name]),
    read() {
      setChecked(true);
      return fields.some(({ error }) => error)
        ? null
        : Object.fromEntries(fields.map(({ name, goal }) => [name, goal]));
    },
  };
}

export function GoalFields({ form }) {
  const { t } = useTranslation();
  return form.fields.map(({ name, metric, text, error, type }) => (
    <AmountField
      key={name}
      metric={metric}
      label={t(`settings.goals.${name}`)}
      value={text}
      error={form.checked && error}
      onChangeText={type}
    />
  ));
}

export function UnitChoices() {
  const { t } = useTranslation();
  const { units } = useFormat();
  const save = useSave();
  const options = UNIT_SYSTEMS.map((value) => ({ value, label: t(`settings.units.${value}`) }));
  return (
    <Labelled label={t('settings.units.title')}>
      <Choices
        even
        label={t('settings.units.title')}
        options={options}
        value={units}
        onChange={(value) => save(settingWrite('units', value))}
      />
    </Labelled>
  );
}
