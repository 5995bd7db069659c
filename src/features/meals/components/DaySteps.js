import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FIRST_DAY, shiftDay } from '../../../core/days.js';
import { RoundButton, Text } from '../../../shared/components/index.js';
import { useFormat } from '../../../shared/hooks/index.js';
import { layout } from '../../../shared/theme/index.js';

export function DaySteps({ date, today, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [before, after] = [shiftDay(date, -1), shiftDay(date, 1)];
  return (
    <View style={layout.row}>
      <RoundButton
        icon="back"
        label={t('today.day.earlier')}
        disabled={before < FIRST_DAY}
        onPress={() => onChange(before)}
      />
      <Text variant="strong" centred aria-live="polite" style={layout.fill}>
        {date === today ? t('common.tabs.today') : format.day(date, 'long')}
      </Text>
      <RoundButton
        icon="forward"
        label={t('today.day.later')}
        disabled={after > today}
        onPress={() => onChange(after)}
      />
    </View>
  );
}
