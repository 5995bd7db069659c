// A result's two pictures as SVG. Shapes tell the sides apart, so they survive a black-and-white printer.
import { metricTicks } from '#src/shared/charts/ticks.js';
import { daysPlot, rangePlot } from '../components/plots.js';
import { markup } from './markup.js';

const PLOT = { left: 34, right: 218, top: 5, bottom: 63 };

export function rangeSvg({ t }, result) {
  const { low, middle, high, scale } = rangePlot(result);
  const anchors = ['start', 'middle', 'end'];
  return markup`<svg class="range" width="100%" height="27" aria-hidden="true">
    <line class="grid" x1="0" x2="100%" y1="8" y2="8"/>
    <rect x="${low}%" width="${high - low}%" y="5" height="6" rx="3"/>
    <line class="mean" x1="50%" x2="50%" y1="0" y2="16"/>
    <circle cx="${middle}%" cy="8" r="4.5"/>
    ${scale.map((word, index) => markup`<text x="${50 * index}%" y="25" text-anchor="${anchors[index]}">${t(`results.scale.${word}`)}</text>`)}
  </svg>`;
}

export function daysSvg({ format }, round) {
  const { experiment, design } = round;
  const metric = experiment.data.targetMetric;
  const { sides, shaded } = daysPlot(round);
  const values = sides.flatMap(({ points }) => points.map(({ y }) => y)).filter((y) => y !== null);
  if (values.length === 0) return null;
  const ticks = metricTicks(values, format.describe(metric), format.units);
  const dayWidth = (PLOT.right - PLOT.left) / design.days.length;
  const xOf = (x) => (PLOT.left + (x + 0.5) * dayWidth).toFixed(1);
  const yOf = (y) => (PLOT.bottom - ((PLOT.bottom - PLOT.top) * (y - ticks[0])) / (ticks.at(-1) - ticks[0])).toFixed(1);

  const shade = ({ from, to }) =>
    markup`<rect x="${xOf(from - 0.5)}" width="${(to - from + 1) * dayWidth}" y="${PLOT.top}" height="${PLOT.bottom - PLOT.top}"/>`;
  const line = (look, { from, to, value }) =>
    markup`<line class="${look}" x1="${xOf(from - 0.5)}" x2="${xOf(to + 0.5)}" y1="${yOf(value)}" y2="${yOf(value)}"/>`;
  const tick = (value) => [
    line('grid', { from: 0, to: design.days.length - 1, value }),
    markup`<text x="${PLOT.left - 3}" y="${yOf(value)}" dy="3" text-anchor="end">${format.axis(metric, value)}</text>`,
  ];
  const side = ({ side: name, points, level }) => [
    level && line(`mean ${name}`, level),
    points.map(({ x, y }) => y !== null && markup`<circle class="${name}" cx="${xOf(x)}" cy="${yOf(y)}" r="2"/>`),
  ];
  return markup`<svg class="days" viewBox="0 0 220 75" aria-hidden="true">
    ${[shaded.map(shade), ticks.map(tick), sides.map(side)]}
    <text x="${PLOT.left}" y="73">${format.day(design.firstDate, 'short', true)}</text>
    <text x="${PLOT.right}" y="73" text-anchor="end">${format.day(design.endDate, 'short', true)}</text>
  </svg>`;
}
