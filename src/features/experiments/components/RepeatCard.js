import { startAfterBreak } from '../../../core/experiments/progress.js';
import { Button, Card, Text } from '../../../shared/components/index.js';
import { useToday } from '../../../shared/hooks/index.js';
import { useExperimentActions } from '../hooks/useExperimentActions.js';
import { useWords } from '../hooks/useWords.js';

export function RepeatCard({ experiment }) {
  const { t, format } = useWords();
  const { repeat } = useExperimentActions();
  const startDate = startAfterBreak(useToday());
  return (
    <Card>
      <Text variant="strong" level={2}>
        {t('results.repeat.title')}
      </Text>
      <Text variant="soft">{t('results.repeat.text', { date: format.day(startDate, 'weekday') })}</Text>
      <Button icon="repeat" label={t('results.repeat.action')} onPress={() => repeat(experiment, startDate)} />
    </Card>
  );
}
