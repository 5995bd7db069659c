import { useState } from 'react';
import { shiftDay } from '#src/core/days.js';
import { useToday } from '#src/shared/hooks/index.js';
import { useDay } from './useDay.js';

const TREND_DAYS = 14;

/** The day that a detail screen shows, with the two weeks up to it. It follows today until another is picked. */
export function useDetailDay() {
  const today = useToday();
  const [picked, setPicked] = useState(null);
  const day = picked ?? today;
  const picker = { value: day, max: today, onChange: (next) => setPicked(next === today ? null : next) };
  return { day, picker, facts: useDay(day, shiftDay(day, 1 - TREND_DAYS)) };
}
