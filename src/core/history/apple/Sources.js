// Who made each record. `sourceName` is whatever the owner called a device, and `device` holds a memory address that
// changes, so a source is known by the kind of device where there is one, and otherwise by the app's name.
import { decodeXML } from 'entities/decode';
import { enforceLimit } from '../HistoryError.js';
import { APPLE_DEVICES, OTHER, PHONE, WATCH, appleDeviceIn } from '../samples/sources.js';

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
    if (!ids) {
      ids = [];
      this.idsByName.set(sourceName, ids);
    }
    const kind = device === '' ? OTHER : kindIn(device);
    if (ids[kind] === undefined) {
      ids[kind] = this.seen.push({ sourceName, kind }) - 1;
      enforceLimit('sources', this.seen.length);
    }
    return ids[kind];
  }

  /** The sources by id, the same object for the same label. */
  resolve() {
    const byLabel = new Map();
    return this.seen.map(({ sourceName, kind }) => {
      const name = decodeXML(sourceName)
        .replace(/\p{Cc}/gu, '')
        .trim();
      // Sleep and resting heart rate often lack the device that the same source's steps name.
      const ids = this.idsByName.get(sourceName);
      const known = [kind, ids.findIndex((id) => id !== undefined), appleDeviceIn(name)];
      const rank = known.find((candidate) => candidate in APPLE_DEVICES) ?? OTHER;
      const label = APPLE_DEVICES[rank]?.label ?? (name || 'Apple Health');
      if (!byLabel.has(label)) byLabel.set(label, { label, rank, key: label });
      return byLabel.get(label);
    });
  }
}
