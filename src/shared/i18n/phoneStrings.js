// English ships with the app as the fallback; each other language is fetched when it is chosen.
import english from '../locales/en/index.js';

const OTHERS = {
  es: () => import('../locales/es/index.js'),
  fr: () => import('../locales/fr/index.js'),
  de: () => import('../locales/de/index.js'),
  it: () => import('../locales/it/index.js'),
  pt: () => import('../locales/pt/index.js'),
  nl: () => import('../locales/nl/index.js'),
  pl: () => import('../locales/pl/index.js'),
  tr: () => import('../locales/tr/index.js'),
  ja: () => import('../locales/ja/index.js'),
};

export const phoneStrings = { english, loadStrings: async (language) => (await OTHERS[language]()).default };
