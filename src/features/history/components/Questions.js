import { useTranslation } from 'react-i18next';
import { Card, Choices, RadioRow, Rows, Section, Text } from '#src/shared/components/index.js';
import { useFormat } from '#src/shared/hooks/index.js';
import { colors } from '#src/shared/theme/index.js';
import { useDayLabel } from '../hooks/useDayLabel.js';

export const IGNORE = 'ignore';

const STRINGS_OF_OPTIONS = {
  unit: 'units',
  date_order: 'dateOrders',
  rows: 'ways',
  hours: 'hours',
  decimal: 'decimals',
};

function Question({ question, answer, onAnswer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const dayLabel = useDayLabel();
  const { about, options, column, example, previews, file } = question;
  const text = t(`history.questions.${about}`, { column, example });

  function labelOf(option) {
    if (about === 'date_column') return option.split('\t')[0];
    if (about === 'year') return String(option);
    if (option === IGNORE) return t('data.import.ignore');
    return about === 'column' ? format.name(option) : t(`history.${STRINGS_OF_OPTIONS[about]}.${option}`);
  }

  function previewOf(option) {
    const { date, metric, value } = previews[option] ?? {};
    const [day, amount] = [date && dayLabel(metric, date), value !== undefined && format.value(metric, value)];
    return day && amount ? t('data.import.example', { date: day, value: amount }) : day || amount || undefined;
  }

  return (
    <Card accent={answer === undefined ? colors.caution : undefined}>
      <Text variant="strong">{text}</Text>
      {file ? <Text variant="caption">{file}</Text> : null}
      {previews ? (
        <Rows role="radiogroup" aria-label={text}>
          {options.map((option) => (
            <RadioRow
              key={option}
              title={labelOf(option)}
              detail={previewOf(option)}
              chosen={option === answer}
              onPress={() => onAnswer(option)}
            />
          ))}
        </Rows>
      ) : (
        <Choices
          label={text}
          options={options.map((value) => ({ value, label: labelOf(value) }))}
          value={answer}
          onChange={onAnswer}
        />
      )}
    </Card>
  );
}

export function Questions({ asked, answers, onAnswer }) {
  const { t } = useTranslation();
  if (asked.length === 0) return null;
  return (
    <Section title={t('data.import.questions')}>
      {asked.map((question) => (
        <Question
          key={question.key}
          question={question}
          answer={answers[question.key]}
          onAnswer={(value) => onAnswer(question.key, value)}
        />
      ))}
    </Section>
  );
}
