import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ALL_DAYS, lengthInDays, pastDays } from '#src/core/coach/periods.js';
import { SUBJECTS_BESIDE_METRICS } from '#src/core/coach/suggestions.js';
import { Button, Choices, ClockField, MetricChoices, Sheet, Text } from '#src/shared/components/index.js';
import { useFormat, useToday } from '#src/shared/hooks/index.js';
import { subjectName } from '#src/shared/i18n/summaryText.js';
import { queryText } from './factText.js';

const USUAL_LENGTHS = [7, 30, 365, ALL_DAYS];

/** Any subject over any span of days. */
export function PickSheet({ firstSubject = 'score', disabled, onAsk, onClose }) {
  const { t } = useTranslation();
  const wording = { t, format: useFormat() };
  const today = useToday();
  const [subject, setSubject] = useState(firstSubject);
  const [span, setSpan] = useState(() => pastDays(USUAL_LENGTHS[0], today));
  const limits = { mode: 'date', min: pastDays(ALL_DAYS, today).from, max: today };

  function ask() {
    const query = { about: 'figures', subject, ...span };
    onClose();
    onAsk({ query, question: queryText(wording, query) });
  }

  return (
    <Sheet title={t('coach.picker.title')} onClose={onClose}>
      <MetricChoices
        label={t('coach.picker.subject')}
        extra={SUBJECTS_BESIDE_METRICS.map((value) => ({ value, label: subjectName(wording, value) }))}
        value={subject}
        onChange={setSubject}
      />
      <Text variant="overline">{t('coach.picker.period')}</Text>
      <Choices
        label={t('coach.picker.period')}
        options={USUAL_LENGTHS.map((count) => ({
          value: count,
          label: count === ALL_DAYS ? t('coach.picker.all') : t('coach.picker.past', { count }),
        }))}
        value={span.to === today ? lengthInDays(span) : undefined}
        onChange={(count) => setSpan(pastDays(count, today))}
      />
      <ClockField
        {...limits}
        label={t('coach.picker.from')}
        value={span.from}
        onChange={(from) => setSpan({ from, to: from > span.to ? from : span.to })}
      />
      <ClockField
        {...limits}
        label={t('coach.picker.to')}
        value={span.to}
        onChange={(to) => setSpan({ from: to < span.from ? to : span.from, to })}
      />
      <Button label={t('coach.picker.ask')} disabled={disabled} onPress={ask} />
    </Sheet>
  );
}
