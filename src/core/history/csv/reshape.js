// Turns the sheets that are not laid out with a row for each day into ones that are.
import { enforceLimit } from '../HistoryError.js';
import { nameKey } from './columnNames.js';
import { Row } from './Row.js';

/** One day, with names down the first column. A name that comes again is a detail of the first. */
function turnUpright(rows) {
  const values = new Map();
  for (const cells of rows.map((row) => row.cells()))
    if (cells[1] && !values.has(cells[0])) values.set(cells[0], cells[1]);
  return [{ title: '', names: [...values.keys()], rows: [new Row(null, [...values.values()])] }];
}

/** A row for each value: each name becomes a table of its own. */
function splitByName(rows, columns, header) {
  const keys = header.names.map(nameKey);
  const [dayAt, nameAt, valueAt] = [columns.day, columns.name, columns.value].map((name) =>
    keys.indexOf(nameKey(name)),
  );
  const tables = new Map();
  for (const row of rows) {
    const [name, value] = [row.cell(nameAt), row.cell(valueAt)];
    if (row.line <= header.line || !name || !value) continue;
    if (!tables.has(name)) tables.set(name, { title: '', names: [header.names[dayAt], name], rows: [] });
    tables.get(name).rows.push(new Row(row.line, [row.cell(dayAt), value]));
    enforceLimit('csvColumns', tables.size);
  }
  return [...tables.values()];
}

/** The tables of a layout that needs reshaping, or null. */
export function reshapedTables(rows, layout) {
  const { sideways, long } = layout?.table.sheet ?? {};
  if (sideways) return turnUpright(rows);
  return long ? splitByName(rows, long, layout.header) : null;
}
