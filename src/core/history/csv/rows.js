// Text into rows of cells, each with the line that it starts on.
import Papa from 'papaparse';
import { HistoryError, enforceLimit } from '../HistoryError.js';
import { KB, MB } from '../limits.js';
import { cleanCell, isDate } from './cells.js';
import { isKnownName } from './columnNames.js';
import { Row } from './Row.js';

// On a tie the comma loses, since it also stands inside dates and numbers.
export const SEPARATORS = ['\t', ';', '|', ','];
const BLOCK = { usual: 32 * KB, longest: MB };
const TRIAL = { length: 32 * KB, rows: 100, cells: 20 };

const withPlainBreaks = (text) => text.replace(/\r\r?\n|\r/g, '\n');

function parse(text, delimiter, options) {
  // Papa sees a quote only straight after the separator.
  const tight = text.includes(' "') ? text.replace(new RegExp(`(^|[${delimiter}]) +"`, 'gm'), '$1"') : text;
  return Papa.parse(tight, { delimiter, newline: '\n', ...options });
}

/** The first `count` lines as `{ line, cells }`, without the empty ones. Makes do with text that stops anywhere. */
export function openingRows(opening, separator, count) {
  const { data } = parse(withPlainBreaks(opening), separator, { preview: count });
  const rows = [];
  let line = 1;
  for (const raw of data) {
    const cells = raw.map(cleanCell);
    if (cells.some(Boolean)) rows.push({ line, cells });
    line += raw.join('').split('\n').length;
  }
  return rows;
}

// Papa's own guess counts cells, which titles, sections and decimal commas mislead. The right separator is the one
// that sets dates and column names free.
function findSeparator(opening) {
  const isTelling = (cell) => isDate(cell) || isKnownName(cell);
  const scores = SEPARATORS.map((separator) => {
    const rows = openingRows(opening, separator, TRIAL.rows);
    return rows.filter(({ cells }) => cells.length > 1 && cells.slice(0, TRIAL.cells).some(isTelling)).length;
  });
  if (Math.max(...scores) === 0) throw new HistoryError('no_dates');
  return SEPARATORS[scores.indexOf(Math.max(...scores))];
}

// A block ends at a line break. One that ends inside quotation marks is tried again at twice the length.
function parseBlock(text, at, separator, quotes) {
  for (let length = BLOCK.usual; ; length *= 2) {
    const end = text.indexOf('\n', at + length) + 1 || text.length;
    const block = text.slice(at, end);
    const { data, errors } = parse(block, separator, quotes ? {} : { fastMode: true });
    if (errors.length === 0 || end === text.length || length >= BLOCK.longest) {
      if (errors.length === 0 && block.endsWith('\n')) data.pop();
      return { data, faultyRow: errors[0]?.row, end, hasQuotes: quotes && block.includes('"') };
    }
  }
}

/** Each row as `{ line, at, cells }`, with its cells as written. `at` is about where it stands in the text. */
export function* rowsOf(written, separator, { quotes = true } = {}) {
  const text = written.includes('\r') ? withPlainBreaks(written) : written;
  for (let [at, line] = [0, 1]; at < text.length;) {
    const { data, faultyRow, end, hasQuotes } = parseBlock(text, at, separator, quotes);
    for (let index = 0; index < data.length; index++) {
      if (index === faultyRow) throw new HistoryError('open_quote', { line });
      const cells = data[index];
      yield { line, at, cells };
      line += hasQuotes ? cells.join('').split('\n').length : 1;
    }
    at = end;
  }
}

function checkLines(text) {
  for (let [at, count] = [0, 1]; at < text.length; count++) {
    const next = text.indexOf('\n', at) + 1 || text.length;
    enforceLimit('csvLineLength', next - at);
    enforceLimit('csvRows', count);
    at = next;
  }
}

/** `{ rows, separator }`, with a Row for each that is not empty. */
export async function readRows(written, pace, knownSeparator) {
  const text = withPlainBreaks(written);
  checkLines(text);
  const separator = knownSeparator ?? findSeparator(text.trimStart().slice(0, TRIAL.length));
  const rows = [];
  let cellCount = 0;
  await pace.each(rowsOf(text, separator), ({ line, at, cells }) => {
    cellCount += cells.length;
    enforceLimit('csvColumns', cells.length);
    enforceLimit('csvCells', cellCount);
    const clean = cells.map(cleanCell);
    if (clean.some(Boolean)) rows.push(new Row(line, clean));
    pace.reach((0.3 * at) / text.length);
  });
  return { rows, separator };
}
