// One way to test a habit: what it asks, its 28 days, and the change that it could show.
import { StyleSheet, View } from 'react-native';
import { MIN_VALID_DAYS, designOf } from '#src/core/experiments/design.js';
import { isBaselineUnderWay } from '#src/core/experiments/newRound.js';
import { hasValue } from '#src/core/experiments/progress.js';
import { Card, Icon, Text } from '#src/shared/components/index.js';
import { useToday, useWording } from '#src/shared/hooks/index.js';
import { colors, corners, layout, space } from '#src/shared/theme/index.js';

function DayPips({ data, readings, accent }) {
  const today = useToday();
  function lookOf({ date, side }) {
    if (side === 'habit') return { backgroundColor: accent };
    if (hasValue(data.targetMetric, readings[date])) return styles.recorded;
    return date < today ? styles.missing : styles.ahead;
  }
  return (
    <View style={styles.pips}>
      {designOf(data).days.map((day) => (
        <View key={day.date} style={[styles.pip, lookOf(day)]} />
      ))}
    </View>
  );
}

function summaryText({ t, format }, proposal, today) {
  const { data } = proposal;
  if (data.habitDays) return t('experiments.plan.coinFlip.text');
  const isWaiting = isBaselineUnderWay(proposal, today);
  const kind = (isWaiting && data.seriesId && 'breakFirst') || (isWaiting && 'recordFirst') || 'ready';
  return t(`experiments.plan.beforeAfter.${kind}`, { date: format.day(data.startDate) });
}

/** `detectable` is in the metric's units. With `onChoose` it is one of a radio group. */
export function DesignCard({ proposal, readings, detectable, chosen, onChoose }) {
  const wording = useWording();
  const { t, format } = wording;
  const { data, baseline } = proposal;
  const metric = data.targetMetric;
  const accent = format.accent(metric);
  const title = t(`experiments.plan.${data.habitDays ? 'coinFlip' : 'beforeAfter'}.title`);
  const today = useToday();
  const summary = summaryText(wording, proposal, today);
  const baselineText =
    chosen &&
    baseline &&
    designOf(data).firstDate <= today &&
    t(`experiments.baseline.${baseline.have < MIN_VALID_DAYS ? 'progress' : 'ready'}`, {
      days: baseline.have,
      needed: MIN_VALID_DAYS,
    });
  const direction = data.direction ?? format.describe(metric).better;
  const forecast = detectable
    ? t(`experiments.forecast.${direction}`, { amount: format.roughly(metric, detectable) })
    : null;
  const control = onChoose && {
    role: 'radio',
    'aria-checked': chosen,
    label: format.list([title, summary, baselineText, forecast].filter(Boolean)),
    onPress: onChoose,
  };

  return (
    <Card
      accent={chosen ? accent : undefined}
      style={[styles.card, chosen && onChoose && { borderColor: accent }]}
      {...control}
    >
      <View style={layout.between}>
        <Text variant="strong" style={layout.fill}>
          {title}
        </Text>
        {onChoose && (
          <View style={[layout.centre, styles.radio, chosen && { backgroundColor: accent, borderColor: accent }]}>
            {chosen && <Icon name="check" color={colors.ground} size={14} weight={3} />}
          </View>
        )}
      </View>
      <Text variant="soft">{summary}</Text>
      <DayPips data={data} readings={readings} accent={chosen ? accent : colors.faint} />
      {Boolean(baselineText) && (
        <Text variant="caption" color={colors.soft}>
          {baselineText}
        </Text>
      )}
      {forecast && (
        <Text variant="label" color={colors.text}>
          {forecast}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  radio: { width: 22, height: 22, borderRadius: corners.round, borderWidth: 1.5, borderColor: colors.outline },
  pips: { flexDirection: 'row', alignItems: 'flex-end', gap: 3, height: 16 },
  pip: { flex: 1, height: 16, borderRadius: 3 },
  recorded: { height: 10, backgroundColor: colors.outline },
  ahead: { height: 10, borderWidth: 1, borderColor: colors.outline },
  missing: { height: 2, backgroundColor: colors.outline },
});
