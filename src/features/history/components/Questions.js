import { useTranslation } from 'react-i18next';
import { Card, Choices, Section, Text } from '../../../shared/components/index.js';
import { colors } from '../../../shared/theme/index.js';

export const IGNORE = 'ignore';

function optionLabel(t, about, option) {
  if (about === 'year') return String(option);
  if (about === 'column') return option === IGNORE ? t('data.import.ignore') : t(`metrics.${option}`);
  return t(`history.${about === 'unit' ? 'units' : 'dateOrders'}.${option}`);
}

export function Questions({ asked, answers, onAnswer }) {
  const { t } = useTranslation();
  if (asked.length === 0) return null;
  return (
    <Section title={t('data.import.questions')}>
      {asked.map(({ about, key, options, column, example }) => {
        const question = t(`history.questions.${about}`, { column, example });
        return (
          <Card key={key} accent={key in answers ? undefined : colors.caution}>
            <Text variant="strong">{question}</Text>
            <Choices
              label={question}
              options={options.map((value) => ({ value, label: optionLabel(t, about, value) }))}
              value={answers[key]}
              onChange={(value) => onAnswer(key, value)}
            />
          </Card>
        );
      })}
    </Section>
  );
}
