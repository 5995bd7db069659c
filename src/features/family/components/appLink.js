import { createURL } from 'expo-linking';

/** The link that opens `path` in the installed app. */
export const appLink = (path) => createURL(path);
