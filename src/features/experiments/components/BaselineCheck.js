// At set-up: whether there is a baseline to compare with, and how big a change would have to be to show.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { valuesOf } from '../../../core/dailyValues.js';
import { daySpan } from '../../../core/days.js';
import { forecastExperiment } from '../../../core/experiments/forecast.js';
import { earliestStart, spareBaselineDays } from '../../../core/experiments/progress.js';
import { MIN_VALID_DAYS, WINDOW_DAYS, windowsOf } from '../../../core/experiments/windows.js';
import { isValidValue } from '../../../core/metrics.js';
import { Button, Card, Notice, Text } from '../../../shared/components/index.js';
import { useReadings, useToday } from '../../../shared/hooks/index.js';
import { accents, colors, layout } from '../../../shared/theme/index.js';
import { useWords } from '../hooks/useWords.js';

function useValuesBefore(metric, day) {
  const { historyStart, baselineEnd } = windowsOf(day);
  const readings = useReadings(historyStart, baselineEnd);
  return readings && valuesOf(readings[metric]);
}

function Forecast({ metric, forecast: { detectable, detectablePct, thresholdReachable, baselineMean } }) {
  const { t, format } = useWords();
  const size = detectable && {
    amount: format.roughly(metric, detectable),
    percent: format.percent(Math.max(1, detectablePct)),
  };
  return (
    <>
      {size ? (
        <Notice
          icon="target"
          title={t('experiments.forecast.title', size)}
          text={t(detectablePct === null ? 'experiments.forecast.textNoPercent' : 'experiments.forecast.text', size)}
        />
      ) : null}
      {thresholdReachable === false && (
        <Notice
          tone="caution"
          text={t('experiments.forecast.unreachable', { mean: format.value(metric, baselineMean) })}
        />
      )}
    </>
  );
}

export function BaselineCheck({ metric, direction, startDate, onMoveStart }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const today = useToday();
  const before = useValuesBefore(metric, startDate);
  const recent = useValuesBefore(metric, today);
  if (!before || !recent) return null;

  const question = { metric, startDate, today, direction, values: { ...recent, ...before } };
  const { baselineStart, baselineEnd } = windowsOf(startDate);
  const forecast = forecastExperiment(question);
  const isShort = forecast.baselineDays < MIN_VALID_DAYS;
  const canFill = spareBaselineDays(question) >= 0;
  const earliest = earliestStart(question);
  const lookOf = (date) => {
    if (date >= today) return styles.ahead;
    return isValidValue(metric, before[date]) ? { backgroundColor: accents[metric] } : styles.missing;
  };

  return (
    <>
      <Card accent={isShort && !canFill ? colors.caution : undefined}>
        <View style={layout.tight}>
          <Text variant="overline">
            {t('experiments.pair', {
              first: t('experiments.windows.baseline'),
              second: format.dayRange(baselineStart, baselineEnd),
            })}
          </Text>
          <Text variant="strong">
            {t('experiments.new.baselineDays', { days: forecast.baselineDays, total: WINDOW_DAYS })}
          </Text>
        </View>
        <View style={styles.pips}>
          {daySpan(baselineStart, baselineEnd).map((date) => (
            <View key={date} style={[styles.pip, lookOf(date)]} />
          ))}
        </View>
        {isShort && (
          <>
            <Text variant="soft">
              {t(canFill ? 'experiments.new.keepRecording' : 'experiments.new.tooFew', { needed: MIN_VALID_DAYS })}
            </Text>
            {!canFill && (
              <Button
                small
                kind="secondary"
                icon="calendar"
                label={t('experiments.new.startOn', { date: format.day(earliest, 'weekday') })}
                onPress={() => onMoveStart(earliest)}
              />
            )}
            <Button
              small
              kind="secondary"
              icon="edit"
              label={t('data.entry.title')}
              onPress={() => navigation.navigate('DataEntry', { metric, until: baselineEnd })}
            />
            <Button
              small
              kind="secondary"
              icon="file"
              label={t('data.import.title')}
              onPress={() => navigation.navigate('Import')}
            />
          </>
        )}
      </Card>
      <Forecast metric={metric} forecast={forecast} />
    </>
  );
}

const styles = StyleSheet.create({
  pips: { flexDirection: 'row', alignItems: 'flex-end', gap: 4, height: 20 },
  pip: { flex: 1, height: 20, borderRadius: 5 },
  missing: { height: 4, backgroundColor: colors.outline },
  ahead: { borderWidth: 1, borderColor: colors.outline },
});
