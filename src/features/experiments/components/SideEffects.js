import { Row, Rows, Section, Text } from '../../../shared/components/index.js';
import { effectText } from '../../../shared/i18n/resultWords.js';
import { accents } from '../../../shared/theme/index.js';
import { useWords } from '../hooks/useWords.js';

// Only what stood out gets figures: a list of percentages would invite reading chance as an effect.
export function SideEffects({ sideEffects }) {
  const { t, format } = useWords();
  if (sideEffects.length === 0) return null;
  const moved = sideEffects.filter((effect) => effect.moved);
  const steady = sideEffects.filter((effect) => !effect.moved).map(({ metric }) => t(`metrics.${metric}`));
  return (
    <Section title={t('results.sideEffects.title')}>
      {moved.length > 0 && (
        <Rows>
          {moved.map((effect) => (
            <Row
              key={effect.metric}
              icon={effect.metric}
              accent={accents[effect.metric]}
              title={t(`metrics.${effect.metric}`)}
              detail={t('results.fromTo', {
                from: format.value(effect.metric, effect.baselineMean),
                to: format.value(effect.metric, effect.testMean),
              })}
              value={effectText(format, effect.metric, effect)}
            />
          ))}
        </Rows>
      )}
      {steady.length > 0 && (
        <Text variant="soft">{t('results.sideEffects.steady', { metrics: format.list(steady) })}</Text>
      )}
      <Text variant="caption">{t('results.sideEffects.note')}</Text>
    </Section>
  );
}
