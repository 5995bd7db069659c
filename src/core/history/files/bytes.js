// All that the readers ask of a file: `size` and `slice(start, end).arrayBuffer()`.
import { HistoryError } from '../HistoryError.js';
import { MB } from '../limits.js';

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
