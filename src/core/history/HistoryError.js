import { HISTORY_LIMITS, MB } from './limits.js';

// Why a whole file was refused. Screens word `code` and `params` in the user's language; `message` is for programs.
const CAUSES = {
  empty: () => 'The file is empty',
  too_large: ({ limitMb }) => `The file is larger than ${limitMb} MB, the limit for its kind`,
  cut_off: () => 'The file is cut off before its end',
  damaged: () => 'The file is damaged',
  locked_zip: () => 'The zip is encrypted or uses a compression other than deflate',
  no_export_in_zip: () => 'The zip holds no Apple Health export',
  workbook: () => 'The file is a spreadsheet workbook, not CSV',
  foreign: () => 'The file is neither an Apple Health export nor a CSV table',
  not_utf8: () => 'The text is not UTF-8',
  no_dates: () => 'The table has no column of dates',
  no_values: () => 'The table has no column of numbers beside its dates',
  open_quote: ({ line }) => `A quotation mark on line ${line} is not closed properly`,
  over_limits: ({ limit }) => `The file is over the limit ${limit}, which is ${HISTORY_LIMITS[limit]}`,
  unreadable: () => 'The file could not be read',
};

export const ERROR_CODES = Object.keys(CAUSES);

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
