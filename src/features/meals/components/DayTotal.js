import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SOURCE_TYPED, dailyReadings, sumItems } from '#src/core/dailyValues.js';
import { goalsOn } from '#src/core/goals.js';
import { countingSample } from '#src/core/records/samples.js';
import { Card, Meter, Text } from '#src/shared/components/index.js';
import { useFormat, useRecordsOf } from '#src/shared/hooks/index.js';
import { accents, layout, space } from '#src/shared/theme/index.js';

const NUTRIENTS = ['proteinG', 'carbsG', 'fatG', 'sugarG'];

/** The day's calories as the score counts them, from that day's `records`. */
export function DayTotal({ date, records }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { kcalTarget } = goalsOn(date, useRecordsOf('goals'));
  const total = dailyReadings(records).calories[date];
  if (!total) return null;
  const measured = records
    .filter(({ type, data }) => type === 'healthSample' && data.metric === 'calories')
    .reduce(countingSample, null)?.data;
  const items = records.flatMap(({ type, data }) => (type === 'meal' && data.status === 'approved' ? data.items : []));
  const known = NUTRIENTS.filter((field) => items.some((item) => field in item));
  const kcal = (amount) => format.value('calories', amount);

  return (
    <Card accent={accents.calories} testID="day-total">
      <View>
        <Text variant="title">{kcal(total.value)}</Text>
        <Text variant="soft">{t('meals.target', { amount: kcal(kcalTarget) })}</Text>
      </View>
      <Meter share={total.value / kcalTarget} accent={accents.calories} />
      {known.length > 0 && (
        <View style={[layout.wrap, styles.nutrients]}>
          {known.map((field) => (
            <View key={field} accessible>
              <Text variant="caption">{t(`meals.amounts.${field}`)}</Text>
              <Text variant="strong">{t('units.amount.g', { amount: format.number(sumItems(items, field), 1) })}</Text>
            </View>
          ))}
        </View>
      )}
      {total.source === SOURCE_TYPED ? (
        <Text variant="caption">{t('meals.typedTotal')}</Text>
      ) : (
        measured && (
          <Text variant="caption">
            {t('meals.measuredPart', { amount: kcal(measured.value), source: measured.source })}
          </Text>
        )
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ nutrients: { columnGap: space.gutter } });
