// Every round of a repeated experiment, each with its own verdict, and all of them pooled.
import { useMemo } from 'react';
import { View } from 'react-native';
import { resultOf } from '../../../core/experiments/assess.js';
import { combineRounds } from '../../../core/experiments/combine.js';
import { windowsOf } from '../../../core/experiments/windows.js';
import { Card, Row, Rows, Section, Text } from '../../../shared/components/index.js';
import { useRecordsBetween, useToday } from '../../../shared/hooks/index.js';
import { effectText, resultWords } from '../../../shared/i18n/resultWords.js';
import { accents } from '../../../shared/theme/index.js';
import { useExperimentActions } from '../hooks/useExperimentActions.js';
import { useWords } from '../hooks/useWords.js';
import { RangeBar } from './RangeBar.js';

function useResults(rounds) {
  const today = useToday();
  const windows = rounds.map(({ data }) => windowsOf(data.startDate));
  const records = useRecordsBetween(windows[0].historyStart, windows.at(-1).endDate);
  return useMemo(() => records && rounds.map((round) => resultOf(round, records, today)), [rounds, records, today]);
}

export function Rounds({ rounds, currentId }) {
  const words = useWords();
  const { t, format } = words;
  const { open } = useExperimentActions();
  const results = useResults(rounds);
  if (!results) return null;
  const metric = rounds[0].data.targetMetric;
  const pooled = combineRounds(results);

  function outcome(result) {
    if (!result.verdict) return t(`results.groups.${result.phase}`);
    const { headline, sureness } = resultWords(words, metric, result);
    return `${headline}\n${sureness}`;
  }

  return (
    <Section title={t('results.rounds.title')}>
      {pooled.rounds > 1 && (
        <Card testID="pooled">
          <View>
            <Text variant="label">{t('results.rounds.together', { count: pooled.rounds })}</Text>
            <Text variant="title">{effectText(format, metric, pooled)}</Text>
          </View>
          <Text>{t(`results.rounds.${pooled.evidence}`)}</Text>
          <RangeBar metric={metric} result={pooled} accent={accents[metric]} />
        </Card>
      )}
      <Rows>
        {rounds.map(({ id, data }, index) => (
          <Row
            key={id}
            title={t('experiments.pair', {
              first: t('results.rounds.round', { number: index + 1 }),
              second: format.day(data.startDate),
            })}
            detail={outcome(results[index])}
            onPress={id === currentId ? undefined : () => open(id)}
          />
        ))}
      </Rows>
    </Section>
  );
}
