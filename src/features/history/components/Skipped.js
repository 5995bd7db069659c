import { useTranslation } from 'react-i18next';
import { isKnownMetric } from '#src/core/metrics.js';
import { Row, Section } from '#src/shared/components/index.js';
import { useFormat } from '#src/shared/hooks/index.js';
import { GrowingRows } from './GrowingRows.js';

export function Skipped({ skipped, skippedCount }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (skippedCount === 0) return null;

  function renderRow({ file, line, reason, text, column }, index) {
    const why = t(`history.skipped.${reason}`);
    const what = [isKnownMetric(column) ? format.name(column) : column, text].filter(Boolean).join(': ');
    const title = line ? t('data.import.line', { line, reason: why }) : why;
    return <Row key={index} title={title} detail={[what, file].filter(Boolean).join('\n')} />;
  }

  return (
    <Section title={t('data.import.skipped', { count: skippedCount })}>
      <GrowingRows items={skipped} total={skippedCount} renderRow={renderRow} />
    </Section>
  );
}
