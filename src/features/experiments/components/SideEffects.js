import { useMemo } from 'react';
import { whatElseMoved } from '#src/core/experiments/surroundings.js';
import { Row, Rows, Section, Text } from '#src/shared/components/index.js';
import { useToday, useWording } from '#src/shared/hooks/index.js';
import { effectText } from '#src/shared/i18n/resultText.js';

// Only what stood out is shown: a list of percentages would invite reading chance as an effect.
export function SideEffects({ assessment }) {
  const { t, format } = useWording();
  const today = useToday();
  const moved = useMemo(() => whatElseMoved(assessment, today), [assessment, today]);
  if (moved.length === 0) return null;
  return (
    <Section title={t('results.sideEffects.title')}>
      <Rows>
        {moved.map(({ metric, ...change }) => (
          <Row
            key={metric}
            icon={format.icon(metric)}
            accent={format.accent(metric)}
            title={format.name(metric)}
            detail={t('results.fromTo', {
              from: format.value(metric, change.baselineMean),
              to: format.value(metric, change.testMean),
            })}
            value={effectText(format, metric, change)}
          />
        ))}
      </Rows>
      <Text variant="caption">{t('results.sideEffects.note')}</Text>
    </Section>
  );
}
