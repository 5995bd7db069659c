// Picks the top-level records out of the export's XML. A phone's engine has no JIT, so a parser that looks at each
// character takes minutes. This goes from one "<" to the next by native search, and takes apart only the tags of the
// few records that count. It also bears what iOS has written: broken DTDs, control characters and repeated attributes.
import { HistoryError, enforceLimit } from '../HistoryError.js';

const RECORD_DEPTH = 1;
const ROOT = /<HealthData[\s>]/;
const NAME = /[^\s/>]*/y;
const SPACE = 32;
const USUAL_START = '<Record type="';

function nameAt(text, at) {
  NAME.lastIndex = at;
  return NAME.exec(text)[0];
}

/** The attributes that stand between `from` and `to`. */
function attributesIn(text, from, to) {
  const found = { type: '', sourceName: '', device: '', unit: '', startDate: '', endDate: '', value: '', key: '' };
  for (let at = from, equals = text.indexOf('=', at); equals !== -1 && equals < to; equals = text.indexOf('=', at)) {
    let quote = equals + 1;
    while (text.charCodeAt(quote) <= SPACE) quote++;
    const end = text[quote] === '"' || text[quote] === "'" ? text.indexOf(text[quote], quote + 1) : -1;
    if (end === -1 || end > to) throw new HistoryError('damaged');
    const name = text.slice(at, equals).trim();
    const value = text.slice(quote + 1, end);
    // Comparing a name costs less than looking it up.
    if (name === 'type') found.type = value;
    else if (name === 'sourceName') found.sourceName = value;
    else if (name === 'device') found.device = value;
    else if (name === 'unit') found.unit = value;
    else if (name === 'value') found.value = value;
    else if (name === 'key') found.key = value;
    else if (name === 'startDate' && found.startDate === '') found.startDate = value;
    // iOS 16 wrote some end dates as a second startDate.
    else if (name === 'endDate' || name === 'startDate') found.endDate = value;
    at = end + 1;
  }
  return found;
}

/**
 * Calls `onRecord(metric, attributes, timeZone)` for each record whose type is in `types`, with entities left as written.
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
  lastType = {};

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
      this.onRecord(this.lastType.metric, this.record, this.timeZone);
      this.record = null;
    }
    return next;
  }

  open(text, at, end) {
    const name = text.startsWith(USUAL_START, at) ? 'Record' : nameAt(text, at + 1);
    const from = at + 1 + name.length;
    const depth = this.openTags.length;
    if (depth === 0 && name !== 'HealthData') throw new HistoryError('foreign');
    if (depth === RECORD_DEPTH && name === 'ExportDate') this.exportDate = attributesIn(text, from, end).value;
    else if (depth === RECORD_DEPTH && name === 'Record') this.openRecord(attributesIn(text, from, end));
    else if (this.record !== null && name === 'MetadataEntry') {
      const { key, value } = attributesIn(text, from, end);
      if (key === 'HKTimeZone') this.timeZone = value;
    }
    return name;
  }

  openRecord(attributes) {
    const { type } = attributes;
    if (type !== this.lastType.name) this.lastType = { name: type, metric: this.types.get(type) };
    if (this.lastType.metric === undefined) {
      this.unwantedStart = `${USUAL_START}${type}"`;
      return;
    }
    this.record = attributes;
    this.timeZone = '';
  }
}
