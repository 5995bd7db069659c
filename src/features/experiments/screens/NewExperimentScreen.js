import { useMemo, useState } from 'react';
import { seedOf } from '#src/core/experiments/newRound.js';
import { LeaveGuard } from '#src/shared/components/index.js';
import { useFormat, useMetricTable } from '#src/shared/hooks/index.js';
import { PRESETS } from '#src/core/metrics.js';
import { newId } from '#src/storage/newId.js';
import { useExperimentActions } from '../hooks/useExperimentActions.js';
import { HabitStep } from '../setup/HabitStep.js';
import { PlanStep } from '../setup/PlanStep.js';
import { QuestionStep } from '../setup/QuestionStep.js';

const STEPS = ['question', 'habit', 'plan'];

function firstForm({ metric, direction } = {}, table) {
  const isOnOffer = Object.keys(table).includes(metric) || Object.values(PRESETS).includes(metric);
  if (!isOnOffer) return { step: 'question', habit: '' };
  return { step: 'habit', habit: '', metric, direction: ['up', 'down'].includes(direction) ? direction : undefined };
}

/** From the question to the habit to the plan. With `params.metric`, and perhaps `direction`, the question is answered. */
export function NewExperimentScreen({ route: { params } }) {
  const format = useFormat();
  const table = useMetricTable();
  const { start } = useExperimentActions();
  // One id, and so one coin-flip plan, for as long as the form is open.
  const [id] = useState(newId);
  const [form, setForm] = useState(() => firstForm(params, table));
  const change = (fields) => setForm((before) => ({ ...before, ...fields }));
  const { step, metric, starter, habit } = form;

  const missingIn = (fields) => ({
    habit: !fields.habit.trim(),
    direction: !format.describe(fields.metric).better && !fields.direction,
  });
  function next(fields) {
    const isWhole = !Object.values(missingIn({ ...form, ...fields })).includes(true);
    change({ ...fields, step: isWhole ? 'plan' : 'habit' });
  }

  // A built-in metric's direction is in the table. That of an own outcome is stored, since the rules see no account.
  const { own, better } = format.describe(metric);
  const direction = own || !better ? (better ?? form.direction) : undefined;
  const question = useMemo(
    () => ({ habit: habit.trim(), starter, targetMetric: metric, direction }),
    [habit, starter, metric, direction],
  );
  const typed = starter ? '' : habit;

  return (
    <>
      {step === 'question' && (
        <QuestionStep
          onChoose={(key) => setForm({ step: 'habit', metric: key, habit: typed })}
          onIdea={(idea) => next({ ...idea, direction: undefined })}
        />
      )}
      {step === 'habit' && <HabitStep form={form} missing={missingIn(form)} onChange={change} onNext={next} />}
      {step === 'plan' && (
        <PlanStep leave="back" question={question} seed={seedOf(id)} onStart={(data) => start({ id, data })} />
      )}
      <LeaveGuard
        unsaved={Boolean(typed.trim())}
        onBack={step === 'question' ? undefined : () => change({ step: STEPS[STEPS.indexOf(step) - 1] })}
      />
    </>
  );
}
