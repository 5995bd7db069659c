import { METRICS } from '#src/core/metrics.js';

// Every text colour here, accents included, keeps a contrast of 4.5:1 on ground, card and raised.
export const colors = {
  ground: '#0A0C10',
  card: '#14171D',
  raised: '#1E222B',
  line: '#2B313C',
  outline: '#667082',
  text: '#F3F5F8',
  soft: '#B4BCC9',
  faint: '#939CAB',
  brand: '#7BE0B8',
  good: '#5EDC9A',
  caution: '#FFC15E',
  bad: '#FF8A80',
  scrim: 'rgba(0, 0, 0, 0.66)',
};

/** By built-in metric. `format.accent` also knows the user's own outcomes. */
export const accents = Object.fromEntries(Object.entries(METRICS).map(([name, { accent }]) => [name, accent]));

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 24, xl: 32 };
export const corners = { small: 10, field: 14, card: 20, sheet: 28, round: 999 };
export const sizes = { touch: 44, button: 56, page: 560 };

/** A six-digit hex colour at an opacity from 0 to 1. */
export const tint = (hex, opacity) =>
  hex +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
