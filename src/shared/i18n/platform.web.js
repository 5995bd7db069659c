// The page's language drives screen readers' voices, hyphenation and Turkish capitals.
export function announceLanguage(language) {
  document.documentElement.lang = language;
}

export const inCapitals = (text) => text;
