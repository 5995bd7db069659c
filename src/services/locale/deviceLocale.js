import { getCalendars, getLocales } from 'expo-localization';

/** The user's languages in order of preference, as `{ languageCode, regionCode }`. */
export const preferredLocales = getLocales;

export const deviceTimeZone = () => getCalendars()[0].timeZone;
