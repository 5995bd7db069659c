// A round's two sides: their means, their days with data, and all of their days in one chart.
import { View } from 'react-native';
import { DayChart } from '#src/shared/charts/DayChart.js';
import { Button, Card, Figure, Text } from '#src/shared/components/index.js';
import { useWording } from '#src/shared/hooks/index.js';
import { effectText } from '#src/shared/i18n/resultText.js';
import { colors, layout, tint } from '#src/shared/theme/index.js';
import { Legend } from './Legend.js';
import { sidesOf } from './experimentText.js';
import { daysPlot } from './plots.js';

const MARKED_DAYS = [2, 14, 24];
const TOP = { alignItems: 'flex-start' };
const BOTTOM = { alignItems: 'flex-end' };

function Chart({ assessment, sides, colorOf }) {
  const { t, format } = useWording();
  const { experiment, design } = assessment;
  const metric = experiment.data.targetMetric;
  const plot = daysPlot(assessment);
  const [baseline, test] = sides.map(({ name, figure, days }) => format.list([name, figure, days]));
  // Dimmer than its text, so that the sides differ even beside a pale accent.
  const inkOf = { ...colorOf, baseline: colors.outline };
  const unjoined = design.kind === 'coin_flip';
  const shade = tint(colorOf.habit, 0.12);
  return (
    <>
      <DayChart
        label={t('results.chartLabel', { metric: format.name(metric), baseline, test })}
        metric={metric}
        dayCount={design.days.length}
        marks={MARKED_DAYS.map((x) => ({ x, label: format.day(design.days[x].date, 'short', false) }))}
        series={[
          ...plot.sides.map(({ side, points }) => ({ points, color: inkOf[side], unjoined })),
          { points: plot.setAside, color: colors.faint, hollow: true },
        ]}
        levels={plot.sides.flatMap(({ side, level }) =>
          level ? { ...level, color: colorOf[side], dashed: side === 'baseline' } : [],
        )}
        bands={plot.shaded.map((stretch) => ({ ...stretch, color: shade }))}
      />
      <Legend
        items={[
          ...sides.map(({ side, name }) => ({ label: name, shape: 'dot', color: inkOf[side] })),
          { label: t('results.legend.mean'), shape: 'line', color: colors.soft },
          plot.setAside.some(({ y }) => y !== null) && {
            label: t('results.dayStates.set_aside'),
            shape: 'ring',
            color: colors.faint,
          },
        ]}
      />
    </>
  );
}

export function Comparison({ assessment, onOpenDays }) {
  const wording = useWording();
  const { t, format } = wording;
  const { experiment, design, result } = assessment;
  const { targetMetric: metric, status } = experiment.data;
  const sides = sidesOf(wording, assessment);
  const colorOf = { baseline: colors.soft, habit: format.accent(metric) };
  const effect = !result.verdict && status === 'active' && effectText(format, metric, result);

  return (
    <Card testID="comparison">
      <View style={layout.tight}>
        {/* The names have a row of their own, so that the means line up when one name wraps. */}
        <View aria-hidden style={[layout.row, BOTTOM]}>
          {sides.map(({ side, name }) => (
            <Text key={side} variant="overline" color={colorOf[side]} style={layout.fill}>
              {name}
            </Text>
          ))}
        </View>
        <View style={[layout.row, TOP]}>
          {sides.map(({ side, mean, figure, days, line }) => (
            <View key={side} accessible role="group" aria-label={line} style={layout.fill}>
              <Figure text={mean === null ? undefined : figure} />
              <Text variant="caption">{days}</Text>
            </View>
          ))}
        </View>
      </View>
      {effect ? <Text variant="soft">{t('results.effectSoFar', { effect })}</Text> : null}
      {result.baselineDays + result.testDays > 0 && <Chart {...{ assessment, sides, colorOf }} />}
      {design.lag > 0 && <Text variant="caption">{t('results.nextDay')}</Text>}
      <Button small kind="secondary" icon="calendar" label={t('results.days.open')} onPress={onOpenDays} />
    </Card>
  );
}
