import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { isLookBack } from '#src/core/experiments/rounds.js';
import { Card, MedicalNotice, Notice, Screen, Section, Tag } from '#src/shared/components/index.js';
import { useWording } from '#src/shared/hooks/index.js';
import { habitText } from '#src/shared/i18n/habitText.js';
import { layout } from '#src/shared/theme/index.js';
import { Advice } from '../components/Advice.js';
import { Cautions } from '../components/Cautions.js';
import { Comparison } from '../components/Comparison.js';
import { Decision } from '../components/Decision.js';
import { HabitStrip } from '../components/HabitStrip.js';
import { LastNight } from '../components/LastNight.js';
import { Missing } from '../components/Missing.js';
import { MoreActions } from '../components/MoreActions.js';
import { ResultNotes } from '../components/ResultNotes.js';
import { Rounds } from '../components/Rounds.js';
import { ShareButton } from '../components/ShareButton.js';
import { SideEffects } from '../components/SideEffects.js';
import { StatusCard } from '../components/StatusCard.js';
import { VerdictCard } from '../components/VerdictCard.js';
import { experimentsOf, pair, roundName, subjectLine } from '../components/experimentText.js';
import { useExperiment, useHabit } from '../hooks/useExperiment.js';
import { useExperimentActions } from '../hooks/useExperimentActions.js';

/** What the screen leads with: the habit's result once the open round has a verdict, else where that round stands. */
function Lead({ habit, round }) {
  const { t } = useWording();
  const { experiment, result, awaitsLastNight } = round;
  const { targetMetric, status, lostConflict } = experiment.data;
  if (result.verdict) return <VerdictCard metric={targetMetric} habit={habit} />;
  if (status === 'abandoned') {
    const text = t(lostConflict ? 'results.lostConflict' : 'results.abandonedText');
    return <Notice tone={lostConflict ? 'caution' : 'info'} title={t('results.abandoned')} text={text} />;
  }
  if (!awaitsLastNight) return <StatusCard experiment={experiment} />;
  return (
    <Card>
      <LastNight assessment={round} />
    </Card>
  );
}

function Findings({ habit, round, navigation }) {
  const { t, format } = useWording();
  const { open } = useExperimentActions();
  const { experiment, design, result, days } = round;
  const [isJudged, isAbandoned] = [Boolean(result.verdict), experiment.data.status === 'abandoned'];
  const hasRounds = habit.rounds.length > 1;
  const isOver = isJudged || isAbandoned || round.awaitsLastNight;
  // Before its start only a coin-flip round has days to show: its plan.
  const hasBegun = result.phase !== 'scheduled' || design.kind === 'coin_flip';
  const hasStrip = isOver ? days.some(({ answer, note }) => answer || note) : hasBegun;
  const belowTheFold = useDeferredValue(true, false);
  const rounds = hasRounds && <Rounds habit={habit} current={round} onOpen={open} />;
  const figures = (
    <>
      {isJudged && <ResultNotes assessment={round} />}
      {days.some(({ state }) => state !== 'ahead') && (
        <Comparison
          assessment={round}
          onOpenDays={() => navigation.navigate('ExperimentDays', { id: experiment.id })}
        />
      )}
    </>
  );
  const dates = format.dayRange(design.startDate, design.endDate);
  return (
    <>
      <Lead habit={habit} round={round} />
      {isJudged && rounds}
      {isJudged && hasRounds ? (
        <Section title={pair(t, roundName(t, habit, round), dates)}>{figures}</Section>
      ) : (
        figures
      )}
      {belowTheFold && (
        <>
          {!isAbandoned && <Cautions habit={habit} round={round} />}
          {hasStrip && <HabitStrip experiment={experiment} />}
          <SideEffects assessment={round} />
          {!isJudged && rounds}
          {isJudged && <Advice habit={habit} />}
          {isJudged && <Decision experiment={experiment} />}
          <MoreActions assessment={round} isOver={isOver} />
          <MedicalNotice />
        </>
      )}
    </>
  );
}

function Experiment({ experiment, navigation }) {
  const wording = useWording();
  const { t, format } = wording;
  const habit = useHabit(experiment);
  const round = habit?.rounds.find((one) => one.experiment.id === experiment.id);
  const isJudged = Boolean(round?.result.verdict);
  const { targetMetric: metric, direction, habitDays } = experiment.data;
  const hasRounds = habit?.rounds.length > 1;
  const tags = [
    isLookBack(experiment) && t('results.lookBack'),
    hasRounds && !isJudged && roundName(t, habit, round),
    habitDays && !(hasRounds && isJudged) && t('results.designs.coin_flip'),
    direction && !isJudged && t(`experiments.directions.${direction}`),
  ].filter(Boolean);
  return (
    <Screen
      leave="back"
      accent={format.accent(metric)}
      overline={subjectLine(wording, isJudged ? experimentsOf(habit.counted) : [experiment])}
      title={habitText(t, experiment.data)}
      action={isJudged && <ShareButton habit={habit} />}
    >
      {tags.length > 0 && (
        <View style={layout.wrap}>
          {tags.map((tag) => (
            <Tag key={tag} label={tag} />
          ))}
        </View>
      )}
      {round && <Findings {...{ habit, round, navigation }} />}
    </Screen>
  );
}

export function ExperimentScreen({ route, navigation }) {
  const experiment = useExperiment(route.params.id);
  return experiment ? <Experiment key={experiment.id} experiment={experiment} navigation={navigation} /> : <Missing />;
}
