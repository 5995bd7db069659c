// What to do about days without data: wait for an import, add them, or start again.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { shiftDay } from '#src/core/days.js';
import { MIN_VALID_DAYS, daysOnSide } from '#src/core/experiments/design.js';
import { answeredDates, hasValue } from '#src/core/experiments/progress.js';
import { suggestedStart } from '#src/core/experiments/startDates.js';
import { FeedSilence, useSilentFeed } from '#src/shared/components/FeedSilence.js';
import { Button, Notice } from '#src/shared/components/index.js';
import { useToday, useWording } from '#src/shared/hooks/index.js';
import { space } from '#src/shared/theme/index.js';
import { useExperimentActions } from '../hooks/useExperimentActions.js';

const Offer = (button) => <Button small kind="secondary" style={styles.offer} {...button} />;

/** The two ways to add days that the user already has. `date` is the one to open on. */
export function AddDays({ metric, date }) {
  const { t } = useWording();
  const navigation = useNavigation();
  return (
    <>
      <Offer label={t('data.import.title')} onPress={() => navigation.navigate('Import')} />
      <Offer label={t('data.entry.title')} onPress={() => navigation.navigate('DataEntry', { metric, date })} />
    </>
  );
}

export function DataEnds({ metric, endsOn }) {
  const { t, format } = useWording();
  return (
    <Notice
      icon="file"
      title={t('experiments.dataEnds.title', { date: format.day(endsOn) })}
      text={t('experiments.dataEnds.text')}
    >
      <AddDays metric={metric} date={shiftDay(endsOn, 1)} />
    </Notice>
  );
}

function OutOfReach({ experiment, progress }) {
  const { t, format } = useWording();
  const today = useToday();
  const { moveStart, startNextRound } = useExperimentActions();
  const { metric, design, readings, shortSide } = progress;
  const lastGap = daysOnSide(design, shortSide).findLast(
    ({ valueDate }) => valueDate < today && !hasValue(metric, readings[valueDate]),
  );
  // Days already spent on the habit must not become the baseline.
  const hasBegun = design.startDate < today || answeredDates(progress).length > 0;
  const canMove = !hasBegun && design.kind === 'before_after';
  const later = suggestedStart({ metric, readings, today, notBefore: shiftDay(design.startDate, 1) });
  return (
    <Notice
      tone="caution"
      title={t('experiments.reach.title')}
      text={t(`experiments.reach.${shortSide}`, { needed: MIN_VALID_DAYS })}
    >
      <AddDays metric={metric} date={lastGap?.valueDate} />
      {canMove ? (
        <Offer
          label={t('experiments.new.startOn', { date: format.day(later, 'weekday') })}
          onPress={() => moveStart(experiment, later, { slides: true })}
        />
      ) : (
        <Offer label={t('experiments.restart.action')} onPress={() => startNextRound(experiment, design.kind)} />
      )}
    </Notice>
  );
}

/** Nothing while the days come in as they should. */
export function DataGaps({ experiment, progress }) {
  const { metric, design, keeping, shortSide } = progress;
  const hasDueDays = design.firstDate < useToday();
  const silentFeed = useSilentFeed();
  // The missing days are on the phone, and come with its next post.
  if (silentFeed) return <FeedSilence feed={silentFeed} />;
  if (shortSide) return <OutOfReach experiment={experiment} progress={progress} />;
  return keeping.endsOn && hasDueDays && <DataEnds metric={metric} endsOn={keeping.endsOn} />;
}

const styles = StyleSheet.create({ offer: { flexGrow: 1, paddingHorizontal: space.sm } });
