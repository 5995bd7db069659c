// Records as the device stores them: a table for each shape of record, by column, deflated, in base64.
// Like values lie together and instants become small differences, which keeps ten years under 3 MB.
import { fromByteArray, toByteArray } from 'base64-js';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

const isoOf = (ms) => new Date(ms).toISOString();
const isInstant = (value) => typeof value === 'string' && value.length === 24 && new Date(value).toJSON() === value;

function toTable(records, fields) {
  const stamps = records.map(({ updatedAt }) => Date.parse(updatedAt));
  const toColumn = (field) => {
    const values = records.map(({ data }) => data[field]);
    return values.every(isInstant)
      ? { field, offsets: values.map((iso, row) => Date.parse(iso) - stamps[row]) }
      : { field, values };
  };
  return {
    type: records[0].type,
    deleted: records[0].deleted,
    ids: records.map(({ id }) => id),
    steps: stamps.map((stamp, row) => stamp - (stamps[row - 1] ?? 0)),
    columns: fields.map(toColumn),
  };
}

function fromTable({ type, deleted, ids, steps, columns }) {
  let stamp = 0;
  return ids.map((id, row) => {
    stamp += steps[row];
    const data = {};
    for (const { field, offsets, values } of columns) data[field] = offsets ? isoOf(stamp + offsets[row]) : values[row];
    return { type, id, data, updatedAt: isoOf(stamp), deleted };
  });
}

export function packRecords(records) {
  const shapes = new Map();
  const order = records.map((record) => {
    const fields = Object.keys(record.data).filter((field) => record.data[field] !== undefined);
    const key = JSON.stringify([record.type, record.deleted, fields]);
    if (!shapes.has(key)) shapes.set(key, { index: shapes.size, fields, rows: [] });
    shapes.get(key).rows.push(record);
    return shapes.get(key).index;
  });
  const tables = [...shapes.values()].map(({ rows, fields }) => toTable(rows, fields));
  return fromByteArray(deflateSync(strToU8(JSON.stringify({ order, tables }))));
}

/** Throws when the text is not what `packRecords` wrote. */
export function unpackRecords(text) {
  const { order, tables } = JSON.parse(strFromU8(inflateSync(toByteArray(text))));
  const rows = tables.map((table) => fromTable(table).values());
  return order.map((index) => rows[index].next().value);
}
