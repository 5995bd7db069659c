import { useMemo, useState } from 'react';
import { localInstant, localTime } from '../../../core/days.js';
import { ITEM_AMOUNTS, readItem } from '../../../core/meals.js';
import { useFormat } from '../../../shared/hooks/index.js';

function rowOf(item, key, locale) {
  const digits = (amount) => amount?.toLocaleString(locale, { useGrouping: false, maximumFractionDigits: 2 }) ?? '';
  const amounts = ITEM_AMOUNTS.map((field) => [field, digits(item[field])]);
  return { key, name: item.name ?? '', ...Object.fromEntries(amounts) };
}

/** The form follows the stored meal until the user changes it. After that, nothing that arrives replaces their text. */
export function useMealForm({ date, eatenAt, items }) {
  const { locale } = useFormat();
  const [typedRows, setTypedRows] = useState(null);
  const [typedTime, setTypedTime] = useState(null);
  const [checked, setChecked] = useState(false);
  const storedRows = useMemo(
    () => (items.length > 0 ? items : [{}]).map((item, index) => rowOf(item, index, locale)),
    [items, locale],
  );
  const rows = typedRows ?? storedRows;
  const readings = rows.map(readItem);
  const isValid = readings.every(({ problems }) => Object.keys(problems).length === 0);
  const typedItems = readings.map(({ item }) => item);

  return {
    rows: rows.map((row, index) => ({ ...row, problems: checked ? readings[index].problems : {} })),
    items: typedItems,
    time: typedTime ?? localTime(eatenAt),
    isTakenOver: typedRows !== null,
    isChanged: typedTime !== null || JSON.stringify(rows) !== JSON.stringify(storedRows),
    showsProblems: checked && !isValid,
    takeOver: () => setTypedRows(rows),
    setTime: setTypedTime,
    change: (key, texts) => setTypedRows(rows.map((row) => (row.key === key ? { ...row, ...texts } : row))),
    remove: (key) => setTypedRows(rows.filter((row) => row.key !== key)),
    add() {
      setChecked(false);
      setTypedRows([...rows, rowOf({}, rows.at(-1).key + 1, locale)]);
    },
    /** The changes to save, or null after marking what is wrong. */
    read() {
      setChecked(true);
      if (!isValid) return null;
      return { items: typedItems, eatenAt: typedTime ? localInstant(date, typedTime).toISOString() : eatenAt };
    },
  };
}
