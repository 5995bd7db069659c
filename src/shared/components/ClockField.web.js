import { useState } from 'react';
import { unstable_createElement as createElement } from 'react-native';
import { FIRST_DAY, LAST_DAY, isDay } from '#src/core/days.js';
import { enlarged, surfaces, type } from '../theme/index.js';
import { Labelled, fieldBox } from './Field.js';

export function ClockField({ mode, label, value, onChange, min = FIRST_DAY, max = LAST_DAY, ...frame }) {
  // While a date is being typed it passes through values such as the year 0002, which the caller never sees.
  const [halfTyped, setHalfTyped] = useState(null);
  const isDate = mode === 'date';
  function change({ target: { value: typed } }) {
    const isWhole = isDate ? isDay(typed) && typed >= min && typed <= max : typed !== '';
    setHalfTyped(isWhole ? null : typed);
    if (isWhole) onChange(typed);
  }
  return (
    <Labelled label={label} {...frame}>
      {createElement('input', {
        type: mode,
        value: halfTyped ?? value,
        ...(isDate && { min, max }),
        'aria-label': label,
        onChange: change,
        onBlur: () => setHalfTyped(null),
        style: [
          surfaces.well,
          fieldBox,
          enlarged(type.body),
          { width: '100%', boxSizing: 'border-box', borderStyle: 'solid' },
        ],
      })}
    </Labelled>
  );
}
