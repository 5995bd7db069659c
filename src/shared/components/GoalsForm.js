// The goals and the units they are typed in, for onboarding and Settings.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GOAL_RANGES } from '#src/core/goals.js';
import { UNIT_SYSTEMS } from '#src/core/units.js';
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
  const [checks, setChecks] = useState(0);
  const fields = GOALS.map(({ name, metric, size }) => {
    const unit = format.typedUnit(metric);
    const range = GOAL_RANGES[name].map((limit) => limit * size);
    function read(text) {
      const { value, error } = format.readTyped(metric, text, range);
      return { text, unit, goal: value / size, error };
    }
    // After a change of units an amount is converted. Text that made no sense in the old unit is read in the new one.
    const entry = typed[name]?.error ? read(typed[name].text) : (typed[name] ?? { goal: current[name] });
    const text = entry.unit === unit ? entry.text : format.typed(metric, entry.goal * size);
    return { ...entry, name, metric, text, type: (next) => setTyped({ ...typed, [name]: read(next) }) };
  });
  return {
    fields,
    checks,
    changed: fields.some(({ name, goal }) => goal !== current[name]),
    read() {
      setChecks(checks + 1);
      return fields.some(({ error }) => error)
        ? null
        : Object.fromEntries(fields.map(({ name, goal }) => [name, goal]));
    },
  };
}

export function GoalFields({ form }) {
  const { t } = useTranslation();
  const firstWrong = form.fields.find(({ error }) => error)?.name;
  return form.fields.map(({ name, metric, text, error, type }) => (
    <AmountField
      key={name}
      metric={metric}
      label={t(`settings.goals.${name}`)}
      value={text}
      error={form.checks > 0 && error}
      revealOn={form.checks}
      isFirstWrong={name === firstWrong}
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
