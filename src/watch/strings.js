// The watch carries two small files of every language, and finds a new language's folder by itself.
const files = require.context('../shared/locales', true, /\/(watch|units)\.json$/);

const stringsOf = (language) => ({
  watch: files(`./${language}/watch.json`),
  units: files(`./${language}/units.json`),
});

export const watchStrings = { english: stringsOf('en'), loadStrings: async (language) => stringsOf(language) };
