import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../components/Text.js';
import { Touch } from '../components/Touch.js';
import { useFormat } from '../hooks/useFormat.js';
import { colors, layout, space, surfaces } from '../theme/index.js';

const RATINGS = [1, 2, 3, 4, 5];

/** Five buttons. A second tap on the chosen one changes nothing. `bare` leaves out the words under the ends. */
export function RatingRow({ metric, label, value, onChange, bare }) {
  const { t } = useTranslation();
  const format = useFormat();
  const accent = format.accent(metric);
  return (
    <View style={layout.tight}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {RATINGS.map((rating) => {
          const chosen = rating === value;
          return (
            <Touch
              key={rating}
              role="radio"
              aria-checked={chosen}
              label={format.value(metric, rating)}
              onPress={() => onChange(rating)}
              style={[surfaces.well, styles.rating, chosen && { backgroundColor: accent, borderColor: accent }]}
            >
              <Text variant="strong" color={chosen ? colors.ground : colors.text}>
                {rating}
              </Text>
            </Touch>
          );
        })}
      </View>
      {/* An imported rating can lie between two buttons. */}
      {value % 1 > 0 && <Text variant="caption">{format.value(metric, value)}</Text>}
      {!bare && (
        <View style={layout.between}>
          <Text variant="caption">{t('outcomes.low')}</Text>
          <Text variant="caption">{t('outcomes.high')}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs },
  rating: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
