import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shiftDay } from '../../../core/days.js';
import { ClockField, RoundButton } from '../../../shared/components/index.js';
import { layout, space } from '../../../shared/theme/index.js';

const EARLIEST = '1990-01-01';

/** Steps or jumps to any day up to `max`. With `nights` it speaks of nights. */
export function DayPicker({ value, max, onChange, nights }) {
  const { t } = useTranslation();
  const step = (icon, way, days, disabled) => (
    <RoundButton
      icon={icon}
      label={t(nights ? `today.sleep.${way}` : `today.day.${way}`)}
      disabled={disabled}
      style={styles.step}
      onPress={() => onChange(shiftDay(value, days))}
    />
  );
  return (
    <View style={styles.row}>
      {step('back', 'earlier', -1, value <= EARLIEST)}
      <ClockField
        mode="date"
        label={t(nights ? 'today.sleep.night' : 'today.day.label')}
        min={EARLIEST}
        style={layout.fill}
        {...{ value, max, onChange }}
      />
      {step('forward', 'later', 1, value >= max)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  step: { marginBottom: space.xs },
});
