// Decides which of a picked file's parts are read, and by which reader. Nothing else in a zip is inflated.
import { EXPORT } from '../records/limits.js';
import { isHealthXml } from './apple/readAppleExport.js';
import { enforceZipSize, openPicked } from './files/openFiles.js';
import { HistoryError, enforceLimit, enforceSize } from './HistoryError.js';
import { layoutByName, layoutOfCsv } from './layouts/recognise.js';
import { HISTORY_LIMITS } from './limits.js';

const JSON_START = /^\s*(?:\[\s*[{[\]]|\{\s*")/;
const NOT_A_TABLE = /^\s*(?:<[?!a-z]|%PDF)|\0/i;
const MAY_BE_READ = /\.(?:csv|tsv|json|db|sqlite)$/i;

/**
 * @typedef {object} Job
 * @property {import('./files/openFiles.js').HistoryFile} file
 * @property {'apple' | 'json' | 'csv'} form
 * @property {import('./layouts/recognise.js').Layout} [layout] What its name or its header suggests.
 * @property {boolean} [inExport] It lies in a maker's zip.
 * @property {HistoryError} [error] Why it cannot be read, in place of `form`.
 */

async function jobFor(file) {
  const opening = await file.opening();
  if (isHealthXml(opening)) {
    // Looking at the end first saves a wait of minutes for the same refusal.
    if (file.ending && !(await file.ending()).includes('</HealthData')) throw new HistoryError('cut_off');
    return { file, form: 'apple' };
  }
  if (opening.startsWith('SQLite format 3')) throw new HistoryError('database');
  if (JSON_START.test(opening)) {
    if (opening.includes(`"${EXPORT.format}"`)) throw new HistoryError('own_export');
    return { file, form: 'json' };
  }
  if (NOT_A_TABLE.test(opening)) throw new HistoryError('foreign');
  const layout = layoutOfCsv(opening, file.name);
  if (!layout?.table.values) enforceSize('csvBytes', layout?.table.unused ? 0 : file.size);
  return { file, form: 'csv', layout };
}

function failed(file, error) {
  if (!(error instanceof HistoryError)) throw error;
  return { file, error };
}

const tryJobFor = (file) => jobFor(file).catch((error) => failed(file, error));

async function appleJobs(files) {
  const candidates = files.filter(({ name }) => /\.xml$/i.test(name));
  for (const [index, file] of candidates.entries()) {
    enforceLimit('zipXmlFiles', index + 1);
    if (isHealthXml(await file.opening())) return [{ file, form: 'apple' }];
  }
  return null;
}

// A name such as "sleep.csv" may be anyone's, so one of the files has to show that the zip is a maker's.
async function makersJobs(named) {
  for (const { file, form } of named) {
    if (form === 'json' || layoutOfCsv(await file.opening(), file.name)) return named;
  }
  return null;
}

async function unknownJobs(files, named) {
  const tables = files.filter(({ name }) => MAY_BE_READ.test(name));
  const tried = tables.length <= HISTORY_LIMITS.zipUnknownTables ? tables : named.map(({ file }) => file);
  if (tried.length === 0) throw new HistoryError('no_export_in_zip');
  const jobs = [];
  for (const file of tried) jobs.push(await tryJobFor(file));
  return jobs;
}

async function jobsInZip(files, pace) {
  const guesses = await pace.map(files, (file) => {
    const layout = layoutByName(file.name);
    return layout && { file, form: /\.json$/i.test(file.name) ? 'json' : 'csv', layout, inExport: true };
  });
  const named = guesses.filter(Boolean);
  const jobs = (await makersJobs(named)) ?? (await appleJobs(files)) ?? (await unknownJobs(files, named));
  enforceZipSize(jobs.map(({ file }) => file));
  return jobs;
}

/** @returns {Promise<Job[]>} */
export async function findJobs(blob, pace) {
  try {
    const { file, zipped } = await openPicked(blob, pace);
    return zipped ? await jobsInZip(zipped, pace) : [await jobFor(file)];
  } catch (error) {
    return [failed({ name: blob.name ?? '', size: 0 }, error)];
  }
}
