// Records as the device stores them: deflated rows in base64, which keeps ten years under 3 MB.
import { fromByteArray, toByteArray } from 'base64-js';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

export function packRecords(records) {
  const rows = records.map(({ type, id, updatedAt, deleted, data }) => [type, id, updatedAt, deleted ? 1 : 0, data]);
  return fromByteArray(deflateSync(strToU8(JSON.stringify(rows))));
}

/** Throws when the text is not what `packRecords` wrote. */
export function unpackRecords(text) {
  return JSON.parse(strFromU8(inflateSync(toByteArray(text)))).map(([type, id, updatedAt, deleted, data]) => {
    if (typeof id !== 'string' || typeof updatedAt !== 'string' || !data) throw new Error('Not a record');
    return { type, id, data, updatedAt, deleted: deleted === 1 };
  });
}
