// Values typed for any metrics and days. They are kept while the user pages around, and saved together.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { clearingWrites, undoingWrite } from '#src/core/clearing.js';
import { monthOf } from '#src/core/days.js';
import { dayValueWrite } from '#src/core/outcomes.js';
import { dayValueId } from '#src/core/records/ids.js';
import { useAccount, useFormat, useUndoable } from '#src/shared/hooks/index.js';

export function useTypedDays() {
  const { t } = useTranslation();
  const { store } = useAccount();
  const format = useFormat();
  const { change } = useUndoable();
  const [typed, setTyped] = useState({});

  function read({ metric, text, isLogged }) {
    if (text.trim()) return format.readTyped(metric, text);
    return isLogged ? { error: t('data.entry.logged') } : {};
  }
  const entries = Object.entries(typed).map(([id, entry]) => ({ id, ...entry, ...read(entry) }));

  return {
    count: entries.length,
    firstWrong: entries.find(({ error }) => error),
    entryFor: (metric, date) => entries.find(({ id }) => id === dayValueId(metric, date)),

    /** Typing what `reading` already holds is no change, unless it confirms a part day as the whole one. */
    type({ metric, date, text, reading }) {
      const id = dayValueId(metric, date);
      const isSame = !reading?.partial && text === (reading ? format.typed(metric, reading.value) : '');
      const entry = { metric, date, text, isLogged: reading?.entries > 0 };
      setTyped(({ [id]: _, ...others }) => (isSame ? others : { ...others, [id]: entry }));
    },

    async save() {
      // The months that were typed in have been on show, so they are loaded.
      const heldAround = (date) => store.shelf(monthOf(date));
      const writes = entries.flatMap((entry) =>
        entry.value === undefined ? clearingWrites({ ...entry, held: heldAround(entry.date) }) : dayValueWrite(entry),
      );
      const undoWrites = writes.map((write) => undoingWrite(write, heldAround(write.data.date)));
      if (await change(writes, undoWrites, t('data.entry.saved'))) setTyped({});
    },
  };
}
