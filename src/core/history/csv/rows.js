// Text into rows of cells, each with the line that it starts on.
import Papa from 'papaparse';
import { HistoryError, enforceLimit } from '../HistoryError.js';
import { KB } from '../limits.js';
import { cleanCell, isDate } from './cells.js';
import { isKnownName } from './columnNames.js';

// On a tie the comma loses, since it also stands inside dates and numbers.
const SEPARATORS = ['\t', ';', '|', ','];
const ROWS_AT_ONCE = 200;
const TRIAL = { length: 32 * KB, rows: 100, cells: 20 };

// Papa sees a quote only straight after the separator.
const tighten = (text, separator) => text.replace(new RegExp(`(^|[${separator}]) +"`, 'gm'), '$1"');

const parse = (text, delimiter, preview) => Papa.parse(text, { delimiter, preview, newline: '\n', fastMode: false });

// Papa's own guess counts cells, which titles, sections and decimal commas mislead. The right separator is the one
// that sets dates and column names free.
function findSeparator(text) {
  const isTelling = (cell) => isDate(cell) || isKnownName(cell);
  const scores = SEPARATORS.map((separator) => {
    const { data } = parse(tighten(text.slice(0, TRIAL.length), separator), separator, TRIAL.rows);
    return data.filter((cells) => cells.length > 1 && cells.slice(0, TRIAL.cells).map(cleanCell).some(isTelling))
      .length;
  });
  if (Math.max(...scores) === 0) throw new HistoryError('no_dates');
  return SEPARATORS[scores.indexOf(Math.max(...scores))];
}

function checkLines(text) {
  for (let [at, count] = [0, 1]; at < text.length; count++) {
    const next = text.indexOf('\n', at) + 1 || text.length;
    enforceLimit('csvLineLength', next - at);
    enforceLimit('csvRows', count);
    at = next;
  }
}

/** `{ rows: [{ line, cells }], separator }`, without the empty rows. */
export async function readRows(written, pace) {
  const text = written.replace(/\r\r?\n|\r/g, '\n');
  checkLines(text);
  const separator = findSeparator(text.trimStart());
  const rows = [];
  let [line, cellCount] = [1, 0];
  for (let rest = tighten(text, separator); rest !== '';) {
    const { data, errors, meta } = parse(rest, separator, ROWS_AT_ONCE);
    await pace.map(data, (raw, index) => {
      if (errors.some(({ row }) => row === index)) throw new HistoryError('open_quote', { line });
      enforceLimit('csvColumns', raw.length);
      enforceLimit('csvCells', (cellCount += raw.length));
      const cells = raw.map(cleanCell);
      if (cells.some(Boolean)) rows.push({ line, cells });
      line += raw.join('').split('\n').length;
    });
    rest = data.length < ROWS_AT_ONCE ? '' : rest.slice(meta.cursor);
    pace.fraction = 0.3 * (1 - rest.length / text.length);
  }
  return { rows, separator };
}
