// English ships with the app as the fallback; each other language is fetched when it is chosen.
import english from '../locales/en/index.js';

const OTHERS = {};

export const phoneStrings = { english, loadStrings: async (language) => (await OTHERS[language]()).default };
