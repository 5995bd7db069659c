import { useCallback, useState } from 'react';
import { exchangesIn } from '#src/core/coach/thread.js';
import { monthOf, shiftDay } from '#src/core/days.js';
import { useToday } from '#src/shared/hooks/index.js';
import { useMonthSearch } from '#src/shared/hooks/useMonthSearch.js';

// Opening the screen reads this many months at most, however long the history is.
const OPENING_MONTHS = 2;

/** The newest exchanges, or null while they load. `showEarlier()` goes back to the next month that has any. */
export function useThread() {
  const today = useToday();
  const [passed, setPassed] = useState(null);
  const search = useCallback(
    async ({ months, read }) => {
      // Another device can be in a time zone where tomorrow has begun.
      const begun = months.filter((month) => month <= monthOf(shiftDay(today, 1)));
      const exchanges = [];
      for (const [index, month] of begun.entries()) {
        const inMonth = exchangesIn(await read([month]));
        exchanges.push(...inMonth);
        const isEnough = index + 1 >= OPENING_MONTHS && (!passed || (month < passed && inMonth.length > 0));
        if (isEnough && index + 1 < begun.length) return { exchanges, stoppedAt: month };
      }
      return { exchanges };
    },
    [today, passed],
  );
  const { found, searching } = useMonthSearch(search);
  return {
    exchanges: found?.exchanges ?? null,
    searching,
    showEarlier: found?.stoppedAt && (() => setPassed(found.stoppedAt)),
  };
}
