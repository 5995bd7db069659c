import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice, Tag, Text } from '../../../shared/components/index.js';
import { useFormat } from '../../../shared/hooks/index.js';
import { subjectName } from '../../../shared/i18n/summaryWords.js';
import { accents, colors, corners, layout, space, surfaces } from '../../../shared/theme/index.js';
import { factWords } from './factWords.js';

function Fact({ fact }) {
  const { t } = useTranslation();
  const { title, when, lines } = factWords({ t, format: useFormat() }, fact);
  if (fact.kind === 'urgent') return <Notice tone="caution" title={lines[0]} />;
  return (
    <View style={layout.tight}>
      {title ? (
        <View>
          <Text variant="strong" color={accents[fact.subject] ?? colors.brand}>
            {title}
          </Text>
          <Text variant="caption">{when}</Text>
        </View>
      ) : null}
      {lines.map((line, index) => (
        <Text key={index} variant={index === 0 ? 'body' : 'soft'}>
          {line}
        </Text>
      ))}
    </View>
  );
}

export function Answer({ text, facts = [], metricsCited, by, modelFailed }) {
  const { t } = useTranslation();
  return (
    <View style={[surfaces.card, styles.answer]} testID="answer">
      {by && <Text variant="overline">{t(`coach.by.${by}`)}</Text>}
      {modelFailed && <Text variant="caption">{t('coach.modelFailed')}</Text>}
      {text ? <Text selectable>{text}</Text> : null}
      {facts.map((fact, index) => (
        <Fact key={index} fact={fact} />
      ))}
      {metricsCited.length > 0 && (
        <View style={layout.wrap} testID="cited">
          <Text variant="caption">{t('coach.used')}</Text>
          {metricsCited.map((name) => (
            <Tag key={name} label={subjectName(t, name)} accent={accents[name]} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { padding: space.lg, gap: space.md, borderTopLeftRadius: corners.small },
});
