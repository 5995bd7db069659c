import { useTranslation } from 'react-i18next';
import { totalToday } from '#src/core/watch/glance.js';
import { Ring } from '#src/shared/components/Progress.js';
import { Text } from '#src/shared/components/Text.js';
import { useToday } from '#src/shared/hooks/useToday.js';
import { colors } from '#src/shared/theme/index.js';
import { useLink } from '../hooks/useLink.js';

const NO_SCORE = '—';

/** `{ total, spoken }` for today; `total` is null when there is none or it has not been read today. */
export function useScore() {
  const { t } = useTranslation();
  const total = totalToday(useLink('glance'), useToday());
  return { total, spoken: total === null ? t('watch.noScore') : t('watch.scoreSpoken', { total }) };
}

export function ScoreRing({ total, size, label, children }) {
  return (
    <Ring share={total / 100} accent={colors.brand} size={size} label={label}>
      <Text variant="figure" maxFontSizeMultiplier={1} style={{ fontSize: size * 0.37, lineHeight: size * 0.42 }}>
        {total ?? NO_SCORE}
      </Text>
      {children}
    </Ring>
  );
}
