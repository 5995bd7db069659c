import { piecesOf } from '../bytes.js';
import { KB } from '../limits.js';
import { RecordScanner } from './RecordScanner.js';
import { Tally } from './Tally.js';

// Small enough for a phone to get through between two rests.
export const PARSE_STEP = 32 * KB;
const SHARE_OF_WORK = 0.97;

export const isHealthXml = (opening) => /^\s*</.test(opening) && /<(?:!DOCTYPE\s+)?HealthData\b/.test(opening);

/** `stream(take)` hands over the XML's `size` bytes in order. */
export async function readAppleExport(size, stream, reading) {
  const { pace, findings } = reading;
  const tally = new Tally(reading);
  const scanner = new RecordScanner(tally.types, (record) => tally.add(record));
  const decoder = new TextDecoder();
  let done = 0;
  await stream(async (bytes) => {
    for (const piece of piecesOf(bytes, PARSE_STEP)) {
      scanner.write(decoder.decode(piece, { stream: true }));
      done += piece.length;
      pace.fraction = (SHARE_OF_WORK * done) / size;
      if (pace.due) await pace.rest();
    }
  });
  scanner.finish();
  await tally.settle(scanner.exportDate);
  return findings.result('apple');
}
