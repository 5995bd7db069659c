import { METRIC_NAMES } from '#src/core/metrics.js';
import { useFormat } from '../hooks/useFormat.js';
import { useOutcomes } from '../hooks/useSetting.js';
import { Choices } from './Choices.js';

/** Pick a built-in metric or an own outcome, or one of the given `keys`. `extra` options follow them. */
export function MetricChoices({ keys, extra = [], ...choices }) {
  const format = useFormat();
  const outcomes = useOutcomes();
  const options = (keys ?? [...METRIC_NAMES, ...outcomes.map(({ key }) => key)]).map((key) => ({
    value: key,
    label: format.name(key),
    icon: format.icon(key),
    accent: format.accent(key),
  }));
  return <Choices options={[...options, ...extra]} {...choices} />;
}
