// Finds a zip's files through its closing directory (PKWARE APPNOTE 4.3), and inflates them with fflate.
// No zip library both reads by ranges and runs on Hermes: zip.js and unzipit inflate through web streams, which Hermes
// lacks, yauzl needs Node's zlib, and JSZip loads the whole file. fflate's own streaming unzip cannot skip a file,
// checks no checksum, and where sizes follow the data it searches for a signature that large files hold by chance.
import CRC32 from 'crc-32';
import { Inflate } from 'fflate';
import { piecesOf, readBytes, readTail, streamBytes } from './bytes.js';
import { dayNumberFor } from '../clock.js';
import { HistoryError, enforceLimit } from '../HistoryError.js';
import { KB } from '../limits.js';

const SIGNATURES = { local: 0x04034b50, entry: 0x02014b50, end: 0x06054b50, end64: 0x06064b50, locator: 0x07064b50 };
const LENGTHS = { local: 30, entry: 46, end: 22, end64: 56, locator: 20, longestComment: 0xffff };
const [STORED, DEFLATED] = [0, 8];
const ZIP64_FIELD = 1;
const SEE_ZIP64 = 0xffffffff;
// Deflate can grow a thousand times, so this bounds both memory and the time between two rests.
const INFLATE_STEP = 4 * KB;
// A deflate block of up to 64 KB may give nothing until it is whole.
const LONGEST_SILENCE = 128 * KB;

function numberAt(bytes, at, length) {
  if (at < 0 || at + length > bytes.length) throw new HistoryError('damaged');
  let number = 0;
  for (let index = length - 1; index >= 0; index--) number = number * 256 + bytes[at + index];
  return number;
}

function checkRange(blob, start, length) {
  if (start + length > blob.size) throw new HistoryError('damaged');
}

async function readRecord(blob, start, kind) {
  checkRange(blob, start, LENGTHS[kind]);
  const bytes = await readBytes(blob, start, start + LENGTHS[kind]);
  if (numberAt(bytes, 0, 4) !== SIGNATURES[kind]) throw new HistoryError('damaged');
  return bytes;
}

async function findDirectory(blob) {
  const tail = await readTail(blob, LENGTHS.locator + LENGTHS.end + LENGTHS.longestComment);
  let end = tail.length - LENGTHS.end;
  while (end >= 0 && numberAt(tail, end, 4) !== SIGNATURES.end) end--;
  if (end < 0) throw new HistoryError('cut_off');
  const locator = end - LENGTHS.locator;
  if (locator < 0 || numberAt(tail, locator, 4) !== SIGNATURES.locator) {
    return { length: numberAt(tail, end + 12, 4), start: numberAt(tail, end + 16, 4) };
  }
  const end64 = await readRecord(blob, numberAt(tail, locator + 8, 8), 'end64');
  return { length: numberAt(end64, 40, 8), start: numberAt(end64, 48, 8) };
}

function widen(entry, extra) {
  for (let at = 0; at + 4 <= extra.length; at += 4 + numberAt(extra, at + 2, 2)) {
    if (numberAt(extra, at, 2) !== ZIP64_FIELD) continue;
    ['size', 'packedSize', 'offset']
      .filter((field) => entry[field] === SEE_ZIP64)
      .forEach((field, index) => (entry[field] = numberAt(extra, at + 4 + index * 8, 8)));
  }
  return entry;
}

const dayIn = (dosDate) => dayNumberFor(1980 + (dosDate >> 9), (dosDate >> 5) & 15, dosDate & 31);

function* entriesIn(directory) {
  const decoder = new TextDecoder();
  for (let at = 0; at < directory.length;) {
    const field = (offset, length) => numberAt(directory, at + offset, length);
    if (field(0, 4) !== SIGNATURES.entry) throw new HistoryError('damaged');
    const nameEnd = at + LENGTHS.entry + field(28, 2);
    const extraEnd = nameEnd + field(30, 2);
    const entry = {
      name: decoder.decode(directory.subarray(at + LENGTHS.entry, nameEnd)),
      encrypted: (field(8, 2) & 1) === 1,
      method: field(10, 2),
      packedOn: dayIn(field(14, 2)),
      checksum: field(16, 4),
      packedSize: field(20, 4),
      size: field(24, 4),
      offset: field(42, 4),
    };
    yield widen(entry, directory.subarray(nameEnd, extraEnd));
    at = extraEnd + field(32, 2);
  }
}

export async function listZip(blob, pace) {
  const { start, length } = await findDirectory(blob);
  checkRange(blob, start, length);
  enforceLimit('zipDirectoryBytes', length);
  return pace.map(entriesIn(await readBytes(blob, start, start + length)), (entry) => entry);
}

async function findData(blob, entry) {
  if (entry.encrypted || ![STORED, DEFLATED].includes(entry.method)) throw new HistoryError('locked_zip');
  const header = await readRecord(blob, entry.offset, 'local');
  const start = entry.offset + LENGTHS.local + numberAt(header, 26, 2) + numberAt(header, 28, 2);
  checkRange(blob, start, entry.packedSize);
  return start;
}

function unpackerFor({ method }) {
  if (method === STORED) return (bytes) => bytes;
  let unpacked;
  const inflate = new Inflate((bytes) => (unpacked = bytes));
  return (bytes) => {
    try {
      inflate.push(bytes);
    } catch (cause) {
      throw new HistoryError('damaged', {}, { cause });
    }
    return unpacked;
  };
}

/** Hands the start of an entry to `take`: `length` bytes, if it has them. */
export async function peekEntry(blob, entry, length, take) {
  const start = await findData(blob, entry);
  const unpack = unpackerFor(entry);
  const packed = await readBytes(blob, start, start + Math.min(entry.packedSize, LONGEST_SILENCE));
  let wanted = length;
  for (const piece of piecesOf(packed, INFLATE_STEP)) {
    const bytes = unpack(piece).subarray(0, wanted);
    take(bytes);
    wanted -= bytes.length;
    if (wanted === 0) return;
  }
}

/** Hands an entry's bytes to `take` in order, then checks that they were the right ones. */
export async function streamEntry(blob, entry, take) {
  const start = await findData(blob, entry);
  const unpack = unpackerFor(entry);
  let [size, checksum, idleBytes] = [0, 0, 0];
  await streamBytes(blob, start, start + entry.packedSize, async (block) => {
    for (const piece of piecesOf(block, INFLATE_STEP)) {
      const bytes = unpack(piece);
      size += bytes.length;
      // fflate keeps, and copies again each time, whatever follows the end of the deflated data.
      idleBytes = bytes.length > 0 ? 0 : idleBytes + piece.length;
      if (size > entry.size || idleBytes > LONGEST_SILENCE) throw new HistoryError('damaged');
      checksum = CRC32.buf(bytes, checksum);
      await take(bytes);
    }
  });
  if (size !== entry.size || checksum >>> 0 !== entry.checksum) throw new HistoryError('damaged');
}
