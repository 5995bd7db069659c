import { adviseNext } from '#src/core/experiments/advice.js';
import { isLookBack } from '#src/core/experiments/rounds.js';
import { shareText } from '#src/services/files/files.js';
import { RoundButton, useToast } from '#src/shared/components/index.js';
import { useAccount, useAttempt, useRecordsOf, useToday, useWording } from '#src/shared/hooks/index.js';
import { habitText } from '#src/shared/i18n/habitText.js';
import { adviceTexts, resultTexts } from '#src/shared/i18n/resultText.js';
import {
  adherenceText,
  basisText,
  cautionLines,
  experimentsOf,
  offPlanText,
  pair,
  roundTitle,
  roundVerdict,
  sidesOf,
  subjectLine,
} from './experimentText.js';

function roundLines(wording, habit, round) {
  const { t } = wording;
  return [
    ...(habit.rounds.length > 1 ? [roundTitle(t, habit, round), pair(t, ...roundVerdict(wording, round))] : []),
    isLookBack(round.experiment) && t('results.lookBack'),
    ...sidesOf(wording, round).map(({ line }) => line),
    round.design.lag > 0 && t('results.nextDay'),
    adherenceText(wording, round),
  ];
}

// The shared text carries every doubt that the screen shows, and none of the private notes.
function habitAsText(wording, { habit, experiments, today, sample }) {
  const { t } = wording;
  const { data } = habit.judged.at(-1).experiment;
  const said = resultTexts(wording, data.targetMetric, habit.result);
  const paragraphs = [
    [sample && t('account.strip.sample'), habitText(t, data), subjectLine(wording, experimentsOf(habit.counted))],
    [basisText(t, habit), said.headline, said.sureness, said.explanation, said.range],
    ...habit.judged.map((round) => roundLines(wording, habit, round)),
    [offPlanText(t, habit), ...cautionLines(wording, { habit, rounds: habit.counted, experiments, today }), said.limit],
    [t('results.advice.title'), adviceTexts(wording, adviseNext(habit.result)).title],
    [t('common.notMedicalAdvice')],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

export function ShareButton({ habit }) {
  const wording = useWording();
  const toast = useToast();
  const attempt = useAttempt();
  const today = useToday();
  const { sample } = useAccount().account;
  const experiments = useRecordsOf('experiment');
  const share = () =>
    attempt(async () => {
      const outcome = await shareText(habitAsText(wording, { habit, experiments, today, sample }));
      if (outcome === 'copied') toast({ text: wording.t('common.copied') });
    });
  return <RoundButton icon="share" label={wording.t('results.share')} onPress={share} />;
}
