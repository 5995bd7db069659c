// What a single cell looks like, before anything is known of its column.
import { readDuration } from '../../numberText.js';
import { readDateText } from '../dateText.js';

const LONGEST_AMOUNT = 40;
const PLACEHOLDER = /^(?:[-–—_.?/x]*|#?n\/?a|n\.a\.|nan|null|none|nil|no data|k\.a\.|n\/d)$/i;
const CLEAN = /^[\w.:-]*$/;
const AMOUNT = /^([+\-−]?[.,]?\d(?:[\d.,'’\s]*\d)?(?:e[+-]?\d+)?)\.?\s*(\D*)$/i;

/** A cell without its padding, invisible marks, and the wrapping that keeps spreadsheets from reformatting it. */
export const cleanCell = (text) =>
  CLEAN.test(text)
    ? text
    : text
        .replace(/[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g, '')
        .trim()
        .replace(/^="(.*)"$|^'(?=\d)/, '$1');

export const isFilled = (text) => text !== undefined && !PLACEHOLDER.test(text);

/** `{ digits, suffix }` for a number with whatever follows it, or null. */
export function splitAmount(text) {
  const match = text.length <= LONGEST_AMOUNT && AMOUNT.exec(text.normalize('NFKC'));
  return match ? { digits: match[1], suffix: match[2] } : null;
}

export const minutesIn = (text) => (text.length <= LONGEST_AMOUNT ? readDuration(text) : null);

export const isDate = (text) => /[\d０-９]/.test(text) && readDateText(text) !== null;

export const isAmount = (text) => (splitAmount(text) !== null || minutesIn(text) !== null) && !isDate(text);
