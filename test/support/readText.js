import { readHistory } from '../../src/core/history/readHistory.js';

/** Reads text or bytes as a history file, in UTC and on a fixed day unless `options` say otherwise. */
export const readText = (content, options) =>
  readHistory(new Blob([content]), { timeZone: 'UTC', today: '2026-12-15', ...options });

export const daysIn = async (content, options) => (await readText(content, options)).days;

export const reasonsOf = ({ skipped }) => skipped.map(({ reason }) => reason);
