import { readHistory } from '#src/core/history/readHistory.js';

const DEFAULTS = { timeZone: 'UTC', today: '2026-12-15' };

/** Reads text or bytes as a history file, in UTC and on a fixed day unless `options` say otherwise. */
export const readText = (content, options) => readHistory(new Blob([content]), { ...DEFAULTS, ...options });

/** The same for several files at once, given as name → content. */
export const readFiles = (files, options) =>
  readHistory(
    Object.entries(files).map(([name, content]) => new File([content], name)),
    { ...DEFAULTS, ...options },
  );

export const daysIn = async (content, options) => (await readText(content, options)).days;

export const reasonsOf = ({ skipped }) => skipped.map(({ reason }) => reason);

export const lines = (...rows) => `${rows.join('\n')}\n`;
