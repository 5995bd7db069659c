// expo-localization also looks up currencies and calendars, which a browser's start-up can do without.
export const preferredLocales = () =>
  navigator.languages.map((tag) => ({ languageCode: tag.split('-')[0], regionCode: /-([A-Z]{2})\b/.exec(tag)?.[1] }));

export const deviceTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;
