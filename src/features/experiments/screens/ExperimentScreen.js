import { useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import { isLookBack, roundsOf, stateOf } from '../../../core/experiments/assess.js';
import { windowsOf } from '../../../core/experiments/windows.js';
import { MedicalNotice, Notice, Screen, Tag, Text } from '../../../shared/components/index.js';
import { useRecordsOf, useToday } from '../../../shared/hooks/index.js';
import { habitText } from '../../../shared/i18n/resultWords.js';
import { accents, layout } from '../../../shared/theme/index.js';
import { Cautions } from '../components/Cautions.js';
import { Comparison } from '../components/Comparison.js';
import { HabitStrip } from '../components/HabitStrip.js';
import { Missing } from '../components/Missing.js';
import { MoreActions } from '../components/MoreActions.js';
import { RepeatCard } from '../components/RepeatCard.js';
import { ResultNotes } from '../components/ResultNotes.js';
import { Rounds } from '../components/Rounds.js';
import { ShareButton } from '../components/ShareButton.js';
import { SideEffects } from '../components/SideEffects.js';
import { StatusCard } from '../components/StatusCard.js';
import { VerdictCard } from '../components/VerdictCard.js';
import { useAssessment, useExperiment, useRevisedFrom } from '../hooks/useExperiment.js';
import { useWords } from '../hooks/useWords.js';

function Findings({ experiment, assessment, rounds, navigation }) {
  const { t } = useWords();
  const today = useToday();
  const { result, days } = assessment;
  const revisedFrom = useRevisedFrom(experiment, result.verdict);
  const { targetMetric: metric, lostConflict } = experiment.data;
  const state = stateOf(experiment, today);
  const [finished, abandoned] = [state === 'completed', state === 'abandoned'];
  const belowTheFold = useDeferredValue(true, false);
  const canRepeat = finished && rounds.every((round) => stateOf(round, today) === 'completed');
  return (
    <>
      {abandoned && (
        <Notice
          tone={lostConflict ? 'caution' : 'info'}
          title={t('results.abandoned')}
          text={t(lostConflict ? 'results.lostConflict' : 'results.abandonedText')}
        />
      )}
      {!finished && !abandoned && <StatusCard experiment={experiment} assessment={assessment} />}
      {finished && <VerdictCard metric={metric} result={result} />}
      {finished && <ResultNotes {...{ experiment, assessment, revisedFrom }} />}
      <Comparison
        {...{ metric, days, result, abandoned }}
        onOpenDays={() => navigation.navigate('ExperimentDays', { id: experiment.id })}
      />
      {belowTheFold && (
        <>
          {!abandoned && <Cautions metric={metric} cautions={assessment.cautions} />}
          {result.phase !== 'scheduled' && <HabitStrip experiment={experiment} assessment={assessment} />}
          <SideEffects sideEffects={assessment.sideEffects} />
          {rounds.length > 1 && <Rounds rounds={rounds} currentId={experiment.id} />}
          {canRepeat && <RepeatCard experiment={experiment} />}
          <MoreActions experiment={experiment} days={days} isOver={finished || abandoned} />
          {finished && <Text variant="caption">{t('results.noCause')}</Text>}
          <MedicalNotice />
        </>
      )}
    </>
  );
}

function Experiment({ experiment, navigation }) {
  const { t, format } = useWords();
  const assessment = useAssessment(experiment);
  const experiments = useRecordsOf('experiment');
  const rounds = useMemo(() => roundsOf(experiment, experiments), [experiment, experiments]);
  const { targetMetric: metric, startDate, direction } = experiment.data;
  const number = rounds.indexOf(experiment) + 1;
  const tags = [
    isLookBack(experiment) && t('results.lookBack'),
    rounds.length > 1 && number > 0 && t('results.rounds.round', { number }),
    direction && t(`experiments.directions.${direction}`),
  ].filter(Boolean);
  return (
    <Screen
      leave="back"
      accent={accents[metric]}
      overline={t('experiments.pair', {
        first: t(`metrics.${metric}`),
        second: format.dayRange(startDate, windowsOf(startDate).endDate),
      })}
      title={habitText(t, experiment.data)}
      action={assessment?.result.verdict && <ShareButton experiment={experiment} assessment={assessment} />}
    >
      {tags.length > 0 && (
        <View style={layout.wrap}>
          {tags.map((tag) => (
            <Tag key={tag} label={tag} />
          ))}
        </View>
      )}
      {assessment && <Findings {...{ experiment, assessment, rounds, navigation }} />}
    </Screen>
  );
}

export function ExperimentScreen({ route, navigation }) {
  const experiment = useExperiment(route.params.id);
  return experiment ? <Experiment key={experiment.id} experiment={experiment} navigation={navigation} /> : <Missing />;
}
