// Finds the tables among a file's rows. A file may have titles, several sections, or its header again on each page.
import { METRIC_NAMES } from '../../metrics.js';
import { unitNamed } from '../amountUnits.js';
import { enforceLimit } from '../HistoryError.js';
import { isDate, isFilled, minutesIn, splitAmount } from './cells.js';
import { isKnownName, isSummaryLabel } from './columnNames.js';

const NAMES_TRIED = 6;

// "7d Avg" starts with a number, but is a name.
const isValue = (cell) => isDate(cell) || minutesIn(cell) !== null || isQuantity(splitAmount(cell));
const isQuantity = (amount) => amount !== null && (amount.suffix === '' || isUnit(amount.suffix));
const isUnit = (cell) => METRIC_NAMES.some((metric) => unitNamed(metric, cell));
const isTitle = (cells) => cells.filter(Boolean).length === 1 && !cells.some(isValue);

function isHeader(cells, nextRow, table) {
  if (cells.length < 2 || cells.some(isDate)) return false;
  const next = nextRow?.cells() ?? [];
  const names = cells.filter(isFilled);
  const known = names
    .slice(0, NAMES_TRIED)
    .filter((name) => isKnownName(name) && !(name === names[0] && isSummaryLabel(name))).length;
  if (known >= 2) return true;
  if (cells.some(isValue) || !next.some(isValue)) return false;
  // Garmin leaves the dates unnamed.
  if (!table) return names.length > 1 || cells[0] === '';
  // Further down, names must stand over every value, which a remark between two days does not.
  return next.every((cell, index) => !isFilled(cell) || isFilled(cells[index]));
}

/** `[{ title, names, rows }]`. What stands above the first header is a title; a file without any has null for names. */
export async function findTables(rows, pace) {
  const [tables, above] = [[], []];
  let [table, titles, columnCount] = [null, [], 0];
  await pace.each(rows, (row, index) => {
    const cells = row.cells();
    if (table?.rows.length === 0 && cells.some(isUnit) && cells.slice(1).filter(isFilled).every(isUnit)) {
      table.names = table.names.map((name, at) => (isUnit(cells[at] ?? '') ? `${name} (${cells[at]})` : name));
    } else if (isHeader(cells, rows[index + 1], table)) {
      const header = cells.join('\n').trimEnd();
      const title = titles.pop()?.cells().find(Boolean) ?? '';
      table = tables.find((earlier) => earlier.header === header && (title === '' || title === earlier.title));
      if (!table) {
        columnCount += cells.length;
        enforceLimit('csvColumnsInAll', columnCount);
        table = { header, title, names: cells, rows: [] };
        tables.push(table);
      }
      titles = [];
    } else if (isTitle(cells)) {
      titles.push(row);
    } else {
      (table?.rows ?? above).push(...titles.splice(0), row);
    }
  });
  if (!table) return [{ title: '', names: null, rows }];
  table.rows = table.rows.concat(titles);
  // Days above the first header have lost their own, and must not pass for a title.
  const strays = above.filter(
    (row) => row.cells().some(isDate) && row.cells().some((cell) => isQuantity(splitAmount(cell))),
  );
  return strays.length > 1 ? [{ title: '', names: null, rows: strays }, ...tables] : tables;
}
