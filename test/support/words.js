import { readFileSync, readdirSync } from 'node:fs';
import { createInstance } from 'i18next';

/** The app's strings in one language, as a tree. */
export function stringTree(language) {
  const folder = new URL(`../../src/shared/locales/${language}/`, import.meta.url);
  const files = readdirSync(folder).filter((name) => name.endsWith('.json'));
  return Object.fromEntries(
    files.map((name) => [name.replace('.json', ''), JSON.parse(readFileSync(new URL(name, folder)))]),
  );
}

/** The app's `t` for a language, so that a test can find a control in any of them. */
export function wordsIn(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: { translation: stringTree(language) } },
    initAsync: false,
    showSupportNotice: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}
