// Values typed for any metrics and days. They are kept while the user pages around, and saved together.
import { useState } from 'react';
import { dayValueId } from '../../../core/records/ids.js';
import { useFormat, useSave } from '../../../shared/hooks/index.js';

export function useTypedDays() {
  const format = useFormat();
  const saveWrites = useSave();
  const [typed, setTyped] = useState({});
  const entries = Object.entries(typed).map(([id, entry]) => ({
    id,
    ...entry,
    ...(entry.text.trim() && format.readTyped(entry.metric, entry.text)),
  }));

  return {
    count: entries.length,
    firstWrong: entries.find(({ error }) => error),
    entryFor: (metric, date) => entries.find(({ id }) => id === dayValueId(metric, date)),

    /** `shown` is what the field held before, so typing it back is no change. */
    type({ metric, date, text, shown }) {
      const id = dayValueId(metric, date);
      setTyped(({ [id]: _, ...others }) => (text === shown ? others : { ...others, [id]: { metric, date, text } }));
    },

    async save() {
      const writes = entries.map(({ id, metric, date, value }) => ({
        type: 'correction',
        id,
        data: { date, metric, value },
        deleted: value === undefined,
      }));
      const saved = await saveWrites(writes);
      if (saved) setTyped({});
      return saved;
    },
  };
}
