// A control character that a table has no use for. Any in a cell becomes a space.
const BETWEEN = '\u001f';

/** A table's row, held as one text. A string for each cell would take four times the memory. */
export class Row {
  constructor(line, cells) {
    this.line = line;
    this.width = cells.length;
    this.text = cells.map((cell) => (cell.includes(BETWEEN) ? cell.replaceAll(BETWEEN, ' ') : cell)).join(BETWEEN);
  }

  cells() {
    return this.text.split(BETWEEN);
  }

  /** Empty past the row's end. */
  cell(index) {
    if (index >= this.width) return '';
    const { text } = this;
    let start = 0;
    for (let passed = 0; passed < index; passed++) start = text.indexOf(BETWEEN, start) + 1;
    return text.slice(start, index === this.width - 1 ? text.length : text.indexOf(BETWEEN, start));
  }
}
