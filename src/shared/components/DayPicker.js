import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shiftDay } from '#src/core/days.js';
import { layout, space } from '../theme/index.js';
import { RoundButton } from './Button.js';
import { ClockField } from './ClockField';

const EARLIEST = '1990-01-01';

/** Steps by `stride` days, or jumps to any day up to `max`. Under the key `strings` stand `label`, `earlier` and `later`. */
export function DayPicker({ value, max, onChange, strings = 'today.day', stride = 1 }) {
  const { t } = useTranslation();
  const step = (icon, way, days, disabled) => (
    <RoundButton
      icon={icon}
      label={t(`${strings}.${way}`)}
      disabled={disabled}
      repeats
      style={styles.step}
      onPress={() => onChange(shiftDay(value, days))}
    />
  );
  return (
    <View style={styles.row}>
      {step('back', 'earlier', -stride, value <= EARLIEST)}
      <ClockField
        mode="date"
        label={t(`${strings}.label`)}
        min={EARLIEST}
        style={layout.fill}
        {...{ value, max, onChange }}
      />
      {step('forward', 'later', stride, value >= max)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  step: { marginBottom: space.xs },
});
