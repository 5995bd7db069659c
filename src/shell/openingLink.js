// The navigator starts only after sign-in and onboarding, and then opens the link that brought the user here.
import { createURL, getLinkingURL } from 'expo-linking';

let spent = null;

export const linkOptions = () => ({
  prefixes: [createURL('/')],
  getInitialURL: () => (getLinkingURL() === spent ? null : getLinkingURL()),
});

/** Keeps the next account from opening where this one left off. */
export function forgetOpeningLink() {
  spent = getLinkingURL();
}
