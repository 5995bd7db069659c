// The keys under which answers come back. Files with the same header share theirs, so that a year of monthly files is
// asked about once.
import { shorten } from '../Findings.js';

// Dates, and the "(1)" of a second download, differ between two exports of one device.
const VARYING = /\d{4}(?:[-_.T ]?\d\d?)*\d*|\d\d?[-_.]\d\d?[-_.]\d{2,4}|\(\d+\)/g;
const LONGEST_STEM = 50;

const numbered = (key, count, mark) => (count === 1 ? key : `${key}${mark}${count}`);

export class Naming {
  uses = new Map();
  keysByHeader = new Map();
  headers = new Map();
  fileCount = 0;

  columnKeys(title, names) {
    const header = [title, ...names].join('\n');
    if (!this.keysByHeader.has(header)) {
      const keys = names.map((whole) => {
        const name = shorten(whole);
        this.uses.set(name, (this.uses.get(name) ?? 0) + 1);
        return numbered(name, this.uses.get(name), '\t');
      });
      this.keysByHeader.set(header, keys);
    }
    return this.keysByHeader.get(header);
  }

  /** The keys of the next file's questions about its dates. */
  dateKeys(tables) {
    const header = tables.map(({ names }) => names?.join('\n')).join('\n\n');
    if (!this.headers.has(header)) this.headers.set(header, this.headers.size + 1);
    this.fileCount += 1;
    return {
      order: numbered('date_order', this.headers.get(header), ':'),
      year: numbered('year', this.fileCount, ':'),
    };
  }
}

/** What an unknown table's values are said to come from: the same for a later export, and not for another device's. */
export function sourceOf(fileName, columnName) {
  const stem = fileName
    .replace(/^.*\/|\.\w+$/g, '')
    .replace(VARYING, '')
    .replace(/[\s_.-]+/g, ' ')
    .trim();
  return `${stem.slice(0, LONGEST_STEM) || 'CSV'} (${columnName.slice(0, LONGEST_STEM)})`;
}
