// The second step: the habit, in the user's words or from the outcome's ideas.
import { useState } from 'react';
import { IDEAS } from '#src/core/experiments/starters.js';
import { LIMITS } from '#src/core/records/limits.js';
import { Button, Choices, Field, Labelled, Screen, Section, Text } from '#src/shared/components/index.js';
import { useWording } from '#src/shared/hooks/index.js';
import { IdeaRows } from './IdeaSheet.js';

export function HabitField({ error, ...field }) {
  const { t } = useWording();
  return (
    <Field
      label={t('experiments.new.habit')}
      placeholder={t('experiments.new.habitPlaceholder')}
      maxLength={LIMITS.habit}
      error={error && t('experiments.new.missing.habit')}
      {...field}
    />
  );
}

/** `onNext(fields?)` takes the fields in, and moves on if nothing is `missing` then. */
export function HabitStep({ form: { metric, habit, direction }, missing, onChange, onNext }) {
  const { t, format } = useWording();
  const [tried, setTried] = useState(false);
  function next(fields) {
    setTried(true);
    onNext(fields);
  }

  return (
    <Screen
      leave="back"
      accent={format.accent(metric)}
      overline={format.name(metric)}
      title={t('experiments.habit.title')}
      footer={<Button label={t('common.continue')} onPress={() => next()} />}
    >
      {!format.describe(metric).better && (
        <Labelled
          label={t('experiments.new.direction')}
          error={tried && missing.direction && t('experiments.new.missing.direction')}
        >
          <Choices
            even
            label={t('experiments.new.direction')}
            accent={format.accent(metric)}
            options={['down', 'up'].map((value) => ({
              value,
              icon: value,
              label: t(`experiments.directions.${value}`),
            }))}
            value={direction}
            onChange={(value) => onChange({ direction: value })}
          />
        </Labelled>
      )}
      <HabitField
        value={habit}
        error={tried && missing.habit}
        returnKeyType="next"
        onChangeText={(text) => onChange({ habit: text, starter: undefined })}
        onSubmitEditing={() => next()}
      />
      {IDEAS[metric] && (
        <Section title={t('experiments.habit.ideas')}>
          <IdeaRows metric={metric} onChoose={next} />
        </Section>
      )}
      <Text variant="caption">{t('experiments.habit.noMedicine')}</Text>
    </Screen>
  );
}
