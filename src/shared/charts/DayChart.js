import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { loadLater } from '../components/loadLater.js';
import { useFormat } from '../hooks/useFormat.js';
import { metricTicks, ticksFor } from './ticks.js';

// The only way to the chart library: imported from two places, it would land in the first bundle.
const charts = loadLater(() => import('./DayPlot.js'));
const Plot = charts.later((module) => module.DayPlot, View);

export const preloadCharts = charts.load;

/**
 * Values over `dayCount` days, where x counts days from 0 and a null y is a gap. `label` is its text alternative.
 *   series  { points: [{ x, y }], color, hollow?, unjoined? }   levels  { from, to, value, color, dashed? }
 *   bands   { from, to, low?, high?, color }                    marks   { x, label } along the foot
 * Without a `metric` the values are plain numbers, such as scores. At least one point needs a value.
 */
export function DayChart({ label, metric, series, levels = [], bands = [], height = 200, ...plot }) {
  const format = useFormat();
  const [measured, setMeasured] = useState(0);
  // Drawing takes longer than the rest of a screen, so it follows the first frame and gives way to taps.
  const width = useDeferredValue(measured);
  const values = [
    ...series.flatMap(({ points }) => points.map(({ y }) => y)),
    ...levels.map(({ value }) => value),
    ...bands.flatMap(({ low, high }) => [low, high]),
  ].filter(Number.isFinite);
  const ticks = metric ? metricTicks(values, format.describe(metric), format.units) : ticksFor(values);
  const formatValue = (value) => (metric ? format.axis(metric, value) : format.number(value, 1));
  // A hidden screen measures zero; keeping the last width saves drawing the chart again on return.
  const measure = ({ nativeEvent }) => nativeEvent.layout.width > 0 && setMeasured(nativeEvent.layout.width);
  return (
    <View accessible role="img" aria-label={label} style={{ height }} onLayout={measure}>
      {width > 0 && <Plot {...{ width, height, ticks, series, levels, bands, formatValue }} {...plot} />}
    </View>
  );
}
