// Picks the top-level records out of the export's XML. A phone's engine has no JIT, so a parser that looks at each
// character takes minutes. This goes from one "<" to the next by native search, and takes apart only the tags of the
// few records that count. It also bears what iOS has written: broken DTDs, control characters and repeated attributes.
import { HistoryError, enforceLimit } from '../HistoryError.js';

const RECORD_DEPTH = 1;
const ROOT = /<HealthData[\s>]/;
const NAME = /[^\s/>]*/y;
const USUAL_START = '<Record type="';
const ATTRIBUTE = /([\w:]+)\s*=\s*(["'])/g;

function nameAt(text, at) {
  NAME.lastIndex = at;
  return NAME.exec(text)[0];
}

function attributesOf(tag) {
  const found = { type: '', sourceName: '', device: '', unit: '', startDate: '', endDate: '', value: '', key: '' };
  ATTRIBUTE.lastIndex = 0;
  for (let match = ATTRIBUTE.exec(tag); match !== null; match = ATTRIBUTE.exec(tag)) {
    const end = tag.indexOf(match[2], ATTRIBUTE.lastIndex);
    if (end === -1) throw new HistoryError('damaged');
    // iOS 16 wrote some end dates as a second startDate.
    const name = match[1] === 'startDate' && found.startDate !== '' ? 'endDate' : match[1];
    if (found[name] === '') found[name] = tag.slice(ATTRIBUTE.lastIndex, end);
    ATTRIBUTE.lastIndex = end + 1;
  }
  return found;
}

/**
 * Calls `onRecord(attributes, timeZone)` for each record whose type is among `types`, with entities left as they are.
 * Records inside a Correlation are left out, since the export repeats them at the top level.
 */
export class RecordScanner {
  unread = '';
  started = false;
  openTags = [];
  record = null;
  timeZone = '';
  exportDate = '';
  // Records come grouped by type, so most start just as the last one that was passed over.
  unwantedStart = '\0';

  constructor(types, onRecord) {
    this.types = types;
    this.onRecord = onRecord;
  }

  write(piece) {
    const text = this.unread + piece;
    let at = this.started ? 0 : text.search(ROOT);
    this.started = at !== -1;
    while (this.started) {
      const next = this.takeTag(text, at);
      if (next === -1) break;
      at = next;
    }
    this.unread = text.slice(Math.max(at, 0));
    enforceLimit('xmlTagBytes', this.unread.length);
  }

  finish() {
    this.write('<');
    if (!this.started || this.openTags.length > 0 || this.unread !== '<') throw new HistoryError('cut_off');
  }

  /** Reads the tag at `at` and returns where the next starts, or -1 if that is not in `text` yet. */
  takeTag(text, at) {
    const sign = text[at + 1];
    const closing = text.indexOf(sign === '!' && text.startsWith('<!--', at) ? '-->' : '>', at);
    const next = closing === -1 ? -1 : text.indexOf('<', closing);
    if (next === -1 || sign === '!' || sign === '?') return next;
    if (sign === '/') {
      // An element that was never closed has swallowed the records after it.
      if (nameAt(text, at + 2) !== this.openTags.pop()) throw new HistoryError('damaged');
    } else {
      // A value may hold ">", so the tag ends at the last one.
      const end = text.lastIndexOf('>', next);
      const name = text.startsWith(this.unwantedStart, at) ? 'Record' : this.open(text, at, end);
      if (text[end - 1] !== '/') enforceLimit('xmlDepth', this.openTags.push(name));
    }
    if (this.record !== null && this.openTags.length === RECORD_DEPTH) {
      this.onRecord(this.record, this.timeZone);
      this.record = null;
    }
    return next;
  }

  open(text, at, end) {
    const name = nameAt(text, at + 1);
    const depth = this.openTags.length;
    if (depth === 0 && name !== 'HealthData') throw new HistoryError('foreign');
    if (depth === RECORD_DEPTH && name === 'ExportDate') this.exportDate = attributesOf(text.slice(at, end)).value;
    else if (depth === RECORD_DEPTH && name === 'Record') this.openRecord(text.slice(at, end));
    else if (this.record !== null && name === 'MetadataEntry') {
      const { key, value } = attributesOf(text.slice(at, end));
      if (key === 'HKTimeZone') this.timeZone = value;
    }
    return name;
  }

  openRecord(tag) {
    const attributes = attributesOf(tag);
    if (this.types.has(attributes.type)) [this.record, this.timeZone] = [attributes, ''];
    else this.unwantedStart = `${USUAL_START}${attributes.type}"`;
  }
}
