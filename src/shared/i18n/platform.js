// Hermes has no Intl.PluralRules, and without it i18next gets Polish wrong.
import 'intl-pluralrules';

export function announceLanguage() {}
