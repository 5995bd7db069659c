import { useTranslation } from 'react-i18next';
import { ML_PER_FL_OZ } from '#src/core/units.js';
import { Button } from '#src/shared/components/index.js';
import { useFormat } from '#src/shared/hooks/index.js';
import { accents } from '#src/shared/theme/index.js';
import { useAddIntake } from '../hooks/useAddIntake.js';

const PRESETS = { water: { metric: 250, imperial: 8 * ML_PER_FL_OZ }, sugar: { metric: 5, imperial: 5 } };

/** Logs a glass of water or a spoon of sugar in one tap. Two taps are two glasses. */
export function QuickAdd({ metric, day, ...button }) {
  const { t } = useTranslation();
  const format = useFormat();
  const addIntake = useAddIntake(metric, day);
  const preset = PRESETS[metric][format.units];
  const amount = format.value(metric, preset);
  return (
    <Button
      kind="secondary"
      accent={accents[metric]}
      label={t('today.intake.plus', { amount })}
      spoken={t(`today.intake.add.${metric}`, { amount })}
      repeats
      onPress={() => addIntake(preset)}
      {...button}
    />
  );
}
