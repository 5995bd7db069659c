import { useTranslation } from 'react-i18next';
import { CHECK_IN_ANSWERS } from '../../../core/records/limits.js';
import { Choices, Labelled } from '../../../shared/components/index.js';
import { useRecordsBetween, useSave, useToday } from '../../../shared/hooks/index.js';
import { checkInWrite } from '../hooks/useExperimentActions.js';
import { ANSWER_LOOKS } from './looks.js';

/** Kept, partly or missed. Choosing the same one again takes it back. */
export function AnswerChoices({ label, value, onChange }) {
  const { t } = useTranslation();
  const options = CHECK_IN_ANSWERS.map((answer) => ({
    value: answer,
    label: t(`experiments.answers.${answer}`),
    ...ANSWER_LOOKS[answer],
  }));
  return (
    <Labelled label={label}>
      <Choices
        even
        label={label}
        options={options}
        value={value}
        onChange={(answer) => onChange(answer === value ? undefined : answer)}
      />
    </Labelled>
  );
}

/** Today's check-in, saved with one tap. */
export function CheckIn({ experiment }) {
  const { t } = useTranslation();
  const save = useSave();
  const today = useToday();
  const given = useRecordsBetween(today, today)?.find(
    ({ type, data }) => type === 'checkIn' && data.experimentId === experiment.id,
  )?.data;
  return (
    <AnswerChoices
      label={t('experiments.checkInToday')}
      value={given?.answer}
      onChange={(answer) => save(checkInWrite(experiment, { date: today, answer, note: given?.note }))}
    />
  );
}
