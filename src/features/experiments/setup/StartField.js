import { shiftDay } from '#src/core/days.js';
import { isLookBack } from '#src/core/experiments/rounds.js';
import { designOf } from '#src/core/experiments/design.js';
import { ClockField } from '#src/shared/components/index.js';
import { useToday, useWording } from '#src/shared/hooks/index.js';
import { habitText } from '#src/shared/i18n/habitText.js';

const EARLIEST_START = '2000-01-01';
const FURTHEST_START_DAYS = 365;

export const timingOf = (startDate, today) =>
  (startDate < today && 'past') || (startDate > today && 'future') || 'today';

export const rivalText = ({ t, format }, { data }) =>
  t('experiments.new.rival', { habit: habitText(t, data), date: format.day(designOf(data).endDate) });

/** The start of the experiment in `data`. A coin-flip plan cannot be laid over days that have passed. */
export function StartField({ data, onPick, ...frame }) {
  const { t, format } = useWording();
  const today = useToday();
  const { startDate, endDate } = designOf(data);
  const range = format.dayRange(startDate, endDate);
  const isUnderWay = startDate < today && !isLookBack({ data });
  const hint = isUnderWay ? range : t(`experiments.new.startHint.${timingOf(startDate, today)}`, { range });
  return (
    <ClockField
      mode="date"
      label={t('experiments.new.start')}
      hint={data.slides && startDate > today ? t('experiments.plan.slides') : hint}
      min={data.habitDays ? today : EARLIEST_START}
      max={[shiftDay(today, FURTHEST_START_DAYS), startDate].sort()[1]}
      value={startDate}
      onChange={(date) => onPick({ date, pickedOn: today })}
      {...frame}
    />
  );
}
