import { useState } from 'react';
import { MIN_VALID_DAYS } from '#src/core/experiments/design.js';
import { findRival } from '#src/core/experiments/holding.js';
import { pickedStart } from '#src/core/experiments/newRound.js';
import { answeredDates } from '#src/core/experiments/progress.js';
import { canMoveStart, startWrite, startingOn } from '#src/core/experiments/startDates.js';
import { editWrite } from '#src/core/records/edits.js';
import { Button, LeaveGuard, Notice, Screen, Text } from '#src/shared/components/index.js';
import { useRecordsOf, useSave, useToday, useWording } from '#src/shared/hooks/index.js';
import { habitText } from '#src/shared/i18n/habitText.js';
import { Missing } from '../components/Missing.js';
import { useExperiment } from '../hooks/useExperiment.js';
import { useExperimentActions } from '../hooks/useExperimentActions.js';
import { useProgress } from '../hooks/useProgress.js';
import { HabitField } from '../setup/HabitStep.js';
import { StartField, rivalText } from '../setup/StartField.js';

function ShortBaseline({ experiment }) {
  const { t } = useWording();
  const progress = useProgress(experiment);
  if (progress?.shortSide !== 'baseline') return null;
  const days = MIN_VALID_DAYS + progress.sides.baseline.spare;
  return <Notice tone="caution" text={t('experiments.plan.tooFew', { days, needed: MIN_VALID_DAYS })} />;
}

function EditForm({ experiment }) {
  const wording = useWording();
  const { t, format } = wording;
  const today = useToday();
  const save = useSave();
  const { open } = useExperimentActions();
  const experiments = useRecordsOf('experiment');
  const progress = useProgress(experiment);
  const [{ typed, picked }, setEdits] = useState({});
  const edit = (fields) => setEdits((before) => ({ ...before, ...fields }));
  const { id, data } = experiment;

  // Only what the user changed is written, so a change of the other on another device stands.
  const habit = typed ?? habitText(t, data);
  const isReworded = habit.trim() !== habitText(t, data);
  const isUnderWay = data.status === 'active' && progress && progress.phase !== 'completed';
  const canMove = isUnderWay && canMoveStart(progress);
  const startDate = canMove && picked ? pickedStart(picked, today) : data.startDate;
  const isMoved = startDate !== data.startDate;
  const moved = isMoved ? { id, data: { ...data, ...startingOn(data, startDate), slides: false } } : experiment;
  const rival = isMoved && findRival(moved, experiments);

  async function submit() {
    const writes = [
      isReworded && editWrite(experiment, 'habit', { habit: habit.trim(), starter: null }),
      isMoved && startWrite(experiment, startDate),
    ];
    if (await save(writes.filter(Boolean))) open(id);
  }

  return (
    <Screen
      leave="close"
      accent={format.accent(data.targetMetric)}
      overline={format.name(data.targetMetric)}
      title={t('experiments.edit.title')}
      footer={<Button label={t('common.save')} disabled={!habit.trim() || Boolean(rival)} onPress={submit} />}
    >
      <HabitField value={habit} error={!habit.trim()} onChangeText={(text) => edit({ typed: text })} />
      {canMove && (
        <StartField
          data={moved.data}
          error={rival ? rivalText(wording, rival) : undefined}
          onPick={(pick) => edit({ picked: pick })}
        />
      )}
      {isMoved && answeredDates(progress)[0] < startDate && (
        <Notice tone="caution" text={t('experiments.edit.habitInBaseline')} />
      )}
      {isMoved && <ShortBaseline experiment={moved} />}
      {canMove && data.habitDays && <Text variant="soft">{t('experiments.edit.samePlan')}</Text>}
      {isUnderWay && !canMove && <Text variant="soft">{t('experiments.edit.planFixed')}</Text>}
      <Text variant="soft">{t('experiments.edit.keeps')}</Text>
      <LeaveGuard unsaved={isReworded || isMoved} />
    </Screen>
  );
}

export function EditExperimentScreen({ route }) {
  const experiment = useExperiment(route.params.id);
  return experiment ? <EditForm key={experiment.id} experiment={experiment} /> : <Missing />;
}
