// Hermes has no Intl.PluralRules, and without it i18next gets Polish wrong.
import 'intl-pluralrules';
import i18next from 'i18next';

export function announceLanguage() {}

// `textTransform` does not know the app's language, and would drop the dot of a Turkish İ.
export const inCapitals = (text) => text.toLocaleUpperCase(i18next.language);
