import { adviseNext } from '../../../core/experiments/advice.js';
import { isLookBack } from '../../../core/experiments/assess.js';
import { shareText } from '../../../services/files/files';
import { RoundButton, useToast } from '../../../shared/components/index.js';
import { useAccount, useAttempt, useRecordsOf, useToday } from '../../../shared/hooks/index.js';
import { adviceWords, habitText, resultWords } from '../../../shared/i18n/resultWords.js';
import { useWords } from '../hooks/useWords.js';
import { adherenceText } from './dayWords.js';
import { cautionLines, offPlanText } from './doubtWords.js';
import { basisText, experimentsOf, pair, roundTitle, roundVerdict, sidesOf, subjectLine } from './habitWords.js';

function roundLines(words, habit, round) {
  const { t } = words;
  return [
    ...(habit.rounds.length > 1 ? [roundTitle(t, habit, round), pair(t, ...roundVerdict(words, round))] : []),
    isLookBack(round.experiment) && t('results.lookBack'),
    ...sidesOf(words, round).map(({ line }) => line),
    round.design.lag > 0 && t('results.nextDay'),
    adherenceText(words, round),
  ];
}

// The shared text carries every doubt that the screen shows, and none of the private notes.
function habitAsText(words, { habit, experiments, today, sample }) {
  const { t } = words;
  const { data } = habit.judged.at(-1).experiment;
  const said = resultWords(words, data.targetMetric, habit.result);
  const paragraphs = [
    [sample && t('account.strip.sample'), habitText(t, data), subjectLine(words, experimentsOf(habit.counted))],
    [basisText(t, habit), said.headline, said.sureness, said.explanation, said.range],
    ...habit.judged.map((round) => roundLines(words, habit, round)),
    [offPlanText(t, habit), ...cautionLines(words, { habit, rounds: habit.counted, experiments, today }), said.limit],
    [t('results.advice.title'), adviceWords(words, adviseNext(habit.result)).title],
    [t('common.notMedicalAdvice')],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

export function ShareButton({ habit }) {
  const words = useWords();
  const toast = useToast();
  const attempt = useAttempt();
  const today = useToday();
  const { sample } = useAccount().account;
  const experiments = useRecordsOf('experiment');
  const share = () =>
    attempt(async () => {
      const outcome = await shareText(habitAsText(words, { habit, experiments, today, sample }));
      if (outcome === 'copied') toast({ text: words.t('common.copied') });
    });
  return <RoundButton icon="share" label={words.t('results.share')} onPress={share} />;
}
