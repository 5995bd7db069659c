import { getLocales } from 'expo-localization';
import { LANGUAGES } from '../../core/languages.js';

export const deviceLanguage = () =>
  getLocales().find(({ languageCode }) => languageCode in LANGUAGES)?.languageCode ?? 'en';

/** The language with the device's region where it has one, so that en-GB gets its own dates. */
export function localeFor(language) {
  const region = getLocales().find(({ languageCode }) => languageCode === language)?.regionCode;
  return region ? `${language}-${region}` : language;
}
