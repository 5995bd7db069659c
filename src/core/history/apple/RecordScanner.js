// Picks the top-level records out of the export's XML. htmlparser2 is used because it is lenient: iOS has written
// broken DTDs, control characters and repeated attributes. It never expands a DTD's entities or fetches anything.
import { Parser } from 'htmlparser2';
import { HistoryError, enforceLimit } from '../HistoryError.js';

// Most of an export's entities are in text that nobody reads, so they are decoded only where needed.
export const XML_OPTIONS = { xmlMode: true, decodeEntities: false };
const RECORD_DEPTH = 2;

export function decodeEntities(raw) {
  let text = '';
  new Parser({ ontext: (piece) => (text += piece) }, { xmlMode: true }).end(raw.replace(/</g, '&lt;'));
  return text;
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
});

/**
 * Calls `onRecord` with the raw attributes of each record whose type is a key of `types`; `type` becomes the value
 * there. Records inside a Correlation are left out, since the export repeats them at the top level.
 */
export class RecordScanner {
  exportDate = '';
  depth = 0;
  tag = '';
  record = null;
  hasChildren = false;
  metadataKey = '';
  metadataValue = '';
  lengthSinceTag = 0;
  closed = false;

  constructor(types, onRecord) {
    this.types = types;
    this.onRecord = onRecord;
    this.parser = new Parser(this, XML_OPTIONS);
  }

  write(text) {
    this.lengthSinceTag += text.length;
    enforceLimit('xmlTagBytes', this.lengthSinceTag);
    this.parser.write(text);
  }

  finish() {
    if (!this.closed || this.depth > 0) throw new HistoryError('cut_off');
  }

  onopentagname(name) {
    this.depth += 1;
    this.tag = name;
    this.lengthSinceTag = 0;
    this.hasChildren = this.depth > RECORD_DEPTH;
    if (this.depth === RECORD_DEPTH) this.record = name === 'Record' ? blankRecord() : null;
    else if (this.hasChildren) enforceLimit('xmlDepth', this.depth);
    else if (name !== 'HealthData') throw new HistoryError('foreign');
  }

  // iOS 16 wrote some end dates as a second startDate.
  onattribute(name, value) {
    const { record } = this;
    if (record === null) {
      if (this.tag === 'ExportDate' && name === 'value') this.exportDate = value;
    } else if (this.depth > RECORD_DEPTH) {
      if (name === 'key') this.metadataKey = value;
      else if (name === 'value') this.metadataValue = value;
    } else if (name === 'type') {
      record.type = this.typeNamed(value);
      if (record.type === undefined) this.record = null;
    } else if (name === 'sourceName') record.sourceName = value;
    else if (name === 'device') record.device = value;
    else if (name === 'unit') record.unit = value;
    else if (name === 'startDate') record[record.startDate ? 'endDate' : 'startDate'] = value;
    else if (name === 'endDate') record.endDate = value;
    else if (name === 'value') record.value = value;
  }

  // Records come grouped by type, and comparing two texts is cheaper than hashing one.
  typeNamed(name) {
    if (name !== this.lastTypeName) [this.lastTypeName, this.lastType] = [name, this.types.get(name)];
    return this.lastType;
  }

  onclosetag(name, implied) {
    if (this.depth > RECORD_DEPTH) {
      if (this.record !== null && this.metadataKey === 'HKTimeZone') this.record.timeZone = this.metadataValue;
      this.metadataKey = '';
    } else if (this.depth === RECORD_DEPTH) {
      // An element that was never closed has swallowed the records after it.
      if (implied && this.hasChildren) throw new HistoryError('damaged');
      if (this.record?.type) this.onRecord(this.record);
      this.record = null;
    } else this.closed = true;
    this.depth -= 1;
  }
}
