import { useTranslation } from 'react-i18next';
import { localeFor } from '../i18n/deviceLanguage.js';
import { createFormat } from '../i18n/format.js';
import { useMetricTable, useSetting } from './useSetting.js';

// Building Intl formatters is slow, so all readers share one set for each table, language and unit system.
const formatsByTable = new WeakMap();

export function useFormat() {
  const { i18n } = useTranslation();
  const units = useSetting('units') ?? 'metric';
  const table = useMetricTable();
  const { language } = i18n;
  const key = `${language} ${units}`;
  if (!formatsByTable.has(table)) formatsByTable.set(table, new Map());
  const formats = formatsByTable.get(table);
  if (!formats.has(key))
    formats.set(key, createFormat({ t: i18n.getFixedT(language), locale: localeFor(language), units, table }));
  return formats.get(key);
}

/** @typedef {{ t: Function, format: import('../i18n/format.js').Format }} Wording What a text function needs. */

/** @returns {Wording} */
export const useWording = () => ({ t: useTranslation().t, format: useFormat() });
