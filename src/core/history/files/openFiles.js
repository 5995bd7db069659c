// The picked files and the files inside zips, behind one face.
import { HistoryError, enforceLimit, enforceSize } from '../HistoryError.js';
import { HISTORY_LIMITS, KB } from '../limits.js';
import { readHead, readTail, readingAhead, streamBytes } from './bytes.js';
import { listZip, peekEntry, streamEntry } from './zip.js';

export const GLANCE = 16 * KB;
const WORKBOOK_PART = /^(?:xl\/workbook\.|content\.xml$|Index\/Document\.iwa$)/;
// Folders, and what macOS adds to a zip.
const CLUTTER = /\/$|(?:^|\/)(?:__MACOSX\/|\._)/;
const STARTS = [
  { start: [0x50, 0x4b, 3, 4], isZip: true },
  { start: [0x50, 0x4b, 5, 6], isZip: true },
  { start: [0xd0, 0xcf, 0x11, 0xe0], refusal: 'workbook' },
  // gzip, which Google Takeout offers beside zip.
  { start: [0x1f, 0x8b], refusal: 'locked_zip' },
];

/**
 * @typedef {object} HistoryFile
 * @property {string} name With its folders if it is in a zip. Empty if it has none.
 * @property {number} size
 * @property {number} [packedOn] The day on which it was put into its zip.
 * @property {() => Promise<string>} opening Its first few thousand characters.
 * @property {() => Promise<string>} [ending] Its last, unless it is in a zip.
 * @property {(take: (bytes: Uint8Array) => unknown) => Promise<void>} stream Hands over all its bytes in order.
 */

const decode = (bytes) => new TextDecoder().decode(bytes);

/** The text of the bytes, `size` at most, that `stream(take)` hands over. */
export async function textOf({ size, stream }, pace) {
  const bytes = new Uint8Array(size);
  let length = 0;
  await stream((piece) => {
    bytes.set(piece, length);
    length += piece.length;
    return pace?.isDue() ? pace.rest() : undefined;
  });
  return decode(bytes.subarray(0, length));
}

function fileInZip(blob, entry) {
  const { name, size, packedSize, packedOn } = entry;
  return {
    name: name.replace(/\\/g, '/'),
    size,
    packedSize,
    packedOn,
    opening: () => textOf({ size: GLANCE, stream: (take) => peekEntry(blob, entry, GLANCE, take) }),
    stream: (take) => streamEntry(blob, entry, take),
  };
}

/** Refuses a zip whose needed `files` would take far longer to inflate than its size lets one expect. */
export function enforceZipSize(files) {
  const total = (field) => files.reduce((sum, file) => sum + file[field], 0);
  enforceSize('exportBytes', total('size'));
  if (total('size') > HISTORY_LIMITS.zipRatioFromBytes) enforceLimit('zipRatio', total('size') / total('packedSize'));
}

/** `{ file }` for a file that stands alone, or `{ zipped }` with those of a zip. */
export async function openPicked(blob, pace) {
  if (blob.size === 0) throw new HistoryError('empty');
  enforceSize('exportBytes', blob.size);
  const head = await readHead(blob, GLANCE);
  const { isZip, refusal } = STARTS.find(({ start }) => start.every((byte, index) => head[index] === byte)) ?? {};
  if (refusal) throw new HistoryError(refusal);
  if (!isZip) {
    const file = {
      name: blob.name ?? '',
      size: blob.size,
      opening: async () => decode(head),
      ending: async () => decode(await readTail(blob, GLANCE)),
      stream: (take) => streamBytes(blob, 0, blob.size, take),
    };
    return { file };
  }
  const entries = await listZip(blob, pace);
  if (entries.some(({ name }) => WORKBOOK_PART.test(name))) throw new HistoryError('workbook');
  const zip = readingAhead(blob);
  const kept = entries.filter(({ name, size }) => size > 0 && !CLUTTER.test(name));
  return { zipped: kept.map((entry) => fileInZip(zip, entry)) };
}
