import { LANGUAGES } from '#src/core/languages.js';
import { preferredLocales } from '#src/services/locale/deviceLocale.js';

export const deviceLanguage = () =>
  preferredLocales().find(({ languageCode }) => languageCode in LANGUAGES)?.languageCode ?? 'en';

/** The language with the device's region where it has one, so that en-GB gets its own dates. */
export function localeFor(language) {
  const region = preferredLocales().find(({ languageCode }) => languageCode === language)?.regionCode;
  return region ? `${language}-${region}` : language;
}
