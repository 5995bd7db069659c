// Every round of a habit with its own verdict. The open one is not a control.
import { Row, Rows, Section } from '../../../shared/components/index.js';
import { useWords } from '../hooks/useWords.js';
import { roundTitle, roundVerdict } from './habitWords.js';
import { verdictLook } from './looks.js';

function RoundRow({ habit, round, onPress }) {
  const words = useWords();
  const { t } = words;
  const { result } = round;
  const title = roundTitle(t, habit, round);
  if (!result.verdict)
    return <Row icon="calendar" detail={t(`results.groups.${result.phase}`)} {...{ title, onPress }} />;
  return <Row {...verdictLook(result)} detail={roundVerdict(words, round).join('\n')} {...{ title, onPress }} />;
}

export function Rounds({ habit, current, onOpen }) {
  const { t } = useWords();
  return (
    <Section title={t('results.rounds.title')}>
      <Rows>
        {habit.rounds.map((round) => (
          <RoundRow
            key={round.experiment.id}
            {...{ habit, round }}
            onPress={round === current ? undefined : () => onOpen(round.experiment.id)}
          />
        ))}
      </Rows>
    </Section>
  );
}
