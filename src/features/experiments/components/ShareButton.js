import { isLookBack } from '../../../core/experiments/assess.js';
import { shareText } from '../../../services/files/files';
import { RoundButton, useToast } from '../../../shared/components/index.js';
import { useAccount, useAttempt, useRecordsOf } from '../../../shared/hooks/index.js';
import { habitText, rangeEnds, resultWords } from '../../../shared/i18n/resultWords.js';
import { useWords } from '../hooks/useWords.js';
import { cautionText } from './Cautions.js';
import { adherenceText } from './HabitStrip.js';
import { everyDayText } from './ResultNotes.js';

// The shared text carries every doubt that the screen shows, and none of the private notes.
function resultAsText(words, { experiment, experiments, assessment, sample }) {
  const { t, format } = words;
  const { result, cautions, withEveryDay } = assessment;
  const { targetMetric: metric, startDate } = experiment.data;
  const { headline, explanation } = resultWords(words, metric, result);
  const windowLine = (window, mean, count) =>
    mean !== null &&
    t('results.windowLine', {
      window: t(`results.sides.${window}`),
      mean: format.value(metric, mean),
      days: t('results.validDays', { count }),
    });
  return [
    sample && t('account.strip.sample'),
    habitText(t, experiment.data),
    t('experiments.pair', { first: t(`metrics.${metric}`), second: format.dayRange(startDate, result.endDate) }),
    isLookBack(experiment) && t('results.lookBack'),
    headline,
    explanation,
    result.range && t('results.range', rangeEnds(format, metric, result.range)),
    windowLine('baseline', result.baselineMean, result.baselineDays),
    windowLine('test', result.testMean, result.testDays),
    adherenceText(words, assessment),
    withEveryDay && everyDayText(words, metric, assessment),
    ...cautions.map((caution) => cautionText(words, { metric, experiments }, caution)),
    t('results.noCause'),
    t('common.notMedicalAdvice'),
  ]
    .filter(Boolean)
    .join('\n');
}

export function ShareButton({ experiment, assessment }) {
  const words = useWords();
  const toast = useToast();
  const attempt = useAttempt();
  const { sample } = useAccount().account;
  const experiments = useRecordsOf('experiment');
  const share = () =>
    attempt(async () => {
      const outcome = await shareText(resultAsText(words, { experiment, experiments, assessment, sample }));
      if (outcome === 'copied') toast({ text: words.t('common.copied') });
    });
  return <RoundButton icon="share" label={words.t('results.share')} onPress={share} />;
}
