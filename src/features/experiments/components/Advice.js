// The one thing to do after a result, and the way to another round.
import { View } from 'react-native';
import { adviseNext, showsCause } from '../../../core/experiments/advice.js';
import { suitsCoinFlips } from '../../../core/experiments/forecast.js';
import { Button, Card, Section, Text } from '../../../shared/components/index.js';
import { adviceWords } from '../../../shared/i18n/resultWords.js';
import { layout } from '../../../shared/theme/index.js';
import { useExperimentActions } from '../hooks/useExperimentActions.js';
import { useWords } from '../hooks/useWords.js';

function NextRound({ habit, isAdvised }) {
  const { t } = useWords();
  const { open, startNextRound } = useExperimentActions();
  const { experiment, design, result, values } = habit.rounds.at(-1);
  if (!result.verdict) {
    return <Button small kind="secondary" label={t('results.next.underWay')} onPress={() => open(experiment.id)} />;
  }
  const canFlip = suitsCoinFlips({ metric: experiment.data.targetMetric, values, today: design.verdictDate });
  const kinds = canFlip ? ['coin_flip', 'before_after'] : ['before_after'];
  return (
    <>
      {canFlip && !showsCause(habit.result) && <Text variant="soft">{t('results.next.offer')}</Text>}
      <View style={layout.tight}>
        {kinds.map((kind, index) => (
          <Button
            key={kind}
            {...(index > 0 ? { small: true, kind: 'quiet' } : !isAdvised && { small: true, kind: 'secondary' })}
            label={t(`results.next.${kind}`)}
            onPress={() => startNextRound(experiment, kind)}
          />
        ))}
      </View>
    </>
  );
}

export function Advice({ habit }) {
  const words = useWords();
  const advice = adviseNext(habit.result);
  const { title, text } = adviceWords(words, advice);
  return (
    <Section title={words.t('results.advice.title')}>
      <Card testID="advice">
        <View style={layout.tight}>
          <Text variant="heading" level={3}>
            {title}
          </Text>
          <Text>{text}</Text>
        </View>
        <NextRound habit={habit} isAdvised={advice.kind === 'test_more' || advice.kind === 'try_again'} />
      </Card>
    </Section>
  );
}
