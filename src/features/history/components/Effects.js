import { useTranslation } from 'react-i18next';
import { Notice, Row, Rows, Section, SwitchRow } from '#src/shared/components/index.js';
import { useFormat } from '#src/shared/hooks/index.js';
import { useDayLabel } from '../hooks/useDayLabel.js';
import { GrowingRows } from './GrowingRows.js';

/** The existing values that an import would change. `kind` is 'replaced' or 'added', as `importEffects` has them. */
export function Effects({ kind, effects, isKept, onKeep }) {
  const { t } = useTranslation();
  const format = useFormat();
  const dayLabel = useDayLabel();
  if (effects.length === 0) return null;
  const renderRow = ({ metric, date, before, after }) => (
    <Row
      key={`${metric} ${date}`}
      icon={format.icon(metric)}
      accent={format.accent(metric)}
      title={t('data.import.fromTo', { before: format.value(metric, before), after: format.value(metric, after) })}
      detail={`${format.name(metric)} · ${dayLabel(metric, date)}`}
    />
  );
  return (
    <Section title={t(`data.import.effects.${kind}.title`, { amount: format.number(effects.length) })}>
      {!isKept && <Notice tone="caution" text={t(`data.import.effects.${kind}.text`)} />}
      {!isKept && <GrowingRows items={effects} renderRow={renderRow} />}
      <Rows>
        <SwitchRow title={t('data.import.effects.keep')} on={isKept} onChange={onKeep} />
      </Rows>
    </Section>
  );
}
