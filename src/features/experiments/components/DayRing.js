import { daysFrom } from '#src/core/days.js';
import { MIN_VALID_DAYS } from '#src/core/experiments/design.js';
import { Icon, Ring, Text } from '#src/shared/components/index.js';
import { useFormat, useToday } from '#src/shared/hooks/index.js';

const dayNumber = (design, today) => Math.min(daysFrom(design.startDate, today) + 1, design.length);

/** "Day 3 of 14", or "Starts in 5 days". */
export const counterText = (t, design, today) =>
  today < design.startDate
    ? t('experiments.startsIn', { count: daysFrom(today, design.startDate) })
    : t('experiments.dayOf', { day: dayNumber(design, today), total: design.length });

/** Fills with the baseline's days until day 1, and with the experiment's from then on. The text beside it says the same. */
export function DayRing({ metric, design, baselineDays = 0, size = 56 }) {
  const format = useFormat();
  const day = dayNumber(design, useToday());
  const accent = format.accent(metric);
  return (
    <Ring share={day < 1 ? baselineDays / MIN_VALID_DAYS : day / design.length} accent={accent} size={size}>
      {day < 1 ? (
        <Icon name={format.icon(metric)} color={accent} />
      ) : (
        <Text aria-hidden variant={size > 64 ? 'figure' : 'strong'}>
          {day}
        </Text>
      )}
    </Ring>
  );
}
