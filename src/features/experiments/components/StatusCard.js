// The head of an experiment's own screen until its verdict.
import { View } from 'react-native';
import { Card, Text } from '../../../shared/components/index.js';
import { useToday } from '../../../shared/hooks/index.js';
import { layout } from '../../../shared/theme/index.js';
import { useProgress } from '../hooks/useProgress.js';
import { useWords } from '../hooks/useWords.js';
import { DayDuty } from './DayDuty.js';
import { DayRing, counterText } from './DayRing.js';

// The days to spare on the side that is being filled, or on the tighter one where both are.
function spareDays({ design, phase, sides }) {
  if (design.kind === 'coin_flip') return Math.min(sides.baseline.spare, sides.habit.spare);
  return sides[phase === 'scheduled' ? 'baseline' : 'habit'].spare;
}

export function StatusCard({ experiment }) {
  const { t, format } = useWords();
  const today = useToday();
  const progress = useProgress(experiment);
  if (!progress) return null;
  const { metric, design, sides, shortSide, keeping } = progress;
  const count = spareDays(progress);
  return (
    <Card accent={format.accent(metric)}>
      <View style={layout.row}>
        <DayRing metric={metric} design={design} baselineDays={sides.baseline.have} size={72} />
        <View style={[layout.fill, layout.tight]}>
          <Text variant="heading" level={2}>
            {counterText(t, design, today)}
          </Text>
          <Text variant="soft">{t('experiments.verdictOn', { date: format.day(design.verdictDate, 'weekday') })}</Text>
        </View>
      </View>
      <DayDuty experiment={experiment} progress={progress} />
      {!shortSide && !keeping.endsOn && today >= design.firstDate && (
        <Text variant="caption">
          {count === 0 ? t('experiments.noSpareDays') : t('experiments.spareDays', { count })}
        </Text>
      )}
    </Card>
  );
}
