import { SHOWN_DAYS } from '#src/core/care/shareable.js';
import { daySpan } from '#src/core/days.js';
import { METRICS } from '#src/core/metrics.js';
import { DayChart } from '#src/shared/charts/DayChart.js';
import { Row, Rows, Sheet, Text } from '#src/shared/components/index.js';
import { useCareWording } from '../hooks/useCareWording.js';
import { lookOf, seriesOf } from './sharedData.js';

/** The chart of one shared metric or the score. A single day makes none. */
export function SharedChart({ member, choice }) {
  const { t, format, nameOf } = useCareWording();
  const series = seriesOf(member, choice);
  if (series.length < 2) return null;
  const dates = daySpan(series[0].date, series.at(-1).date);
  const points = dates.map((date, x) => ({ x, y: member.days[date]?.[choice] ?? null }));
  // Inset, so that the labels stay inside the chart.
  const inset = Math.floor(dates.length / 8);
  return (
    <DayChart
      label={t('family.member.chart', { name: nameOf(choice), days: format.dayRange(dates[0], dates.at(-1)) })}
      metric={choice in METRICS ? choice : undefined}
      height={160}
      dayCount={dates.length}
      series={[{ points, color: lookOf(choice).accent }]}
      marks={[inset, dates.length - 1 - inset].map((x) => ({ x, label: format.day(dates[x]) }))}
    />
  );
}

export function dayLabel({ t, format }, member, choice, date) {
  if (METRICS[choice]?.night) return t('family.member.night', { date: format.day(date, 'weekday') });
  return date === member.today ? t('family.member.soFar') : format.day(date, 'weekday');
}

export function DaysSheet({ member, choice, onClose }) {
  const wording = useCareWording();
  const newestFirst = seriesOf(member, choice).reverse();
  return (
    <Sheet title={wording.nameOf(choice)} onClose={onClose}>
      <SharedChart member={member} choice={choice} />
      <Rows tabIndex={0}>
        {newestFirst.map(({ date, value }) => (
          <Row key={date} title={dayLabel(wording, member, choice, date)} value={wording.amountOf(choice, value)} />
        ))}
      </Rows>
      <Text variant="caption">
        {wording.t('family.member.span', { date: wording.format.day(member.shared[choice]), count: SHOWN_DAYS })}
      </Text>
    </Sheet>
  );
}
