// The part of an experiment's card that is about today: what to do, what to enter, and what is missing.
import { StyleSheet, View } from 'react-native';
import { shiftDay } from '#src/core/days.js';
import { MIN_VALID_DAYS, dayOn } from '#src/core/experiments/design.js';
import { baselineBefore } from '#src/core/experiments/startDates.js';
import { Button, Text } from '#src/shared/components/index.js';
import { useToday, useWording } from '#src/shared/hooks/index.js';
import { colors, space, surfaces } from '#src/shared/theme/index.js';
import { useExperimentActions } from '../hooks/useExperimentActions.js';
import { useSlidingStart } from '../hooks/useProgress.js';
import { DataGaps } from './DataGaps.js';
import { DayAsks } from './DayAsks.js';

function SideOfDay({ progress: { metric, design } }) {
  const { t, format } = useWording();
  const today = useToday();
  const [day, next] = [dayOn(design, today), dayOn(design, shiftDay(today, 1))];
  const tomorrow = t(`experiments.tomorrow.${next?.side ?? 'none'}`);
  if (!day) return next && <Text variant="strong">{tomorrow}</Text>;

  const isOn = day.side === 'habit';
  const ink = isOn ? colors.ground : colors.text;
  return (
    <View style={[surfaces.well, styles.side, isOn && { backgroundColor: format.accent(metric) }]}>
      <Text variant="heading" color={ink}>
        {t(`experiments.sides.${day.side}`)}
      </Text>
      <Text variant="label" color={isOn ? ink : colors.soft}>
        {tomorrow}
      </Text>
    </View>
  );
}

function BaselineSoFar({ experiment, progress: { design, sides } }) {
  const { t, format } = useWording();
  const today = useToday();
  if (today < design.firstDate) {
    return (
      <Text variant="soft">
        {t('experiments.baseline.beginsOn', { date: format.day(design.firstDate, 'weekday') })}
      </Text>
    );
  }
  const days = sides.baseline.have;
  return (
    <View>
      <Text variant="strong">
        {t(`experiments.baseline.${days < MIN_VALID_DAYS ? 'progress' : 'ready'}`, { days, needed: MIN_VALID_DAYS })}
      </Text>
      <Text variant="caption" color={colors.soft}>
        {t(`experiments.baseline.${experiment.data.movedFrom ? 'moved' : 'stayOff'}`, {
          date: format.day(design.startDate, 'weekday'),
        })}
      </Text>
    </View>
  );
}

// A later round also waits for the habit to wear off, so only a first one may begin early.
function StartEarly({ experiment, progress: { metric, readings } }) {
  const { t, format } = useWording();
  const today = useToday();
  const { moveStart } = useExperimentActions();
  const { slides, seriesId } = experiment.data;
  const hasEnoughDays = baselineBefore(today, { metric, readings, today }).have >= MIN_VALID_DAYS;
  if (!slides || seriesId || !hasEnoughDays) return null;
  return (
    <Button
      small
      kind="secondary"
      icon="play"
      accent={format.accent(metric)}
      label={t('experiments.baseline.startNow')}
      onPress={() => moveStart(experiment, today)}
    />
  );
}

export function DayDuty(props) {
  const { design, phase } = props.progress;
  useSlidingStart(props.experiment, props.progress);
  const isInBaseline = design.kind === 'before_after' && phase === 'scheduled';
  return (
    <>
      {design.kind === 'coin_flip' && <SideOfDay {...props} />}
      {isInBaseline && <BaselineSoFar {...props} />}
      <DayAsks {...props} />
      {isInBaseline && <StartEarly {...props} />}
      <DataGaps {...props} />
    </>
  );
}

const styles = StyleSheet.create({ side: { paddingHorizontal: space.lg, paddingVertical: 10, borderWidth: 0 } });
