import { SHAREABLE } from '#src/core/care/shareable.js';
import { Rows, SwitchRow } from '#src/shared/components/index.js';
import { useCareWording } from '../hooks/useCareWording.js';
import { lookOf } from './sharedData.js';

/** A switch for each of `offered`. `chosen` lists those that are on. */
export function SharePicker({ offered = SHAREABLE, chosen, onChange }) {
  const { t, nameOf, alertRule } = useCareWording();
  const reveals = { score: t('family.reveals.score'), alert: t('family.reveals.alert', alertRule) };
  if (offered.length === 0) return null;
  return (
    <Rows>
      {offered.map((choice) => (
        <SwitchRow
          key={choice}
          {...lookOf(choice)}
          title={nameOf(choice)}
          detail={reveals[choice]}
          on={chosen.includes(choice)}
          onChange={(on) => onChange(on ? [...chosen, choice] : chosen.filter((other) => other !== choice))}
        />
      ))}
    </Rows>
  );
}
