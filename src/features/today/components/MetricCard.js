import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sumItems } from '#src/core/dailyValues.js';
import { INTAKE_RANGES } from '#src/core/records/limits.js';
import { Figure, Icon, Meter, Text, Touch } from '#src/shared/components/index.js';
import { useFormat, useSetting } from '#src/shared/hooks/index.js';
import { sourceText } from '#src/shared/i18n/sourceText.js';
import { accents, layout, space, surfaces, tinted } from '#src/shared/theme/index.js';
import { figureText, sessionLength, targetText } from '../cardText.js';
import { QuickAdd } from './QuickAdd.js';

const UNREVIEWED = ['draft', 'pending_analysis'];

function captionsOf(t, format, metric, { readingOf, recordsOf, records, targets }) {
  const reading = readingOf(metric);
  if (metric === 'hrv') {
    const sessions = recordsOf('mindfulSession').map(({ data }) => data);
    const amount = sessions.length > 0 && sessionLength(t, format, sumItems(sessions, 'seconds'));
    return [t('today.card.recovery'), amount && t('today.card.breathing', { amount })];
  }
  const count =
    metric === 'calories' &&
    records.filter(({ type, data }) => type === 'meal' && UNREVIEWED.includes(data.status)).length;
  if (count) return [t('today.card.waiting', { count })];
  if (!reading && !(metric in INTAKE_RANGES)) return [t('today.card.empty')];
  if (['sleep', 'spo2'].includes(metric)) return [sourceText(t, reading.source)];
  return [targetText(t, format, metric, targets[metric])];
}

// Blood oxygen is always close to its target, so its bar shows its points.
const shareOf = (metric, value, { targets, score }) =>
  metric === 'spo2' ? score.components.spo2 / 100 : value && value / targets[metric];

/** One metric of the day in `facts`. The remaining props go to its control. */
export function MetricCard({ metric, facts, style, ...touch }) {
  const { t } = useTranslation();
  const format = useFormat();
  const accent = accents[metric];
  const name = t(`metrics.${metric}`);
  const { value, measured, source } = facts.readingOf(metric) ?? {};
  const amount = value === undefined ? undefined : format.value(metric, value);
  const origin = useSetting('feed') && measured && sourceText(t, source);
  const captions = [...new Set([...captionsOf(t, format, metric, facts), origin])].filter(Boolean);
  return (
    <View style={[surfaces.card, tinted(accent), style]}>
      <Touch label={format.list([name, amount ?? t('common.noData'), ...captions])} style={styles.body} {...touch}>
        <View style={styles.title}>
          <Icon name={metric} color={accent} size={18} />
          <Text variant="label" color={accent} style={layout.fill}>
            {name}
          </Text>
        </View>
        <Figure text={amount && figureText(format, metric, value)} />
        {metric in facts.targets && <Meter share={shareOf(metric, value ?? 0, facts)} accent={accent} />}
        {captions.map((caption) => (
          <Text key={caption} variant="caption">
            {caption}
          </Text>
        ))}
      </Touch>
      {metric in INTAKE_RANGES && <QuickAdd small metric={metric} day={facts.day} style={styles.quickAdd} />}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: 6, padding: 14 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  quickAdd: { marginHorizontal: space.sm, marginBottom: space.sm, marginTop: -space.xs },
});
