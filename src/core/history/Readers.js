// Hands each file to its reader, and holds what they found until all files are read.
import { EXPORT } from '../records/limits.js';
import { readAppleExport } from './apple/readAppleExport.js';
import { isAutoExport, readAutoExport } from './autoExport.js';
import { readCsv } from './csv/readCsv.js';
import { Naming } from './csv/Naming.js';
import { GLANCE, textOf } from './files/openFiles.js';
import { HistoryError, enforceSize } from './HistoryError.js';
import { MakerTables } from './layouts/MakerTables.js';
import { layoutOfCsv, layoutOfJson } from './layouts/recognise.js';
import { csvRecords, jsonRecords, listIn } from './layouts/records.js';
import { describeSample } from './samples/daysFromSamples.js';
import { Tally } from './samples/Tally.js';
import { finishedValues } from './unfinishedDay.js';

// Apple Health has merged every device already. The layouts' own ranks lie between these.
const RANKS = { apple: -2, autoExport: -1, unknown: Number.MAX_SAFE_INTEGER };

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new HistoryError(/[\]}]$/.test(text.trimEnd()) ? 'damaged' : 'cut_off', {}, { cause });
  }
}

export class Readers {
  // `{ rank, values, maker? }`, where a value is `{ day, metric, value, source }`.
  parts = [];
  makers = new Set();
  forms = new Set();
  columns = new Map();
  naming = new Naming();
  autoExports = 0;
  autoExportTally = null;

  constructor(reading) {
    this.reading = reading;
    this.tables = new MakerTables(reading);
  }

  /** @param {import('./findJobs.js').Job} job */
  async read(job) {
    const { file, form, layout } = job;
    if (layout?.table.unused) throw new HistoryError('unused_table');
    if (form === 'apple') {
      const values = finishedValues(await readAppleExport(file, this.reading), this.reading.findings);
      this.parts.push({ rank: RANKS.apple, values });
      this.makers.add('Apple Health');
    } else {
      enforceSize('makerFileBytes', file.size);
      const text = await textOf(file, this.reading.pace);
      await (form === 'json' ? this.readJson(parseJson(text), job) : this.readTable(text, job));
    }
    this.forms.add(job.inExport || form === 'json' ? 'export' : form);
  }

  async readJson(json, { file, inExport }) {
    if (isAutoExport(json)) return this.readAutoExport(json);
    if (json.format === EXPORT.format) throw new HistoryError('own_export');
    const rows = listIn(json);
    const layout = layoutOfJson(rows, file.name);
    // Makers write files with no rows, or only padding, for times without data.
    if (!layout && inExport) return;
    if (!layout) throw new HistoryError('foreign');
    this.makers.add(layout.maker.name);
    await this.tables.read(layout, file, jsonRecords(rows, layout.table));
  }

  async readAutoExport(json) {
    const { clock, findings, pace } = this.reading;
    const { samples, unknownUnits } = readAutoExport(json);
    for (const { metric, unit } of unknownUnits) findings.skip('unknown_unit', { text: unit, column: metric });
    this.makers.add('Health Auto Export');
    this.autoExportTally ??= new Tally(clock);
    this.autoExports += 1;
    await pace.each(samples, (sample) => {
      const problem = this.autoExportTally.add({ ...sample, origin: String(this.autoExports) });
      if (problem) findings.skip(problem, describeSample(sample));
    });
  }

  async readTable(text, { file, inExport, ...job }) {
    const layout = inExport ? layoutOfCsv(text.slice(0, GLANCE), file.name) : job.layout;
    if (layout?.table.unused) throw new HistoryError('unused_table');
    const isCompanion = Boolean(inExport) || (!layout && this.makers.size > 0);
    if (layout) this.makers.add(layout.maker.name);
    if (layout && !layout.table.sheet) return this.tables.read(layout, file, csvRecords(text, layout));

    enforceSize('csvBytes', file.size);
    const found = await readCsv(text, { name: file.name, layout, isCompanion, naming: this.naming }, this.reading);
    const maker = found.layout?.maker.name;
    if (maker) this.makers.add(maker);
    if (!inExport || !maker) for (const column of found.columns) this.columns.set(column.key, column);
    const values = inExport ? this.tables.withoutUnfinished([...found.values], file.packedOn) : found.values;
    this.parts.push({ rank: found.layout?.rank ?? RANKS.unknown, values, maker });
  }

  async finish() {
    const { autoExportTally, parts } = this;
    if (autoExportTally) {
      parts.push({
        rank: RANKS.autoExport,
        values: await this.reading.pace.map(autoExportTally.values(), (one) => one),
      });
    }
    return parts.concat(await this.tables.finish());
  }

  summary() {
    const kind = this.forms.size === 1 ? [...this.forms][0] : 'export';
    return { kind, makers: [...this.makers], columns: [...this.columns.values()] };
  }
}
