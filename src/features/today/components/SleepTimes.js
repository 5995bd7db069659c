import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { localDay } from '#src/core/days.js';
import { METRICS } from '#src/core/metrics.js';
import { Card, ClockField, Figure, Text } from '#src/shared/components/index.js';
import { useFormat } from '#src/shared/hooks/index.js';
import { accents, colors, space } from '#src/shared/theme/index.js';

/** The two pickers, and the length of the `night` that their `clocks` describe, which may be only a suggestion. */
export function SleepTimes({ clocks, night, isSuggested, isAhead, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [low, high] = METRICS.sleep.valid.map(format.duration);
  const problem = night.allowed ? isAhead && t('today.sleep.ahead') : t('today.sleep.limit', { low, high });
  const accent = problem ? colors.bad : isSuggested ? undefined : accents.sleep;
  return (
    <>
      <Card accent={accent}>
        <View aria-live="polite" style={styles.length}>
          <Text variant="overline" color={accent}>
            {t(isSuggested ? 'today.sleep.notLogged' : 'today.sleep.duration')}
          </Text>
          {isSuggested ? (
            <Text variant="soft">{t('today.sleep.suggested', { amount: format.duration(night.durationMin) })}</Text>
          ) : (
            <Figure variant="display" text={format.duration(night.durationMin)} />
          )}
        </View>
        {problem && (
          <Text variant="soft" color={colors.bad} role="alert">
            {problem}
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
  // The pickers stay in place when the suggestion turns into a figure.
  length: { minHeight: 80, gap: space.xs },
  pickers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  picker: { flexGrow: 1, flexBasis: 148 },
});
