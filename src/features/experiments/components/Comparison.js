// Both windows side by side: their means, their valid days and the chart of all 28 days.
import { View } from 'react-native';
import { THRESHOLD_PCT } from '../../../core/experiments/verdict.js';
import { WINDOW_DAYS } from '../../../core/experiments/windows.js';
import { DayChart } from '../../../shared/charts/DayChart.js';
import { Button, Card, Figure, Text } from '../../../shared/components/index.js';
import { effectText } from '../../../shared/i18n/resultWords.js';
import { accents, colors, layout, tint } from '../../../shared/theme/index.js';
import { useWords } from '../hooks/useWords.js';
import { Legend } from './Legend.js';

const BASELINE = { from: 0, to: WINDOW_DAYS - 1 };
const TEST = { from: WINDOW_DAYS, to: 2 * WINDOW_DAYS - 1 };
const BAND = tint(colors.text, 0.13);
const MARKED_DAYS = [2, WINDOW_DAYS, 2 * WINDOW_DAYS - 4];
const TOP = { alignItems: 'flex-start' };
const BOTTOM = { alignItems: 'flex-end' };

function Chart({ metric, days, result: { baselineMean, testMean }, label }) {
  const { t, format } = useWords();
  const accent = accents[metric];
  const pointsWhere = (shown) => days.map((day, x) => ({ x, y: shown(day) ? (day.value ?? null) : null }));
  const counted = (window) => pointsWhere((day) => day.state === 'valid' && day.window === window);
  const setAside = pointsWhere(({ state }) => state === 'set_aside');
  const hasBaseline = baselineMean !== null;
  const reach = (baselineMean * THRESHOLD_PCT) / 100;
  return (
    <>
      <DayChart
        label={label}
        metric={metric}
        dayCount={days.length}
        marks={MARKED_DAYS.map((x) => ({ x, label: format.day(days[x].date, 'short', false) }))}
        series={[
          { points: counted('baseline'), color: colors.soft },
          { points: counted('test'), color: accent },
          { points: setAside, color: colors.faint, hollow: true },
        ]}
        levels={[
          hasBaseline && { ...BASELINE, value: baselineMean, color: colors.soft },
          hasBaseline && { ...TEST, value: baselineMean, color: colors.soft, dashed: true },
          testMean !== null && { ...TEST, value: testMean, color: accent },
        ].filter(Boolean)}
        bands={[
          { ...TEST, color: tint(accent, 0.07) },
          hasBaseline && {
            from: BASELINE.from,
            to: TEST.to,
            low: baselineMean - reach,
            high: baselineMean + reach,
            color: BAND,
          },
        ].filter(Boolean)}
      />
      <Legend
        items={[
          { label: t('results.legend.day'), shape: 'dot', color: colors.soft },
          { label: t('results.legend.mean'), shape: 'line', color: colors.soft },
          { label: t('results.legend.band'), shape: 'box', color: BAND },
          setAside.some(({ y }) => y !== null) && {
            label: t('results.dayStates.set_aside'),
            shape: 'ring',
            color: colors.faint,
          },
        ]}
      />
    </>
  );
}

export function Comparison({ metric, days, result, abandoned, onOpenDays }) {
  const { t, format } = useWords();
  const soFar = result.phase !== 'completed';
  const sides = [
    {
      window: 'baseline',
      mean: result.baselineMean,
      count: result.baselineDays,
      color: colors.soft,
      open: result.phase === 'scheduled',
    },
    { window: 'test', mean: result.testMean, count: result.testDays, color: accents[metric], open: soFar },
  ].map((side) => ({
    ...side,
    name: t(`results.sides.${side.window}`),
    figure: side.mean === null ? t('common.noData') : format.value(metric, side.mean),
    validDays: t(side.open ? 'results.validDaysSoFar' : 'results.validDays', { count: side.count }),
  }));
  const [baseline, test] = sides.map(({ name, figure, validDays }) => format.list([name, figure, validDays]));
  const effect = soFar && !abandoned && effectText(format, metric, result);

  return (
    <Card testID="comparison">
      <View style={layout.tight}>
        {/* The names have a row of their own, so that the means line up when one name wraps. */}
        <View aria-hidden style={[layout.row, BOTTOM]}>
          {sides.map(({ window, name, color }) => (
            <Text key={window} variant="overline" color={color} style={layout.fill}>
              {name}
            </Text>
          ))}
        </View>
        <View style={[layout.row, TOP]}>
          {sides.map(({ window, mean, figure, validDays }, index) => (
            <View key={window} accessible role="group" aria-label={[baseline, test][index]} style={layout.fill}>
              <Figure text={mean === null ? undefined : figure} />
              <Text variant="caption">{validDays}</Text>
            </View>
          ))}
        </View>
      </View>
      {effect ? <Text variant="soft">{t('results.effectSoFar', { effect })}</Text> : null}
      {result.baselineDays + result.testDays > 0 && (
        <Chart
          {...{ metric, days, result }}
          label={t('results.chartLabel', { metric: t(`metrics.${metric}`), baseline, test })}
        />
      )}
      <Button small kind="secondary" icon="calendar" label={t('results.days.open')} onPress={onOpenDays} />
    </Card>
  );
}
