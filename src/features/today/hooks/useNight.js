import { useState } from 'react';
import { shiftDay } from '#src/core/days.js';
import { clocksNear } from '#src/core/sleep.js';
import { useRecordsBetween, useToday } from '#src/shared/hooks/index.js';

const SUGGESTED_FROM_DAYS = 60;

/**
 * The night on the sleep screen, and its `clocks`: those that were edited, else its own, else the user's nearest.
 * It follows last night past midnight until another is picked or a time is changed.
 */
export function useNight() {
  const lastNight = shiftDay(useToday(), -1);
  const [{ picked, edited }, setChoice] = useState({});
  const date = picked ?? lastNight;
  const around = useRecordsBetween(shiftDay(date, -SUGGESTED_FROM_DAYS), shiftDay(date, SUGGESTED_FROM_DAYS));
  return {
    date,
    lastNight,
    clocks: edited ?? (around && clocksNear(date, around)),
    isEdited: Boolean(edited),
    edit: (clocks) => setChoice({ picked: date, edited: clocks }),
    show: (next) => setChoice({ picked: next === lastNight ? null : next }),
  };
}
