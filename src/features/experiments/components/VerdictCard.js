import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text } from '../../../shared/components/index.js';
import { resultWords } from '../../../shared/i18n/resultWords.js';
import { layout } from '../../../shared/theme/index.js';
import { useWords } from '../hooks/useWords.js';
import { RangeBar } from './RangeBar.js';
import { verdictLook } from './looks.js';

export function VerdictCard({ metric, result }) {
  const words = useWords();
  const { verdict, effect, explanation } = resultWords(words, metric, result);
  const { icon, accent } = verdictLook(result);
  // Only a change that stands out from the usual gets a coloured card.
  return (
    <Card accent={result.evidence === 'beyond_usual' ? accent : undefined} testID="verdict">
      <View>
        <View style={[layout.row, styles.verdict]}>
          <Icon name={icon} color={accent} size={24} weight={2.6} />
          <Text variant="heading" level={2} color={accent} style={layout.fill}>
            {verdict}
          </Text>
        </View>
        {effect ? <Text variant={result.effectPct === null ? 'title' : 'display'}>{effect}</Text> : null}
        {effect && result.effectPct !== null ? (
          <Text variant="soft">
            {words.t('results.perDay', { amount: words.format.difference(metric, result.difference) })}
          </Text>
        ) : null}
      </View>
      <Text>{explanation}</Text>
      {result.range && <RangeBar metric={metric} result={result} accent={accent} />}
    </Card>
  );
}

const styles = StyleSheet.create({ verdict: { gap: 6 } });
