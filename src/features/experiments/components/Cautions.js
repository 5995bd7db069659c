import { useMemo } from 'react';
import { Notice, Section } from '#src/shared/components/index.js';
import { useRecordsOf, useToday, useWording } from '#src/shared/hooks/index.js';
import { cautionLines } from './experimentText.js';

/** What could mislead about the open `round`, and once that has a verdict, about every round behind the result. */
export function Cautions({ habit, round }) {
  const { t, format } = useWording();
  const today = useToday();
  const experiments = useRecordsOf('experiment');
  const lines = useMemo(() => {
    const rounds = round.result.verdict ? habit.counted : [round];
    return cautionLines({ t, format }, { habit, rounds, experiments, today, shownApart: round });
  }, [t, format, habit, round, experiments, today]);
  if (lines.length === 0) return null;
  return (
    <Section title={t('results.cautions.title')}>
      {lines.map((line, index) => (
        <Notice key={index} icon="warning" text={line} />
      ))}
    </Section>
  );
}
