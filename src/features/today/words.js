const TARGET_KINDS = { sugar: 'limit', spo2: 'from' };

/** "Goal: 8,000 steps", or undefined for a metric outside the score. */
export const targetText = (t, format, metric, target) =>
  target === undefined
    ? undefined
    : t(`today.target.${TARGET_KINDS[metric] ?? 'goal'}`, { amount: format.value(metric, target) });

/** An amount that stands under its metric's name, which for steps is also the unit. */
export const figureText = (format, metric, value) =>
  metric === 'steps' ? format.number(value) : format.value(metric, value);

/** A session of a few seconds still reads as a minute, never as nothing. */
export const sessionLength = (format, seconds) => format.duration(Math.max(1, seconds / 60));
