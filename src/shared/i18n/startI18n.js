import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LANGUAGES } from '#src/core/languages.js';
import { deviceValue } from '#src/storage/deviceStore.js';
import { deviceLanguage, localeFor } from './deviceLanguage.js';
import { announceLanguage } from './platform';

const savedLanguage = deviceValue('language');

/** Starts in the saved or the device's language. `loadStrings(language)` brings the strings of any but English. */
export async function startI18n({ english, loadStrings }) {
  const saved = await savedLanguage.read();
  const loader = {
    type: 'backend',
    read: (language, _, done) => loadStrings(language).then((strings) => done(null, strings), done),
  };
  i18next.on('languageChanged', announceLanguage);
  await i18next
    .use(loader)
    .use(initReactI18next)
    .init({
      lng: saved in LANGUAGES ? saved : deviceLanguage(),
      fallbackLng: 'en',
      resources: { en: { translation: english } },
      partialBundledLanguages: true,
      initAsync: false,
      showSupportNotice: false,
      // React shows strings as text, and a user's words must not be read as a nested key.
      interpolation: { escapeValue: false, skipOnVariables: true },
      react: { useSuspense: false },
    });
  i18next.services.formatter.addCached('number', (language) => new Intl.NumberFormat(localeFor(language)).format);
}

/** Switches at once, and remembers the choice for the next start. */
export async function showLanguage(language) {
  await i18next.changeLanguage(language);
  await savedLanguage.write(language);
}
