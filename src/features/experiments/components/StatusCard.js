// Where an experiment stands before its verdict, and whether it can still gather enough days.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { daysFrom, shiftDay } from '../../../core/days.js';
import { earliestStart, startAfterBreak } from '../../../core/experiments/progress.js';
import { MIN_VALID_DAYS, WINDOW_DAYS, windowsOf } from '../../../core/experiments/windows.js';
import { Button, Card, Confirm, Notice, Text } from '../../../shared/components/index.js';
import { useToday } from '../../../shared/hooks/index.js';
import { accents, layout } from '../../../shared/theme/index.js';
import { useExperimentActions } from '../hooks/useExperimentActions.js';
import { useWords } from '../hooks/useWords.js';
import { CheckIn } from './CheckIn.js';
import { DayRing } from './DayRing.js';

function OutOfReach({ experiment, window, values }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const today = useToday();
  const { restart } = useExperimentActions();
  const [asking, setAsking] = useState(false);
  const { targetMetric: metric, startDate } = experiment.data;
  // Days already spent on the habit must not become the new baseline.
  const hasBegun = startDate < today;
  const newStart = hasBegun ? startAfterBreak(today) : earliestStart({ metric, today, values });
  const until = window === 'baseline' ? windowsOf(startDate).baselineEnd : today;
  return (
    <Notice
      tone="caution"
      title={t('experiments.reach.title')}
      text={t(`experiments.reach.${window}`, { needed: MIN_VALID_DAYS })}
    >
      <Button
        small
        kind="secondary"
        icon="edit"
        label={t('data.entry.title')}
        onPress={() => navigation.navigate('DataEntry', { metric, until })}
      />
      <Button
        small
        kind="secondary"
        icon="repeat"
        label={t('experiments.restart.action')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Confirm
          title={t('experiments.restart.title')}
          message={t(hasBegun ? 'experiments.restart.afterBreak' : 'experiments.restart.soon', {
            date: format.day(newStart, 'weekday'),
          })}
          action={t('experiments.restart.action')}
          onConfirm={() => restart(experiment, newStart)}
          onClose={() => setAsking(false)}
        />
      )}
    </Notice>
  );
}

export function StatusCard({ experiment, assessment: { result, spare, values } }) {
  const { t, format } = useWords();
  const today = useToday();
  const { targetMetric: metric, startDate } = experiment.data;
  const running = result.phase === 'running';
  const short = ['baseline', 'test'].find((window) => spare[window] < 0);
  const count = running ? spare.test : spare.baseline;
  const { baselineStart } = windowsOf(startDate);
  return (
    <>
      <Card accent={accents[metric]}>
        <View style={layout.row}>
          {running && <DayRing day={result.day} accent={accents[metric]} size={72} />}
          <View style={[layout.fill, layout.tight]}>
            <Text variant="heading" level={2}>
              {running
                ? t('experiments.dayOf', { day: result.day, total: WINDOW_DAYS })
                : t('experiments.startsIn', { count: daysFrom(today, startDate) })}
            </Text>
            <Text variant="soft">
              {running
                ? t('experiments.verdictOn', { date: format.day(shiftDay(result.endDate, 1), 'weekday') })
                : t('experiments.baselineAdvice', { range: format.dayRange(baselineStart, shiftDay(startDate, -1)) })}
            </Text>
          </View>
        </View>
        {running && <CheckIn experiment={experiment} />}
        {!short && (
          <Text variant="caption">
            {count === 0 ? t('experiments.noSpareDays') : t('experiments.spareDays', { count })}
          </Text>
        )}
      </Card>
      {short && <OutOfReach experiment={experiment} window={short} values={values} />}
    </>
  );
}
