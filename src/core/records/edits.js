// The last write wins for each record, so what people change apart must not share one. A change to one aspect of an
// undated thing, such as an experiment's words or its start, is an `edit` record, which readers find folded in.
export const EDITABLE_TYPES = ['experiment', 'outcome'];

/** The write that sets `changes` on a record. Edits of one `aspect` replace each other; a null removes its field. */
export const editWrite = ({ type, id }, aspect, changes) => ({
  type: 'edit',
  id: `${id}:${aspect}`,
  data: { targetType: type, targetId: id, changes },
});

export const targetKey = ({ data }) => `${data.targetType}/${data.targetId}`;

/** `record` as its own `edits` leave it. */
export function withEdits(record, edits) {
  if (edits.length === 0) return record;
  const inOrder = [...edits].sort((a, b) => (a.id < b.id ? -1 : 1));
  const fields = Object.assign({}, record.data, ...inOrder.map(({ data }) => data.changes));
  return { ...record, data: Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null)) };
}

/** Live `records` without the edits among them, which are folded into their targets. */
export function foldEdits(records) {
  const byTarget = new Map();
  for (const edit of records.filter(({ type }) => type === 'edit')) {
    if (!byTarget.has(targetKey(edit))) byTarget.set(targetKey(edit), []);
    byTarget.get(targetKey(edit)).push(edit);
  }
  if (byTarget.size === 0) return records;
  return records
    .filter(({ type }) => type !== 'edit')
    .map((record) => withEdits(record, byTarget.get(`${record.type}/${record.id}`) ?? []));
}
