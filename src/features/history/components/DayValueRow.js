import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountField, Button, RoundButton, Text } from '#src/shared/components/index.js';
import { useFormat, useToday } from '#src/shared/hooks/index.js';
import { sourceText } from '#src/shared/i18n/sourceText.js';
import { RatingRow } from '#src/shared/outcomes/RatingRow.js';
import { colors, corners, layout, sizes, space, tinted } from '#src/shared/theme/index.js';

function DayTitle({ title, reading }) {
  const { t } = useTranslation();
  return (
    <View style={layout.fill}>
      <Text variant="strong">{title}</Text>
      {reading && <Text variant="caption">{sourceText(t, reading.source)}</Text>}
      {reading?.partial && (
        <Text variant="caption" color={colors.caution}>
          {t('data.entry.partDay')}
        </Text>
      )}
    </View>
  );
}

function RatedDay({ metric, title, reading, entry, onType }) {
  const { t } = useTranslation();
  const value = entry ? entry.value : reading?.value;
  return (
    <>
      <View style={[layout.row, styles.ratedHead]}>
        <DayTitle title={title} reading={reading} />
        {value !== undefined && (
          <RoundButton icon="close" label={t('data.entry.clear', { day: title })} onPress={() => onType('')} />
        )}
      </View>
      <RatingRow bare metric={metric} label={title} value={value} onChange={(rating) => onType(String(rating))} />
    </>
  );
}

function TypedDay({ metric, date, title, reading, entry, marked, showErrors, onType }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [typing, setTyping] = useState(false);
  const error = (showErrors || !typing) && entry?.error;
  const shown = reading ? format.typed(metric, reading.value) : '';

  const isLocked = format.describe(metric).measuredWins && reading?.measured;

  function type(text) {
    setTyping(true);
    onType(text);
  }

  return (
    <>
      <View style={[layout.row, styles.row]}>
        <DayTitle title={title} reading={entry ? reading && { ...reading, partial: false } : reading} />
        {isLocked ? (
          <View style={[layout.row, styles.locked]}>
            <Text variant="soft" style={entry && styles.removed}>
              {format.value(metric, reading.value)}
            </Text>
            <RoundButton
              icon={entry ? 'refresh' : 'trash'}
              label={entry ? `${t('common.undo')}: ${title}` : t('data.entry.clear', { day: title })}
              onPress={() => onType(entry ? shown : '')}
            />
          </View>
        ) : (
          <AmountField
            hideLabel
            metric={metric}
            label={title}
            value={entry?.text ?? shown}
            invalid={Boolean(error)}
            autoFocus={marked}
            onChangeText={type}
            onBlur={() => setTyping(false)}
            style={styles.field}
          />
        )}
      </View>
      {reading?.partial && !entry && date < today && (
        <Button
          small
          kind="secondary"
          icon="check"
          label={t('data.entry.wholeDay')}
          spoken={`${t('data.entry.wholeDay')}: ${title}`}
          onPress={() => onType(shown)}
        />
      )}
      {error ? (
        <Text variant="caption" color={colors.bad} role="alert" style={styles.error}>
          {error}
        </Text>
      ) : null}
    </>
  );
}

/** One day's value, as a field or five taps. An error waits until the field is left or `showErrors` is set. */
export function DayValueRow({ typedDays, ...day }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { metric, date, reading, marked } = day;
  const { night, typedAs, accent } = format.describe(metric);
  const weekday = format.day(date, 'weekday');
  const Day = typedAs === 'rating' ? RatedDay : TypedDay;
  return (
    <View aria-current={marked ? 'date' : undefined} style={[layout.tight, marked && [styles.marked, tinted(accent)]]}>
      <Day
        {...day}
        title={night ? t('data.nightOf', { date: weekday }) : weekday}
        entry={typedDays.entryFor(metric, date)}
        onType={(text) => typedDays.type({ metric, date, text, reading })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52 },
  ratedHead: { minHeight: sizes.touch },
  field: { width: '52%' },
  locked: { gap: space.sm },
  removed: { textDecorationLine: 'line-through' },
  error: { textAlign: 'right' },
  marked: { padding: space.sm, marginHorizontal: -space.sm, borderWidth: 1, borderRadius: corners.field },
});
