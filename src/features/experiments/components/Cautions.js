import { Notice, Section } from '../../../shared/components/index.js';
import { useRecordsOf } from '../../../shared/hooks/index.js';
import { habitText } from '../../../shared/i18n/resultWords.js';
import { sourceText } from '../../../shared/i18n/sourceText.js';
import { useWords } from '../hooks/useWords.js';

export function cautionText({ t, format }, { metric, experiments }, caution) {
  const key = `results.cautions.${caution.kind}`;
  switch (caution.kind) {
    case 'unusual_baseline':
      return t(`${key}_${caution.side}`, { usual: format.value(metric, caution.usualMean) });
    case 'prior_trend':
      return t(`${key}_${caution.direction}`);
    case 'other_experiment':
      return t(`${key}_${caution.window}`, {
        habit: habitText(t, experiments.find(({ id }) => id === caution.id).data),
      });
    case 'source_changed':
      return t(key, { from: sourceText(t, caution.from), to: sourceText(t, caution.to) });
    default:
      return t(key, { before: format.number(caution.before, 1), during: format.number(caution.during, 1) });
  }
}

export function Cautions({ metric, cautions }) {
  const words = useWords();
  const experiments = useRecordsOf('experiment');
  if (cautions.length === 0) return null;
  return (
    <Section title={words.t('results.cautions.title')}>
      {cautions.map((caution, index) => (
        <Notice key={index} tone="caution" text={cautionText(words, { metric, experiments }, caution)} />
      ))}
    </Section>
  );
}
