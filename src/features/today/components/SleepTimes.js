import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { localDay } from '../../../core/days.js';
import { METRICS } from '../../../core/metrics.js';
import { Card, ClockField, Figure, Text } from '../../../shared/components/index.js';
import { useFormat } from '../../../shared/hooks/index.js';
import { accents, colors, space } from '../../../shared/theme/index.js';

/** The two pickers, and the length of the `night` that their `clocks` describe. */
export function SleepTimes({ clocks, night, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [low, high] = METRICS.sleep.valid.map(format.duration);
  return (
    <>
      <Card accent={night.allowed ? accents.sleep : colors.bad}>
        <View aria-live="polite">
          <Text variant="overline" color={night.allowed ? accents.sleep : colors.bad}>
            {t('today.sleep.duration')}
          </Text>
          <Figure variant="display" text={format.duration(night.durationMin)} />
        </View>
        {!night.allowed && (
          <Text variant="soft" color={colors.bad} role="alert">
            {t('today.sleep.limit', { low, high })}
          </Text>
        )}
      </Card>
      <View style={styles.pickers}>
        {['bedtime', 'wake'].map((end) => (
          <ClockField
            key={end}
            mode="time"
            label={t(`today.sleep.${end}`)}
            hint={format.day(localDay(night[end]), 'weekday')}
            value={clocks[end]}
            style={styles.picker}
            onChange={(clock) => onChange({ ...clocks, [end]: clock })}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pickers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  picker: { flexGrow: 1, flexBasis: 148 },
});
