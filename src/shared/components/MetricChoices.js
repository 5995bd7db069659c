import { useTranslation } from 'react-i18next';
import { METRIC_NAMES } from '../../core/metrics.js';
import { accents } from '../theme/index.js';
import { Choices } from './Choices.js';

/** Pick one of the ten metrics. `extra` options follow them. */
export function MetricChoices({ extra = [], ...choices }) {
  const { t } = useTranslation();
  const options = METRIC_NAMES.map((name) => ({
    value: name,
    label: t(`metrics.${name}`),
    icon: name,
    accent: accents[name],
  }));
  return <Choices options={[...options, ...extra]} {...choices} />;
}
