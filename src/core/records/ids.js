// Ids derived from content: a retry or a second device writes the same record, never a copy.
export const dayValueId = (metric, date) => `${metric}_${date}`;
export const sampleId = (metric, date, origin) => dayValueId(metric, date) + (origin ? `_${origin}` : '');
export const sleepRecordId = (source, date) => `${source}_${date}`;
export const experimentDayId = (experimentId, date) => `${experimentId}_${date}`;
