import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isSubject } from '#src/core/coach/suggestions.js';
import { Notice, Tag, Text } from '#src/shared/components/index.js';
import { useFormat } from '#src/shared/hooks/index.js';
import { subjectAccent, subjectName } from '#src/shared/i18n/summaryText.js';
import { Patterns } from '#src/shared/outcomes/Patterns.js';
import { corners, layout, space, surfaces } from '#src/shared/theme/index.js';
import { Offers } from './Offers.js';
import { NO_ANSWERS, factTexts } from './factText.js';

function Fact({ fact }) {
  const { t } = useTranslation();
  const format = useFormat();
  const worded = factTexts({ t, format }, fact);
  if (!worded) return null;
  const { title, when, lines, cautions = [] } = worded;
  if (fact.kind === 'urgent') return <Notice tone="caution" title={lines[0]} />;
  return (
    <>
      <View style={layout.tight}>
        {title ? (
          <View>
            <Text variant="strong" color={subjectAccent(format, fact.subject ?? 'score')}>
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
      {cautions.map((caution, index) => (
        <Notice key={index} icon="warning" text={caution} />
      ))}
      {fact.kind === 'patterns' && <Patterns patterns={fact.patterns} />}
    </>
  );
}

/** `asking` is `{ disabled, onAsk, onPick }`, for the offers. */
export function Answer({ message: { text, facts = [], metricsCited, by, modelFailed }, asking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const declined = facts.find(({ kind }) => NO_ANSWERS.includes(kind));
  const cited = metricsCited.filter(isSubject);
  return (
    <View style={[surfaces.card, styles.answer]} testID="answer">
      {by && <Text variant="overline">{t(`coach.by.${by}`)}</Text>}
      {modelFailed && <Text variant="caption">{t('coach.modelFailed')}</Text>}
      {text ? <Text selectable>{text}</Text> : null}
      {facts.map((fact, index) => (
        <Fact key={index} fact={fact} />
      ))}
      {/* No list of phrases is complete, and nothing tells whether a model's words are an answer. */}
      {(declined || by === 'model') && <Text variant="soft">{t('coach.urgentHelp')}</Text>}
      {declined?.offers && <Offers offers={declined.offers} {...asking} />}
      {cited.length > 0 && (
        <View style={layout.wrap} testID="cited">
          <Text variant="caption">{t('coach.used')}</Text>
          {cited.map((name) => (
            <Tag key={name} label={subjectName({ t, format }, name)} accent={subjectAccent(format, name)} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { padding: space.lg, gap: space.md, borderTopLeftRadius: corners.small },
});
