// All that the readers ask of a file: `size` and `slice(start, end).arrayBuffer()`.
import { HistoryError } from '../HistoryError.js';
import { KB, MB } from '../limits.js';

const READ_AHEAD = 4 * KB;

export async function readBytes(blob, start, end) {
  const buffer = await blob
    .slice(start, end)
    .arrayBuffer()
    .catch((cause) => Promise.reject(new HistoryError('unreadable', {}, { cause })));
  if (buffer.byteLength !== end - start) throw new HistoryError('cut_off');
  return new Uint8Array(buffer);
}

export const readHead = (blob, length) => readBytes(blob, 0, Math.min(length, blob.size));

export const readTail = (blob, length) => readBytes(blob, Math.max(0, blob.size - length), blob.size);

export function* piecesOf(bytes, length) {
  for (let at = 0; at < bytes.length; at += length) yield bytes.subarray(at, at + length);
}

/** Hands a range to `take` in order, a block at a time. */
export async function streamBytes(blob, start, end, take) {
  for (let at = start; at < end; at += MB) await take(await readBytes(blob, at, Math.min(at + MB, end)));
}

/** The same file, with small reads served from one larger one. A zip may hold thousands of files of a few bytes. */
export function readingAhead(blob) {
  let held = { start: 0, bytes: new Uint8Array(0) };
  async function read(start, end) {
    if (end - start > READ_AHEAD) return (await readBytes(blob, start, end)).buffer;
    if (start < held.start || end > held.start + held.bytes.length) {
      held = { start, bytes: await readBytes(blob, start, Math.min(start + READ_AHEAD, blob.size)) };
    }
    return held.bytes.slice(start - held.start, end - held.start).buffer;
  }
  return { size: blob.size, slice: (start, end) => ({ arrayBuffer: () => read(start, end) }) };
}
