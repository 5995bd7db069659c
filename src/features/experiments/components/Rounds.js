// Every round of a habit with its own verdict. The open one is not a control.
import { Row, Rows, Section } from '#src/shared/components/index.js';
import { useWording } from '#src/shared/hooks/index.js';
import { roundTitle, roundVerdict } from './experimentText.js';
import { verdictLook } from './looks.js';

function RoundRow({ habit, round, onPress }) {
  const wording = useWording();
  const { t } = wording;
  const { result } = round;
  const title = roundTitle(t, habit, round);
  if (!result.verdict)
    return <Row icon="calendar" detail={t(`results.groups.${result.phase}`)} {...{ title, onPress }} />;
  return <Row {...verdictLook(result)} detail={roundVerdict(wording, round).join('\n')} {...{ title, onPress }} />;
}

export function Rounds({ habit, current, onOpen }) {
  const { t } = useWording();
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
