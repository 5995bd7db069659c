const TARGET_KINDS = { sugar: 'limit', spo2: 'from' };

/** "Goal: 8,000 steps", or undefined for a metric outside the score. */
export const targetText = (t, format, metric, target) =>
  target === undefined
    ? undefined
    : t(`today.target.${TARGET_KINDS[metric] ?? 'goal'}`, { amount: format.value(metric, target) });

/** An amount that stands under its metric's name, which for steps is also the unit. */
export const figureText = (format, metric, value) =>
  metric === 'steps' ? format.number(value) : format.value(metric, value);

export const sessionLength = (t, format, seconds) =>
  seconds < 60 ? t('today.detail.seconds', { amount: format.number(seconds) }) : format.duration(seconds / 60);

export const cardName = (t, card) => t(card === 'experiment' ? 'today.card.experiment' : `metrics.${card}`);
