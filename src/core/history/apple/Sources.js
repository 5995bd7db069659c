// Who made each record. `sourceName` is whatever the owner called a device, and `device` holds a memory address that
// changes, so a source is known by the kind of device where there is one, and otherwise by the app's name.
import { enforceLimit } from '../HistoryError.js';
import { decodeEntities } from './decodeEntities.js';

// In order of trust. Every other source comes after these.
const DEVICES = [
  { label: 'Apple Watch', inName: /apple\s*watch/i },
  { label: 'iPhone', inName: /iphone/i },
];
const [WATCH, PHONE, OTHER] = [0, 1, 2];
const APPLE_MODEL = /manufacturer:Apple(?: Inc\.)?, model:(?:(Watch)|iPhone)|name:(?:(Apple\sWatch)|iPhone)[,&]/;

function kindIn(device) {
  const match = APPLE_MODEL.exec(device);
  return match === null ? OTHER : match[1] || match[2] ? WATCH : PHONE;
}

export class Sources {
  idsByName = new Map();
  seen = [];

  /** A small number that stands for a record's source until `resolve`. */
  idOf({ sourceName, device }) {
    let ids = this.idsByName.get(sourceName);
    if (!ids) this.idsByName.set(sourceName, (ids = []));
    const kind = device === '' ? OTHER : kindIn(device);
    if (ids[kind] === undefined) {
      ids[kind] = this.seen.push({ sourceName, kind }) - 1;
      enforceLimit('sources', this.seen.length);
    }
    return ids[kind];
  }

  /** `{ label, rank }` by id, the same object for the same label. A lower rank is trusted more. */
  resolve() {
    const byLabel = new Map();
    return this.seen.map(({ sourceName, kind }) => {
      const name = decodeEntities(sourceName)
        .replace(/\p{Cc}/gu, '')
        .trim();
      // Sleep and resting heart rate often lack the device that the same source's steps name.
      const ids = this.idsByName.get(sourceName);
      const known = [
        kind,
        ids.findIndex((id) => id !== undefined),
        DEVICES.findIndex(({ inName }) => inName.test(name)),
      ];
      const rank = known.find((candidate) => candidate in DEVICES) ?? OTHER;
      const label = DEVICES[rank]?.label ?? (name || 'Apple Health');
      if (!byLabel.has(label)) byLabel.set(label, { label, rank });
      return byLabel.get(label);
    });
  }
}

export const byTrust = (a, b) => a.rank - b.rank || (a.label < b.label ? -1 : 1);
