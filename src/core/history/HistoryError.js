import { HISTORY_LIMITS, MB } from './limits.js';

// Why a whole file was refused. Screens word `code` and `params` in the user's language; `message` is for programs.
const CAUSES = {
  empty: () => 'The file is empty',
  too_large: ({ limitMb }) => `The file is larger than ${limitMb} MB, the limit for its kind`,
  cut_off: () => 'The file is cut off before its end',
  damaged: () => 'The file is damaged',
  locked_zip: () => 'The zip is encrypted or uses a compression other than deflate',
  no_export_in_zip: () => 'The zip holds no export or table that can be read',
  database: () => 'The file is a database, such as the export of Health Connect',
  own_export: () => "The file is this app's own export, which holds records and not only days",
  unused_table: () => 'The file holds no daily values of the ten metrics',
  changed_export: ({ maker, text }) => `The file of ${maker} is not as it was exported: "${text}" cannot be read`,
  mostly_unread: ({ line, text }) => `Most of the table cannot be read, starting with "${text}" on line ${line}`,
  workbook: () => 'The file is a spreadsheet workbook, not CSV',
  foreign: () => 'The file is neither a known export nor a CSV table in UTF-8',
  no_dates: () => 'The table has no column of dates, or is not in UTF-8',
  no_values: () => 'The table has no column of numbers beside its dates',
  open_quote: ({ line }) => `A quotation mark on line ${line} is not closed properly`,
  over_limits: ({ limit }) => `The file is over the limit ${limit}, which is ${HISTORY_LIMITS[limit]}`,
  unreadable: () => 'The file could not be read',
};

export const ERROR_CODES = Object.keys(CAUSES);

/** `file` is set to the name of the file that it is about, where that is known. */
export class HistoryError extends Error {
  constructor(code, params = {}, options = undefined) {
    super(CAUSES[code](params), options);
    this.name = 'HistoryError';
    this.code = code;
    this.params = params;
  }
}

/** Refuses the file when `amount` is over the limit of that name. */
export function enforceLimit(limit, amount) {
  if (amount > HISTORY_LIMITS[limit]) throw new HistoryError('over_limits', { limit });
}

export function enforceSize(limit, bytes) {
  if (bytes > HISTORY_LIMITS[limit]) throw new HistoryError('too_large', { limitMb: HISTORY_LIMITS[limit] / MB });
}
