import Svg from 'react-native-svg';
import { VictoryArea } from 'victory-native/lib/components/victory-area';
import { VictoryAxis } from 'victory-native/lib/components/victory-axis';
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import { VictoryScatter } from 'victory-native/lib/components/victory-scatter';
import { colors, face, tint } from '../theme/index.js';

const PADDING = { top: 8, right: 4, bottom: 22, left: 46 };
const LABELS = { ...face(400), fontSize: 11, fill: colors.faint, padding: 6 };
const MOST_BIG_DOTS = 40;
const NO_LINE = { stroke: 'transparent' };

const across = ({ from, to }, point) => [from - 0.5, to + 0.5].map((x) => ({ x, ...point }));

// The parts are drawn side by side on one scale, which takes a fraction of the time that VictoryChart does.
export function DayPlot({ width, height, dayCount, ticks, series, levels, bands, marks, formatValue }) {
  const domain = { x: [-0.5, dayCount - 0.5], y: [ticks[0], ticks.at(-1)] };
  const frame = { standalone: false, width, height, padding: PADDING, domain };
  const drawn = series.filter(({ points }) => points.some(({ y }) => y !== null));
  return (
    <Svg width={width} height={height} aria-hidden>
      <VictoryAxis
        {...frame}
        dependentAxis
        crossAxis={false}
        offsetX={PADDING.left}
        tickValues={ticks}
        tickFormat={ticks.map(formatValue)}
        style={{ axis: NO_LINE, grid: { stroke: colors.line }, tickLabels: LABELS }}
      />
      <VictoryAxis
        {...frame}
        crossAxis={false}
        offsetY={PADDING.bottom}
        tickValues={marks.map(({ x }) => x)}
        tickFormat={marks.map(({ label }) => label)}
        style={{ axis: NO_LINE, tickLabels: LABELS }}
      />
      {bands.map(({ low = domain.y[0], high = domain.y[1], color, ...span }, index) => (
        <VictoryArea
          key={index}
          {...frame}
          data={across(span, { y: high, y0: low })}
          style={{ data: { fill: color } }}
        />
      ))}
      {drawn.map(({ points, color, hollow, unjoined = hollow }, index) =>
        unjoined ? null : (
          <VictoryLine
            key={index}
            {...frame}
            data={points}
            style={{ data: { stroke: tint(color, 0.45), strokeWidth: 1.5 } }}
          />
        ),
      )}
      {levels.map(({ value, color, dashed, ...span }, index) => (
        <VictoryLine
          key={index}
          {...frame}
          data={across(span, { y: value })}
          style={{
            data: { stroke: color, strokeWidth: dashed ? 1.5 : 2.5, ...(dashed && { strokeDasharray: '4 4' }) },
          }}
        />
      ))}
      {drawn.map(({ points, color, hollow }, index) => (
        <VictoryScatter
          key={index}
          {...frame}
          size={points.length > MOST_BIG_DOTS ? 2 : 3}
          data={points.filter(({ y }) => y !== null)}
          style={{ data: hollow ? { fill: colors.card, stroke: color, strokeWidth: 1.5 } : { fill: color } }}
        />
      ))}
    </Svg>
  );
}
