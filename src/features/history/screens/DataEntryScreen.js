import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { daySpan, isDay, shiftDay } from '../../../core/days.js';
import { WINDOW_DAYS } from '../../../core/experiments/windows.js';
import { METRICS, METRIC_NAMES } from '../../../core/metrics.js';
import {
  Button,
  DayPicker,
  LeaveGuard,
  MetricChoices,
  Notice,
  Screen,
  Sheet,
  Text,
  useToast,
} from '../../../shared/components/index.js';
import { useReadings, useToday } from '../../../shared/hooks/index.js';
import { accents, layout } from '../../../shared/theme/index.js';
import { DayValueRow } from '../components/DayValueRow.js';
import { useTypedDays } from '../hooks/useTypedDays.js';

// Tonight has not happened, and today's water, sugar and calories come from their entries.
const lastTypedDay = (metric, today) => (metric === 'sleep' || METRICS[metric].logged ? shiftDay(today, -1) : today);

export function DataEntryScreen({ route: { params } }) {
  const { t } = useTranslation();
  const toast = useToast();
  const today = useToday();
  const typedDays = useTypedDays();
  const [metric, setMetric] = useState(METRIC_NAMES.includes(params?.metric) ? params.metric : 'steps');
  const [wanted, setWanted] = useState(isDay(params?.until) ? params.until : today);
  const [choosing, setChoosing] = useState(false);
  const [showErrors, setShowErrors] = useState(false);

  const last = lastTypedDay(metric, today);
  const until = [wanted, last].sort()[0];
  const from = shiftDay(until, 1 - WINDOW_DAYS);
  const days = useReadings(from, until)?.[metric];

  async function save() {
    const { firstWrong } = typedDays;
    setShowErrors(Boolean(firstWrong));
    if (!firstWrong) return (await typedDays.save()) && toast({ text: t('data.entry.saved') });
    setMetric(firstWrong.metric);
    if (firstWrong.date < from || firstWrong.date > until) setWanted(firstWrong.date);
    return toast({ text: t('data.entry.fix'), failed: true });
  }

  const { count } = typedDays;
  const name = t(`metrics.${metric}`);
  return (
    <Screen
      leave="close"
      title={t('data.entry.title')}
      footer={
        <Button
          label={count > 0 ? t('data.entry.save', { count }) : t('common.save')}
          disabled={count === 0}
          onPress={save}
        />
      }
    >
      <Button
        kind="secondary"
        accent={accents[metric]}
        icon={metric}
        trailingIcon="expand"
        label={name}
        spoken={`${name}, ${t('data.entry.change')}`}
        onPress={() => setChoosing(true)}
      />
      <DayPicker strings="data.entry" stride={WINDOW_DAYS} value={until} max={last} onChange={setWanted} />
      <Text variant="caption">{t(metric === 'sleep' ? 'data.entry.sleepHint' : 'data.entry.hint')}</Text>
      {metric === 'sleep' && days && Object.values(days).some(({ measured }) => measured) && (
        <Notice icon="lock" text={t('data.entry.measuredSleep')} />
      )}
      <View style={layout.stack}>
        {days &&
          daySpan(from, until)
            .reverse()
            .map((date) => (
              <DayValueRow key={metric + date} reading={days[date]} {...{ metric, date, typedDays, showErrors }} />
            ))}
      </View>
      {choosing && (
        <Sheet title={t('data.entry.metric')} onClose={() => setChoosing(false)}>
          <MetricChoices
            label={t('data.entry.metric')}
            value={metric}
            onChange={(chosen) => {
              setMetric(chosen);
              setChoosing(false);
            }}
          />
        </Sheet>
      )}
      <LeaveGuard unsaved={count > 0} />
    </Screen>
  );
}
