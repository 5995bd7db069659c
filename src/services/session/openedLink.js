/** The link by which the app was last opened, or null. */
export { getLinkingURL as openedLink } from 'expo-linking';
