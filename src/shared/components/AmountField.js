import { Platform } from 'react-native';
import { useFormat } from '../hooks/useFormat.js';
import { Field } from './Field.js';

// A duration may need a colon, which only iOS offers on a number pad.
const DURATION_KEYS = Platform.select({
  ios: { keyboardType: 'numbers-and-punctuation' },
  default: { inputMode: 'text' },
});

/** A field for an amount of a metric, in the user's units. `format.readTyped` reads what was typed. */
export function AmountField({ metric, ...field }) {
  const format = useFormat();
  const keys = format.describe(metric).typedAs === 'hours' ? DURATION_KEYS : { inputMode: 'decimal' };
  return <Field unit={format.typedUnit(metric)} autoComplete="off" maxLength={20} {...keys} {...field} />;
}
