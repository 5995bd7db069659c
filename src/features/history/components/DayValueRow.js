import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountField, Icon, Text } from '../../../shared/components/index.js';
import { useFormat } from '../../../shared/hooks/index.js';
import { sourceText } from '../../../shared/i18n/sourceText.js';
import { colors, layout, space } from '../../../shared/theme/index.js';

/** One day's value as a field. Its error waits until the field is left or `showErrors` is set. */
export function DayValueRow({ metric, date, reading, typedDays, showErrors }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [typing, setTyping] = useState(false);
  const entry = typedDays.entryFor(metric, date);
  const error = (showErrors || !typing) && entry?.error;
  const shown = reading ? format.typed(metric, reading.value) : '';
  const day = format.day(date, 'weekday');
  const title = metric === 'sleep' ? t('data.nightOf', { date: day }) : day;

  function type(text) {
    setTyping(true);
    typedDays.type({ metric, date, text, shown });
  }

  return (
    <View style={layout.tight}>
      <View style={[layout.row, styles.row]}>
        <View style={layout.fill}>
          <Text variant="strong">{title}</Text>
          {reading && <Text variant="caption">{sourceText(t, reading.source)}</Text>}
        </View>
        {metric === 'sleep' && reading?.measured ? (
          <View style={[layout.row, styles.locked]}>
            <Text variant="soft">{format.value(metric, reading.value)}</Text>
            <Icon name="lock" size={16} color={colors.faint} />
          </View>
        ) : (
          <AmountField
            hideLabel
            metric={metric}
            label={title}
            value={entry?.text ?? shown}
            invalid={Boolean(error)}
            onChangeText={type}
            onBlur={() => setTyping(false)}
            style={styles.field}
          />
        )}
      </View>
      {error ? (
        <Text variant="caption" color={colors.bad} role="alert" style={styles.error}>
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52 },
  field: { width: '52%' },
  locked: { gap: space.sm },
  error: { textAlign: 'right' },
});
