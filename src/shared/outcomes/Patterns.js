import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '../components/index.js';
import { useFormat } from '../hooks/index.js';
import { isPattern, patternTexts } from '../i18n/summaryText.js';
import { layout, space } from '../theme/index.js';

/** What `findPatterns` found. A link offers an experiment on the later of its two metrics. */
export function Patterns({ patterns }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return patterns.filter(isPattern).map((pattern) => {
    const { title, lines } = patternTexts({ t, format }, pattern);
    const metric = pattern.metrics.at(-1);
    return (
      <View key={pattern.metrics.join()} style={layout.tight} testID="pattern">
        <Text variant="strong" color={format.accent(metric)}>
          {title}
        </Text>
        {lines.map((line, index) => (
          <Text key={line} variant={index === 0 ? 'body' : 'soft'}>
            {line}
          </Text>
        ))}
        {pattern.kind === 'link' && (
          <Button
            small
            kind="secondary"
            style={{ marginTop: space.sm }}
            label={t('reports.patterns.test', { name: format.name(metric) })}
            onPress={() => navigation.navigate('NewExperiment', { metric })}
          />
        )}
      </View>
    );
  });
}
