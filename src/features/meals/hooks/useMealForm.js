import { useMemo, useState } from 'react';
import { localDay, localTime } from '#src/core/days.js';
import { ITEM_AMOUNTS, eatenOn, readItem } from '#src/core/meals.js';
import { useFormat } from '#src/shared/hooks/index.js';

function rowOf(item, key, locale) {
  const digits = (amount) => amount?.toLocaleString(locale, { useGrouping: false, maximumFractionDigits: 2 }) ?? '';
  const amounts = ITEM_AMOUNTS.map((field) => [field, digits(item[field])]);
  // What a later version stored in the item passes through the form.
  const unknown = Object.entries(item).filter(([field]) => field !== 'name' && !ITEM_AMOUNTS.includes(field));
  return { key, name: item.name ?? '', ...Object.fromEntries(amounts), unknown: Object.fromEntries(unknown) };
}

const nextKey = (rows) => Math.max(...rows.map(({ key }) => key)) + 1;

const whenNow = () => ({ date: localDay(), time: localTime(new Date()) });

/**
 * The form follows the stored meal until the user changes it. After that, nothing that arrives replaces their text.
 * A meal that `isNow` was eaten when the typing began, however long the form stood empty before.
 */
export function useMealForm({ date, eatenAt, items }, isNow) {
  const { locale, decimalMark } = useFormat();
  const [typedRows, setTypedRows] = useState(null);
  const [typedWhen, setTypedWhen] = useState(null);
  const [checks, setChecks] = useState(0);
  const [isAhead, setAhead] = useState(false);
  const storedRows = useMemo(
    () => (items.length > 0 ? items : [{}]).map((item, index) => rowOf(item, index, locale)),
    [items, locale],
  );
  const rows = typedRows ?? storedRows;
  const readings = rows.map((row) => readItem(row, decimalMark()));
  const firstWrong = readings.findIndex(({ problems }) => Object.keys(problems).length > 0);
  const typedItems = readings.map(({ item }, index) => ({ ...rows[index].unknown, ...item }));
  const marksRows = checks > 0 && firstWrong >= 0;

  function setRows(next) {
    setTypedRows(next);
    if (isNow && !typedWhen) setTypedWhen(whenNow());
  }

  return {
    rows: rows.map((row, index) => ({
      ...row,
      problems: marksRows ? readings[index].problems : {},
      isFirstWrong: index === firstWrong,
    })),
    items: typedItems,
    when: typedWhen ?? (isNow ? whenNow() : { date, time: localTime(eatenAt) }),
    checks,
    /** The name of the words for what keeps the meal from being saved. */
    problem: (marksRows && 'checkFields') || (isAhead && 'ahead'),
    isTakenOver: typedRows !== null,
    isChanged: (typedWhen !== null && !isNow) || JSON.stringify(rows) !== JSON.stringify(storedRows),
    takeOver: () => setRows(rows),
    setWhen(next) {
      setTypedWhen(next);
      setAhead(false);
    },
    change: (key, texts) => setRows(rows.map((row) => (row.key === key ? { ...row, ...texts } : row))),
    /** Returns the function that puts the row back. */
    remove(key) {
      const index = rows.findIndex((row) => row.key === key);
      setRows(rows.filter((row) => row.key !== key));
      return () =>
        setTypedRows((now) => [...now.slice(0, index), { ...rows[index], key: nextKey(now) }, ...now.slice(index)]);
    },
    add() {
      setChecks(0);
      setRows([...rows, rowOf({}, nextKey(rows), locale)]);
    },
    /** The changes to save, or null after marking what is wrong. */
    read() {
      const eaten = typedWhen ? eatenOn(typedWhen, new Date()) : {};
      setChecks(checks + 1);
      setAhead(!eaten);
      return eaten && firstWrong < 0 ? { items: typedItems, ...eaten } : null;
    },
  };
}
