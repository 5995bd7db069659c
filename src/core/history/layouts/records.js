// A maker's CSV or JSON as one kind of thing: `rows`, and `column(names)`, which gives a function from a row to its
// cell. `names` is a list with commas between them, of which the first that exists counts. "a.b" is a field inside "a".
import { cleanCell } from '../csv/cells.js';
import { nameKey } from '../csv/columnNames.js';
import { rowsOf } from '../csv/rows.js';
import { HistoryError } from '../HistoryError.js';

const isRecord = (value) => value !== null && typeof value === 'object';
const pathsOf = (names) => names.split(',').map((name) => name.trim().split('.'));

/** The rows of a JSON file: the file itself, or its only list. */
export function listIn(json) {
  const lists = Array.isArray(json) ? [json] : Object.values(json).filter(Array.isArray);
  return lists.length === 1 ? lists[0].filter(isRecord) : [];
}

export function jsonRecords(rows, { each }) {
  const spread = (row) => (Array.isArray(row[each]) ? row[each].map((item) => ({ ...row, ...item })) : []);
  const all = each ? rows.flatMap(spread) : rows;
  function column(names) {
    const paths = pathsOf(names);
    return (row) => {
      for (const path of paths) {
        const value = path.length === 1 ? row[path[0]] : row[path[0]]?.[path[1]];
        if (value !== undefined && value !== null) return value;
      }
      return '';
    };
  }
  return { rows: all, column, noteOn: () => '', shareDone: (_, count) => count / all.length };
}

function fieldIn(text, field) {
  try {
    return JSON.parse(text)?.[field] ?? '';
  } catch {
    return text;
  }
}

function* bodyRows(text, { separator, line, names }, { loose }) {
  let last = null;
  for (const row of rowsOf(text, separator, { quotes: loose !== 'quotes' })) {
    if (row.line <= line || (names[0] !== '' && row.cells[0] === names[0])) continue;
    row.isShifted =
      !loose && row.cells.length > names.length && row.cells.slice(names.length).some((cell) => cell.trim());
    last = row;
    yield row;
  }
  const filledNames = names.filter(Boolean).length;
  // A file that stops in the middle of a row would turn 7300 steps into 73.
  const isShort = last?.cells.length < filledNames && /^\W*\w*\d/.test(last.cells[0]);
  if (!loose && isShort && !/[\r\n]$/.test(text)) throw new HistoryError('cut_off');
}

export function csvRecords(text, { header, table }) {
  const keys = header.names.map(nameKey);
  const find = (names) =>
    pathsOf(names)
      .map(([name, field]) => ({ index: keys.indexOf(nameKey(name)), field }))
      .find(({ index }) => index !== -1);
  function column(names) {
    const { index, field } = find(names) ?? {};
    if (index === undefined) return () => '';
    const cell = ({ cells }) => cleanCell(cells[index] ?? '');
    if (table.loose === 'quotes') return (row) => cell(row).replace(/^"|"$/g, '');
    return field ? (row) => fieldIn(cell(row), field) : cell;
  }
  return {
    rows: bodyRows(text, header, table),
    column,
    noteOn: (names) => /\((.*)\)/.exec(header.names[find(names)?.index] ?? '')?.[1] ?? '',
    shareDone: (row) => row.at / text.length,
  };
}
