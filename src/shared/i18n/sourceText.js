import { SOURCE_LOGGED, SOURCE_TYPED, SOURCE_WATCH } from '#src/core/dailyValues.js';

/** Where a day's value came from: one of the app's own sources in words, or a device's name as it was given. */
export const sourceText = (t, source) =>
  [SOURCE_TYPED, SOURCE_LOGGED, SOURCE_WATCH].includes(source) ? t(`common.sources.${source}`) : source;
