// Tells which maker's table a file is, by its name in a zip and by its columns.
import { nameKey } from '../csv/columnNames.js';
import { SEPARATORS, openingRows } from '../csv/rows.js';
import { MAKERS } from './makers/index.js';

const LINES_TRIED = 12;
const JSON_ROWS_TRIED = 500;

/**
 * @typedef {object} Layout
 * @property {import('./makers/index.js').Maker} maker
 * @property {import('./makers/index.js').Table} table
 * @property {number} rank A lower one is trusted more.
 * @property {{ separator: string, line: number, names: string[] }} [header] Where the names stand in a CSV.
 */

const keysByList = new Map();

/** The names of a comma-separated list, as `nameKey` gives them. */
function keysOf(list) {
  if (!keysByList.has(list))
    keysByList.set(
      list,
      list.split(',').map((name) => nameKey(name.trim())),
    );
  return keysByList.get(list);
}

const LAYOUTS = MAKERS.flatMap((maker) => maker.tables.map((table) => ({ maker, table }))).map((layout, rank) => ({
  ...layout,
  rank,
}));

export const layoutByName = (name) =>
  LAYOUTS.find(({ table }) => !table.unused && !table.onlyAlone && table.file?.test(name));

function fits({ table }, keys, titles) {
  const isNamed = !table.needsName || titles.some((title) => table.file.test(title));
  return isNamed && table.has.every((list) => keysOf(list).some((key) => keys.has(key)));
}

/** The layout of a CSV that starts with `opening`. A line above its header may name it, as its file name does. */
export function layoutOfCsv(opening, fileName) {
  const matches = [];
  for (const separator of SEPARATORS.filter((candidate) => opening.includes(candidate))) {
    const titles = [fileName];
    for (const { line, cells } of openingRows(opening, separator, LINES_TRIED)) {
      const keys = new Set(cells.length > 1 ? cells.map(nameKey) : []);
      const layout = keys.size > 0 && LAYOUTS.find((candidate) => fits(candidate, keys, titles));
      if (layout) matches.push({ ...layout, header: { separator, line, names: cells } });
      if (layout && !layout.table.unused) break;
      titles.push(cells[0]);
    }
  }
  // An exact table says more than a sign of its maker.
  const vagueness = ({ table }) => (table.unused ? 1 : table.sheet ? 2 : 0);
  return matches.sort((a, b) => vagueness(a) - vagueness(b) || a.rank - b.rank)[0];
}

/** The layout of a sheet with these column names. */
export function sheetWith(names) {
  const keys = new Set(names.map(nameKey));
  return LAYOUTS.find((layout) => layout.table.sheet && fits(layout, keys, []));
}

export function layoutOfJson(rows, fileName) {
  const fields = new Set();
  for (const row of [...rows.slice(0, JSON_ROWS_TRIED), ...rows.slice(-1)]) {
    for (const [field, value] of Object.entries(row)) {
      fields.add(field);
      const isRecord = value && typeof value === 'object' && !Array.isArray(value);
      if (isRecord) for (const inner of Object.keys(value)) fields.add(`${field}.${inner}`);
    }
  }
  const keys = new Set([...fields].map(nameKey));
  return LAYOUTS.find((layout) => layout.table.values && fits(layout, keys, [fileName]));
}
