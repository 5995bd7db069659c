// The way in for a history file of any kind. Its content decides the kind, never its name.
import { isHealthXml, readAppleExport } from './apple/readAppleExport.js';
import { readHead, readTail, streamBytes } from './files/bytes.js';
import { clockIn, dayNumberOf } from './clock.js';
import { readCsv } from './csv/readCsv.js';
import { Findings } from './Findings.js';
import { HistoryError, enforceLimit, enforceSize } from './HistoryError.js';
import { HISTORY_LIMITS, KB } from './limits.js';
import { Pace } from './Pace.js';
import { finishedValues } from './unfinishedDay.js';
import { listZip, peekEntry, streamEntry } from './files/zip.js';

const GLANCE = 16 * KB;
const WORKBOOK_PART = /^(?:xl\/workbook\.|content\.xml$|Index\/Document\.iwa$)/;
const REFUSED_STARTS = [
  { start: [0xd0, 0xcf, 0x11, 0xe0], code: 'workbook' },
  { start: [0xff, 0xfe], code: 'not_utf8' },
  { start: [0xfe, 0xff], code: 'not_utf8' },
];
const ZIP_STARTS = [
  [0x50, 0x4b, 3, 4],
  [0x50, 0x4b, 5, 6],
];

const textOf = (bytes) => new TextDecoder().decode(bytes);

async function readApple(file, reading) {
  const { findings } = reading;
  for (const found of finishedValues(await readAppleExport(file, reading), findings)) findings.keep(found);
  return findings.result('apple');
}

async function readZip(blob, reading) {
  const entries = await listZip(blob, reading.pace);
  if (entries.some(({ name }) => WORKBOOK_PART.test(name))) throw new HistoryError('workbook');
  const candidates = entries.filter(({ name, size }) => /\.xml$/i.test(name) && size > 0);
  enforceLimit('zipXmlFiles', candidates.length);
  for (const entry of candidates) {
    if (!isHealthXml(textOf(await peekEntry(blob, entry, GLANCE)))) continue;
    enforceSize('exportBytes', entry.size);
    if (entry.size > HISTORY_LIMITS.zipRatioFromBytes) enforceLimit('zipRatio', entry.size / entry.packedSize);
    return readApple({ size: entry.size, stream: (take) => streamEntry(blob, entry, take) }, reading);
  }
  throw new HistoryError('no_export_in_zip');
}

async function readXml(blob, reading) {
  // Looking at the end first saves a wait of minutes for the same refusal.
  if (!textOf(await readTail(blob, GLANCE)).includes('</HealthData')) throw new HistoryError('cut_off');
  return readApple({ size: blob.size, stream: (take) => streamBytes(blob, 0, blob.size, take) }, reading);
}

async function readByKind(blob, reading) {
  if (blob.size === 0) throw new HistoryError('empty');
  enforceSize('exportBytes', blob.size);
  const head = await readHead(blob, GLANCE);
  const startsWith = (start) => start.every((byte, index) => head[index] === byte);
  if (ZIP_STARTS.some(startsWith)) return readZip(blob, reading);
  const refused = REFUSED_STARTS.find(({ start }) => startsWith(start));
  if (refused) throw new HistoryError(refused.code);
  const opening = textOf(head);
  if (isHealthXml(opening)) return readXml(blob, reading);
  if (/^\s*(?:<[?!a-z]|[[{]\s*["{[]|%PDF)|\0/i.test(opening)) throw new HistoryError('foreign');
  enforceSize('csvBytes', blob.size);
  return readCsv(blob, reading);
}

/**
 * Reads an Apple Health export (zip or XML) or a daily CSV into
 * `{ kind, days, sources, columns, skipped, skippedCount, questions }`, as docs/importing.md describes.
 * Rejects with a HistoryError, or with the signal's reason.
 */
export async function readHistory(blob, { timeZone, answers, signal, onProgress, today } = {}) {
  const pace = new Pace(signal, onProgress);
  pace.stopIfCancelled();
  const clock = clockIn(timeZone);
  const now = today ? Date.parse(today) / 1000 : clock(Math.floor(Date.now() / 1000));
  const result = await readByKind(blob, { pace, clock, findings: new Findings(dayNumberOf(now), answers ?? {}) });
  pace.stopIfCancelled();
  onProgress?.(1);
  return result;
}
