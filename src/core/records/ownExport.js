// Reads the app's own export back into an account. Records keep their ids and times, so nothing comes in twice.
import { FIRST_DAY } from '../days.js';
import { EXPORT } from './limits.js';
import { parseWrite } from './schemas.js';

const RECORDS_BETWEEN_PAUSES = 2000;

const refusal = (code) => Object.assign(new Error(`The export cannot be read: ${code}.`), { code });
const keyOf = ({ type, id }) => `${type}/${id}`;
const pause = () => new Promise((resolve) => setTimeout(resolve));

async function parseFile(file) {
  if (file.size > EXPORT.mostBytes) throw refusal('export_too_large');
  const text = new TextDecoder().decode(await file.slice(0, file.size).arrayBuffer());
  try {
    return JSON.parse(text);
  } catch {
    throw refusal('export_damaged');
  }
}

/** `{ records, unreadable, hadFamily }`. Rejects with a `code` for a file that this account cannot take. */
export async function readOwnExport(file, { intoSample }) {
  const { format, version, account, records, refused, familyLinks } = await parseFile(file);
  if (version > EXPORT.version) throw refusal('export_newer');
  if (format !== EXPORT.format || !Array.isArray(records)) throw refusal('export_damaged');
  if (Boolean(account?.sample) !== intoSample) throw refusal(intoSample ? 'export_into_sample' : 'export_of_sample');

  const latest = new Map();
  let unreadable = 0;
  // What the old server refused, perhaps for lack of room, gets another try.
  for (const [index, candidate] of records.concat(refused ?? []).entries()) {
    const { record } = parseWrite(candidate);
    if (!record) unreadable += 1;
    else if (!(latest.get(keyOf(record))?.updatedAt > record.updatedAt)) latest.set(keyOf(record), record);
    if (index % RECORDS_BETWEEN_PAUSES === 0) await pause();
  }
  // An experiment's edits go first, or it would claim its metric on days that it has been moved from.
  const isEdit = ({ type }) => Number(type === 'edit');
  return {
    records: [...latest.values()].filter(({ deleted }) => !deleted).sort((a, b) => isEdit(b) - isEdit(a)),
    unreadable,
    hadFamily: Object.values(familyLinks ?? {}).some((links) => links?.length > 0),
  };
}

const sortedKeys = (_, value) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;
const isSame = (one, other) => JSON.stringify(one.data, sortedKeys) === JSON.stringify(other.data, sortedKeys);

// A new account got its first goals at sign-up, and they would rescore all the history that comes in.
const isFirstGoals = ({ type, id }) => type === 'goals' && id === FIRST_DAY;

/**
 * `writes` bring in what the account lacks or holds in an older version. `overruling` are the writes that would also
 * take back what was changed or deleted after the export. `wasDeleted(record)` says whether the account deleted it.
 */
export function compareExport({ records, held, wasDeleted }) {
  const heldByKey = new Map(held.map((record) => [keyOf(record), record]));
  const [writes, overruling] = [[], []];
  for (const record of records) {
    const own = heldByKey.get(keyOf(record));
    if (own && isSame(own, record)) continue;
    const cleared = Object.fromEntries(Object.keys(own?.data ?? {}).map((field) => [field, undefined]));
    const write = { type: record.type, id: record.id, data: { ...cleared, ...record.data } };
    const isOutdated = own ? own.updatedAt >= record.updatedAt : wasDeleted(record);
    if (!isOutdated) writes.push({ ...write, stampedAt: record.updatedAt });
    else (isFirstGoals(record) ? writes : overruling).push(write);
  }
  return { writes, overruling };
}
