import { useState } from 'react';
import { shiftDay } from '../../../core/days.js';
import { findRival } from '../../../core/experiments/holding.js';
import { windowsOf } from '../../../core/experiments/windows.js';
import { METRICS } from '../../../core/metrics.js';
import { LIMITS } from '../../../core/records/limits.js';
import {
  Button,
  Choices,
  ClockField,
  Field,
  Labelled,
  LeaveGuard,
  MetricChoices,
  Screen,
  Text,
} from '../../../shared/components/index.js';
import { useRecordsOf, useToday } from '../../../shared/hooks/index.js';
import { habitText } from '../../../shared/i18n/resultWords.js';
import { accents, colors } from '../../../shared/theme/index.js';
import { BaselineCheck } from '../components/BaselineCheck.js';
import { StarterSheet } from '../components/StarterSheet.js';
import { useExperimentActions } from '../hooks/useExperimentActions.js';
import { useWords } from '../hooks/useWords.js';

const EARLIEST_START = '2000-01-01';
const FURTHEST_START_DAYS = 365;

export function NewExperimentScreen() {
  const { t, format } = useWords();
  const today = useToday();
  const experiments = useRecordsOf('experiment');
  const { start } = useExperimentActions();
  const [form, setForm] = useState({ habit: '', startDate: today });
  const [choosing, setChoosing] = useState(false);
  const [submitted, setSubmitted] = useState(false);
  const [leaving, setLeaving] = useState(false);
  const change = (fields) => setForm((before) => ({ ...before, ...fields }));

  const { habit, starter, metric, startDate } = form;
  const asksDirection = metric && !METRICS[metric].better;
  const direction = asksDirection ? form.direction : undefined;
  const data = {
    habit: habit.trim(),
    starter,
    targetMetric: metric,
    direction,
    startDate,
    createdOn: today,
    status: 'active',
  };
  const rival = metric && !leaving && findRival({ data }, experiments);
  const missing = { habit: !data.habit, metric: !metric, direction: asksDirection && !direction };
  const errorOf = (name) => submitted && missing[name] && t(`experiments.new.missing.${name}`);
  const rivalText =
    rival &&
    t('experiments.new.rival', {
      habit: habitText(t, rival.data),
      date: format.day(windowsOf(rival.data.startDate).endDate),
    });
  const blocker = rivalText || Object.keys(missing).map(errorOf).find(Boolean);

  async function submit() {
    setSubmitted(true);
    if (rival || Object.values(missing).some(Boolean)) return;
    setLeaving(true);
    await start(data);
    setLeaving(false);
  }

  const timing = (startDate < today && 'past') || (startDate > today && 'future') || 'today';
  const footer = (
    <>
      {blocker ? (
        <Text variant="caption" color={colors.bad} role="alert" centred>
          {blocker}
        </Text>
      ) : null}
      <Button label={t(`experiments.new.submit.${timing}`)} disabled={Boolean(rival)} onPress={submit} />
    </>
  );

  return (
    <Screen leave="close" title={t('experiments.new.title')} footer={footer}>
      <Field
        label={t('experiments.new.habit')}
        placeholder={t('experiments.new.habitPlaceholder')}
        maxLength={LIMITS.habit}
        value={habit}
        onChangeText={(text) => change({ habit: text, starter: undefined })}
        invalid={Boolean(errorOf('habit'))}
      />
      <Button
        small
        kind="secondary"
        accent={colors.brand}
        icon="experiment"
        label={t('experiments.new.ideas')}
        onPress={() => setChoosing(true)}
      />
      <Labelled label={t('experiments.new.metric')}>
        <MetricChoices
          label={t('experiments.new.metric')}
          value={metric}
          onChange={(name) => change({ metric: name })}
        />
      </Labelled>
      {asksDirection && (
        <Labelled label={t('experiments.new.direction')}>
          <Choices
            even
            label={t('experiments.new.direction')}
            accent={accents[metric]}
            options={['down', 'up'].map((value) => ({
              value,
              icon: value,
              label: t(`experiments.directions.${value}`),
            }))}
            value={direction}
            onChange={(value) => change({ direction: value })}
          />
        </Labelled>
      )}
      <ClockField
        mode="date"
        label={t('experiments.new.start')}
        hint={t(`experiments.new.startHint.${timing}`, {
          range: format.dayRange(startDate, windowsOf(startDate).endDate),
        })}
        min={EARLIEST_START}
        max={shiftDay(today, FURTHEST_START_DAYS)}
        value={startDate}
        onChange={(date) => change({ startDate: date })}
      />
      {metric && (
        <BaselineCheck {...{ metric, direction, startDate }} onMoveStart={(date) => change({ startDate: date })} />
      )}
      {choosing && (
        <StarterSheet
          onClose={() => setChoosing(false)}
          onChoose={(key, name) => {
            change({ starter: key, habit: t(`experiments.starters.${key}`), metric: name });
            setChoosing(false);
          }}
        />
      )}
      <LeaveGuard unsaved={Boolean(data.habit) && !starter} />
    </Screen>
  );
}
