import { IDEAS } from '#src/core/experiments/starters.js';
import { Row, Rows, Section, Sheet } from '#src/shared/components/index.js';
import { useWording } from '#src/shared/hooks/index.js';

/** One outcome's ideas. `onChoose` gets `{ metric, starter, habit }`. */
export function IdeaRows({ metric, onChoose }) {
  const { t, format } = useWording();
  return (
    <Rows>
      {IDEAS[metric].map((starter) => {
        const habit = t(`experiments.starters.${starter}`);
        return (
          <Row
            key={starter}
            title={habit}
            label={format.list([habit, format.name(metric)])}
            onPress={() => onChoose({ metric, starter, habit })}
          />
        );
      })}
    </Rows>
  );
}

/** The ideas for all of `metrics`, for someone who has no question yet. */
export function IdeaSheet({ metrics, onChoose, onClose }) {
  const { t, format } = useWording();
  return (
    <Sheet title={t('experiments.new.ideas')} onClose={onClose}>
      {metrics
        .filter((metric) => IDEAS[metric])
        .map((metric) => (
          <Section key={metric} title={format.name(metric)}>
            <IdeaRows metric={metric} onChoose={onChoose} />
          </Section>
        ))}
    </Sheet>
  );
}
