import { useTranslation } from 'react-i18next';
import { WINDOW_DAYS } from '../../../core/experiments/windows.js';
import { Ring, Text } from '../../../shared/components/index.js';

export function DayRing({ day, accent, size = 56 }) {
  const { t } = useTranslation();
  return (
    <Ring
      share={day / WINDOW_DAYS}
      accent={accent}
      size={size}
      label={t('experiments.dayOf', { day, total: WINDOW_DAYS })}
    >
      <Text variant={size > 64 ? 'figure' : 'strong'}>{day}</Text>
    </Ring>
  );
}
