// The head of an experiment's own screen until its verdict.
import { View } from 'react-native';
import { MIN_VALID_DAYS } from '#src/core/experiments/design.js';
import { Card, Text } from '#src/shared/components/index.js';
import { useToday, useWording } from '#src/shared/hooks/index.js';
import { layout } from '#src/shared/theme/index.js';
import { useProgress } from '../hooks/useProgress.js';
import { DayDuty } from './DayDuty.js';
import { DayRing, counterText } from './DayRing.js';

// The days to spare on the side that is being filled, or on the tighter one where both are. Null once they have enough.
function spareDays({ design, phase, sides }) {
  const filling =
    design.kind === 'coin_flip' ? Object.values(sides) : [sides[phase === 'scheduled' ? 'baseline' : 'habit']];
  const unfilled = filling.filter(({ have }) => have < MIN_VALID_DAYS);
  return unfilled.length > 0 ? Math.min(...unfilled.map(({ spare }) => spare)) : null;
}

export function StatusCard({ experiment }) {
  const { t, format } = useWording();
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
      {count !== null && !shortSide && !keeping.endsOn && today >= design.firstDate && (
        <Text variant="caption">
          {count === 0 ? t('experiments.noSpareDays') : t('experiments.spareDays', { count })}
        </Text>
      )}
    </Card>
  );
}
