import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LIMITS, MEAL_ITEM_RANGES } from '#src/core/records/limits.js';
import { Card, Field, RoundButton } from '#src/shared/components/index.js';
import { useFormat } from '#src/shared/hooks/index.js';
import { layout, space } from '#src/shared/theme/index.js';

const FIELD_ORDER = ['kcal', 'grams', 'proteinG', 'carbsG', 'fatG', 'sugarG'];

export function ItemCard({ row, number, checks, onChange, onRemove }) {
  const { t } = useTranslation();
  const format = useFormat();

  const firstWrong = row.isFirstWrong && FIELD_ORDER.find((field) => row.problems[field]);

  function errorOf(field) {
    const [low, high] = MEAL_ITEM_RANGES[field].map((limit) => format.number(limit));
    return row.problems[field] && t(`errors.${row.problems[field]}`, { low, high });
  }

  return (
    <Card role="group" aria-label={t('meals.item.title', { number })}>
      <View style={[layout.row, styles.top]}>
        <Field
          label={t('meals.item.name')}
          value={row.name}
          maxLength={LIMITS.name}
          autoComplete="off"
          onChangeText={(name) => onChange({ name })}
          style={layout.fill}
        />
        {onRemove && (
          <RoundButton icon="trash" label={t('meals.item.remove', { number })} onPress={onRemove} style={styles.bin} />
        )}
      </View>
      <View style={styles.amounts}>
        {FIELD_ORDER.map((field) => (
          <Field
            key={field}
            label={t(`meals.amounts.${field}`)}
            unit={t(field === 'kcal' ? 'units.name.kcal' : 'units.name.g')}
            value={row[field]}
            error={errorOf(field)}
            revealOn={checks}
            isFirstWrong={field === firstWrong}
            inputMode="decimal"
            autoComplete="off"
            maxLength={12}
            selectTextOnFocus
            onChangeText={(text) => onChange({ [field]: text })}
            style={styles.amount}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-end' },
  bin: { marginBottom: space.xs },
  amounts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  amount: { flexGrow: 1, flexBasis: '40%', minWidth: 0 },
});
