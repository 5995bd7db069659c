import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { daySpan, isDay, shiftDay } from '#src/core/days.js';
import { SIDE_DAYS } from '#src/core/experiments/design.js';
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
} from '#src/shared/components/index.js';
import { useFormat, useMetricTable, useReadings, useToday } from '#src/shared/hooks/index.js';
import { layout } from '#src/shared/theme/index.js';
import { DayValueRow } from '../components/DayValueRow.js';
import { useTypedDays } from '../hooks/useTypedDays.js';

// Tonight has not happened, and today's water, sugar and calories come from their entries.
const lastTypedDay = ({ night, logged }, today) => (night || logged ? shiftDay(today, -1) : today);

// The newest day stands first, so this keeps a marked day in view without scrolling.
const DAYS_ABOVE_MARKED = 2;

function firstUntil({ date, until }, today) {
  if (isDay(date)) return shiftDay(date, DAYS_ABOVE_MARKED);
  return isDay(until) ? until : today;
}

function hintsFor({ typedAs, night, own }) {
  const how = { hours: 'hoursHint', rating: 'ratingHint' }[typedAs] ?? (own ? 'numberHint' : 'hint');
  return night ? [how, 'nightHint'] : [how];
}

/** Opens at the fortnight up to `until`, or at `date`, which it marks. */
export function DataEntryScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const toast = useToast();
  const today = useToday();
  const format = useFormat();
  const table = useMetricTable();
  const typedDays = useTypedDays();
  const [metric, setMetric] = useState(Object.hasOwn(table, params.metric) ? params.metric : 'steps');
  const [wanted, setWanted] = useState(firstUntil(params, today));
  const [choosing, setChoosing] = useState(false);
  const [showErrors, setShowErrors] = useState(false);

  const row = format.describe(metric);
  const last = lastTypedDay(row, today);
  const until = [wanted, last].sort()[0];
  const from = shiftDay(until, 1 - SIDE_DAYS);
  const days = useReadings(from, until)?.[metric];

  async function save() {
    const { firstWrong } = typedDays;
    setShowErrors(Boolean(firstWrong));
    if (!firstWrong) return typedDays.save();
    setMetric(firstWrong.metric);
    if (firstWrong.date < from || firstWrong.date > until) setWanted(firstWrong.date);
    return toast({ text: t('data.entry.fix'), failed: true });
  }

  const { count } = typedDays;
  const name = format.name(metric);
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
        accent={row.accent}
        icon={row.icon}
        trailingIcon="expand"
        label={name}
        spoken={`${name}, ${t('data.entry.change')}`}
        onPress={() => setChoosing(true)}
      />
      <DayPicker strings="data.entry" stride={SIDE_DAYS} value={until} max={last} onChange={setWanted} />
      <Text variant="caption">
        {hintsFor(row)
          .map((hint) => t(`data.entry.${hint}`))
          .join(' ')}
      </Text>
      {row.measuredWins && days && Object.values(days).some(({ measured }) => measured) && (
        <Notice icon="lock" text={t('data.entry.measuredSleep')} />
      )}
      <View style={layout.stack}>
        {days &&
          daySpan(from, until)
            .reverse()
            .map((date) => (
              <DayValueRow
                key={metric + date}
                reading={days[date]}
                marked={metric === params.metric && date === params.date}
                {...{ metric, date, typedDays, showErrors }}
              />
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
