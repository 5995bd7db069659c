import { useTranslation } from 'react-i18next';
import { SOURCE_WATCH } from '#src/core/dailyValues.js';
import { Notice, Row, Rows, Text } from '#src/shared/components/index.js';
import { useFormat } from '#src/shared/hooks/index.js';
import { ReadingCard } from './ReadingCard.js';

/** A night that a watch or the health store measured, which can be read but not changed. */
export function MeasuredNight({ facts, held: { watch, manual, typed } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const own = typed?.data.value ?? manual?.data.durationMin;
  return (
    <>
      <ReadingCard metric="sleep" facts={facts} />
      {watch && facts.readingOf('sleep').source === SOURCE_WATCH && (
        <Rows>
          <Row title={t('today.sleep.bedtime')} value={format.time(watch.data.bedtime)} />
          <Row title={t('today.sleep.wake')} value={format.time(watch.data.wake)} />
        </Rows>
      )}
      <Notice icon="lock" title={t('today.sleep.measuredTitle')} text={t('today.sleep.measured')} />
      {own && <Text variant="soft">{t('today.sleep.ignored', { amount: format.duration(own) })}</Text>}
    </>
  );
}
