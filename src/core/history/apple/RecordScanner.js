// Picks the top-level records out of the export's XML. htmlparser2 is used because it is lenient: iOS has written
// broken DTDs, control characters and repeated attributes. It never expands a DTD's entities or fetches anything.
// Its tokenizer reports positions, not strings, so the many records that we pass over cost no copying.
import { Tokenizer } from 'htmlparser2';
import { HistoryError, enforceLimit } from '../HistoryError.js';

// Most of an export's entities are in text that nobody reads, so they are decoded only where needed.
export const XML_OPTIONS = { xmlMode: true, decodeEntities: false };
const RECORD_DEPTH = 2;

/** The tokenizer calls every one of these without looking whether it is there. */
export class IgnoreTokens {
  onattribdata() {}
  onattribend() {}
  onattribname() {}
  oncdata() {}
  onclosetag() {}
  oncomment() {}
  ondeclaration() {}
  onopentagend() {}
  onopentagname() {}
  onprocessinginstruction() {}
  onselfclosingtag() {}
  ontext() {}
}

const blankRecord = () => ({
  type: undefined,
  sourceName: '',
  device: '',
  unit: '',
  startDate: '',
  endDate: '',
  value: '',
  timeZone: '',
  key: '',
  keyValue: '',
});

/**
 * Calls `onRecord` with the raw attributes of each record whose type is a key of `types`; `type` becomes the value
 * there. Records inside a Correlation are left out, since the export repeats them at the top level.
 */
export class RecordScanner extends IgnoreTokens {
  tokenizer = new Tokenizer(XML_OPTIONS, this);
  // The text from the latest tag on, and where in the file it starts.
  window = '';
  windowStart = 0;
  tagStart = 0;
  valueStart = 0;
  attribute = '';
  openTags = [];
  record = null;
  lastTypeName = '';
  lastType = undefined;
  exportDate = '';

  constructor(types, onRecord) {
    super();
    this.types = types;
    this.onRecord = onRecord;
  }

  write(text) {
    const kept = this.window.slice(this.tagStart - this.windowStart);
    enforceLimit('xmlTagBytes', kept.length);
    this.window = kept + text;
    this.windowStart = this.tagStart;
    this.tokenizer.write(text);
  }

  finish() {
    if (this.tagStart === 0 || this.openTags.length > 0) throw new HistoryError('cut_off');
  }

  textAt(start, end) {
    return this.window.slice(start - this.windowStart, end - this.windowStart);
  }

  onopentagname(start, end) {
    const name = this.textAt(start, end);
    const depth = this.openTags.push(name);
    this.tagStart = start;
    if (depth === RECORD_DEPTH) this.record = name === 'Record' || name === 'ExportDate' ? blankRecord() : null;
    else if (depth > RECORD_DEPTH) enforceLimit('xmlDepth', depth);
    else if (name !== 'HealthData') throw new HistoryError('foreign');
  }

  onattribname(start, end) {
    if (this.record === null) return;
    this.attribute = this.textAt(start, end);
    this.valueStart = -1;
  }

  onattribdata(start) {
    if (this.valueStart === -1) this.valueStart = start;
  }

  onattribend(quote, afterQuote) {
    if (this.record !== null && this.valueStart !== -1) this.take(this.textAt(this.valueStart, afterQuote - 1));
  }

  take(value) {
    const { record, attribute } = this;
    if (this.openTags.length > RECORD_DEPTH) {
      if (attribute === 'key') record.key = value;
      else if (attribute === 'value') record.keyValue = value;
    } else if (attribute === 'type') {
      // Records come grouped by type, and comparing two texts is cheaper than hashing one.
      if (value !== this.lastTypeName) [this.lastTypeName, this.lastType] = [value, this.types.get(value)];
      record.type = this.lastType;
      if (record.type === undefined) this.record = null;
    } else if (attribute === 'sourceName') record.sourceName = value;
    else if (attribute === 'device') record.device = value;
    else if (attribute === 'unit') record.unit = value;
    else if (attribute === 'value') record.value = value;
    else if (attribute === 'startDate' && record.startDate === '') record.startDate = value;
    // iOS 16 wrote some end dates as a second startDate.
    else if (attribute === 'endDate' || attribute === 'startDate') record.endDate = value;
  }

  onclosetag(start, end) {
    // An element that was never closed has swallowed the records after it.
    if (this.textAt(start, end) !== this.openTags[this.openTags.length - 1]) throw new HistoryError('damaged');
    this.closeTag();
  }

  onselfclosingtag() {
    this.closeTag();
  }

  closeTag() {
    const { record } = this;
    const name = this.openTags.pop();
    if (record === null) return;
    if (this.openTags.length >= RECORD_DEPTH) {
      if (record.key === 'HKTimeZone') record.timeZone = record.keyValue;
      record.key = '';
      return;
    }
    if (name === 'ExportDate') this.exportDate = record.value;
    else if (record.type !== undefined) this.onRecord(record);
    this.record = null;
  }
}
