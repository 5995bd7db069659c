import { useTranslation } from 'react-i18next';
import { localeFor } from '../i18n/deviceLanguage.js';
import { createFormat } from '../i18n/format.js';
import { useSetting } from './useSetting.js';

// Building Intl formatters is slow, so all readers share one set for each language and unit system.
const formats = new Map();

export function useFormat() {
  const { i18n } = useTranslation();
  const units = useSetting('units') ?? 'metric';
  const { language } = i18n;
  const key = `${language} ${units}`;
  if (!formats.has(key))
    formats.set(key, createFormat({ t: i18n.getFixedT(language), locale: localeFor(language), units }));
  return formats.get(key);
}
