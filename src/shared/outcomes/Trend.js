import { memo, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dailyReadings } from '#src/core/dailyValues.js';
import { daysFrom, shiftDay } from '#src/core/days.js';
import { lastDayOf } from '#src/core/experiments/assess.js';
import { trendOf } from '#src/core/trend.js';
import { DayChart } from '../charts/DayChart.js';
import { Card, Choices, Figure, Row, Rows, Section, Text, Waiting } from '../components/index.js';
import { useFormat, useOpenInTab, useRecordsBetween, useRecordsOf, useToday } from '../hooks/index.js';
import { habitText } from '../i18n/habitText.js';
import { colors, layout, tint } from '../theme/index.js';

const SPANS = {
  fortnight: { length: 14, shows: 'days', marksAt: [1, 6, 11], markStyle: 'short' },
  quarter: { length: 91, shows: 'both', marksAt: [10, 45, 80], markStyle: 'short' },
  year: { length: 364, shows: 'weeks', marksAt: [45, 136, 227, 318], markStyle: 'month' },
};

const CHART_HEIGHT = 170;

function seriesOf({ wholeDays, partDays, weeks }, shows, color) {
  const means = { points: weeks, color };
  if (shows === 'weeks') return [means];
  if (shows === 'both') return [{ points: wholeDays, color: tint(color, 0.4), unjoined: true }, means];
  return [
    { points: wholeDays, color },
    { points: partDays, color, hollow: true },
  ];
}

/** The experiments on `metric` that ran between two days, oldest first, each with its days `from` and `to`. */
function useRuns(metric, from, until) {
  return useRecordsOf('experiment')
    .filter(({ data }) => data.targetMetric === metric && data.startDate <= until)
    .map((experiment) => ({ experiment, from: experiment.data.startDate, to: lastDayOf(experiment) }))
    .filter((run) => run.from <= run.to && run.to >= from)
    .sort((a, b) => a.from.localeCompare(b.from));
}

function Chart({ metric, from, until, span, trend, target, runs }) {
  const { t } = useTranslation();
  const format = useFormat();
  const series = seriesOf(trend, span.shows, format.accent(metric));
  const values = series.flatMap(({ points }) => points.map(({ y }) => y)).filter((y) => y !== null);
  if (values.length === 0)
    return (
      <View style={[layout.fill, layout.centre]}>
        <Text variant="soft" centred>
          {t('outcomes.trend.empty')}
        </Text>
      </View>
    );
  const last = span.length - 1;
  const place = (date) => Math.min(Math.max(daysFrom(from, date), 0), last);
  return (
    <DayChart
      label={t('today.detail.chart', {
        name: format.name(metric),
        range: format.dayRange(from, until),
        low: format.value(metric, Math.min(...values)),
        high: format.value(metric, Math.max(...values)),
      })}
      metric={metric}
      height={CHART_HEIGHT}
      dayCount={span.length}
      series={series}
      levels={target === undefined ? [] : [{ from: 0, to: last, value: target, color: colors.soft, dashed: true }]}
      bands={runs.map((run) => ({ from: place(run.from), to: place(run.to), color: tint(colors.brand, 0.16) }))}
      marks={span.marksAt.map((x) => ({ x, label: format.day(shiftDay(from, x), span.markStyle, false) }))}
    />
  );
}

const Stretch = memo(function Stretch({ metric, from, until, span, target, records }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const openInTab = useOpenInTab();
  const runs = useRuns(metric, from, until);
  const days = useMemo(() => records && dailyReadings(records, [metric])[metric], [records, metric]);
  const trend = days && trendOf({ metric, days, from, to: until, today });
  if (!trend)
    return (
      <Card style={styles.card}>
        <Waiting />
      </Card>
    );
  return (
    <>
      <Card testID="trend" style={styles.card}>
        <View>
          <Text variant="label">{format.dayRange(from, until)}</Text>
          {trend.mean !== null && (
            <>
              <Figure text={format.value(metric, trend.mean)} />
              <Text variant="caption">{t('outcomes.trend.mean', { count: trend.dayCount })}</Text>
            </>
          )}
        </View>
        <Chart {...{ metric, from, until, span, trend, target, runs }} />
        {trend.mean !== null && span.shows !== 'days' && <Text variant="caption">{t('outcomes.trend.weekly')}</Text>}
        {span.shows === 'days' && trend.partDays.length > 0 && (
          <Text variant="caption">{t('outcomes.trend.hollow')}</Text>
        )}
        {trend.mean !== null && runs.length > 0 && <Text variant="caption">{t('outcomes.trend.shaded')}</Text>}
      </Card>
      {runs.length > 0 && (
        <Rows>
          {runs.map(({ experiment: { id, data }, ...run }) => (
            <Row
              key={id}
              icon="experiment"
              accent={colors.brand}
              title={habitText(t, data)}
              detail={format.dayRange(run.from, run.to)}
              onPress={() => openInTab('Experiments', 'Experiment', { id })}
            />
          ))}
        </Rows>
      )}
    </>
  );
});

export function Trend({ metric, until, target, firstSpan = 'fortnight' }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [chosen, setChosen] = useState(firstSpan);
  // A year takes a moment to read and to draw, so a tap is answered before each.
  const span = SPANS[useDeferredValue(chosen)];
  const from = shiftDay(until, 1 - span.length);
  const records = useRecordsBetween(from, until);
  const stretch = useDeferredValue(
    useMemo(() => ({ metric, from, until, span, target, records }), [metric, from, until, span, target, records]),
  );
  return (
    <Section title={t('outcomes.trend.title')}>
      <Choices
        even
        label={t('outcomes.trend.title')}
        options={Object.keys(SPANS).map((value) => ({ value, label: t(`outcomes.trend.${value}`) }))}
        accent={format.accent(metric)}
        value={chosen}
        onChange={setChosen}
      />
      <Stretch {...stretch} />
    </Section>
  );
}

// The card keeps its height while it loads, so that nothing under it moves from beneath a finger.
const styles = StyleSheet.create({ card: { minHeight: 320 } });
