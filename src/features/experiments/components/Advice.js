// The one thing to do after a result, and the way to another round.
import { View } from 'react-native';
import { adviseNext, showsCause } from '#src/core/experiments/advice.js';
import { suitsCoinFlips } from '#src/core/experiments/forecast.js';
import { Button, Card, Section, Text } from '#src/shared/components/index.js';
import { useWording } from '#src/shared/hooks/index.js';
import { adviceTexts } from '#src/shared/i18n/resultText.js';
import { layout } from '#src/shared/theme/index.js';
import { useExperimentActions } from '../hooks/useExperimentActions.js';

function NextRound({ habit, advice }) {
  const { t } = useWording();
  const { open, startNextRound } = useExperimentActions();
  const { experiment, design, result, values } = habit.rounds.at(-1);
  if (!result.verdict) {
    return <Button small kind="secondary" label={t('results.next.underWay')} onPress={() => open(experiment.id)} />;
  }
  const isAdvised = advice.kind === 'test_more' || advice.kind === 'try_again';
  const canFlip = suitsCoinFlips({ metric: experiment.data.targetMetric, values, today: design.verdictDate });
  // Once coin flips have shown the cause there is nothing left to offer them for.
  const isOffered = canFlip && !showsCause(habit.result);
  const offer = advice.kind === 'too_small' ? 'anyway' : 'coin_flip';
  const step = isOffered ? offer : 'another';
  return (
    <>
      {step === 'coin_flip' && <Text variant="soft">{t('results.next.offer')}</Text>}
      <Button
        {...(!isAdvised && { small: true, kind: 'secondary' })}
        label={t(`results.next.${step}`)}
        onPress={() => startNextRound(experiment, canFlip ? 'coin_flip' : 'before_after')}
      />
    </>
  );
}

export function Advice({ habit }) {
  const wording = useWording();
  const advice = adviseNext(habit.result);
  const { title, text } = adviceTexts(wording, advice);
  return (
    <Section title={wording.t('results.advice.title')}>
      <Card testID="advice">
        <View style={layout.tight}>
          <Text variant="heading" level={3}>
            {title}
          </Text>
          <Text>{text}</Text>
        </View>
        <NextRound habit={habit} advice={advice} />
      </Card>
    </Section>
  );
}
