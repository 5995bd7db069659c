// What the user decided about each habit, and their note on it. They are a record each, under the id of the series.
import { useMemo } from 'react';
import { seriesOf } from '#src/core/experiments/rounds.js';
import { useRecordsOf } from '#src/shared/hooks/index.js';

const byId = (records, field) => new Map(records.map(({ id, data }) => [id, data[field]]));

/** A function from any round of a habit to its `{ decision, note }`. */
export function useDecisions() {
  const decisions = useRecordsOf('decision');
  const notes = useRecordsOf('decisionNote');
  return useMemo(() => {
    const [decided, noted] = [byId(decisions, 'decision'), byId(notes, 'note')];
    return (experiment) => ({ decision: decided.get(seriesOf(experiment)), note: noted.get(seriesOf(experiment)) });
  }, [decisions, notes]);
}

export const decisionWrite = (experiment, decision) => ({
  type: 'decision',
  id: seriesOf(experiment),
  data: { decision },
  deleted: !decision,
});

export const decisionNoteWrite = (experiment, note) => ({
  type: 'decisionNote',
  id: seriesOf(experiment),
  data: { note },
  deleted: !note,
});
