// The two pieces of the app that follow the first bundle.
import { loadLater } from '#src/shared/components/loadLater.js';
import { loadAllEnglish } from '#src/shared/i18n/phoneStrings.js';

/** @type {<Module>(code: Promise<Module>) => Promise<Module>} */
const withStrings = async (code) => (await Promise.all([code, loadAllEnglish()]))[0];

export const { load: loadRestOfApp, later } = loadLater(() => withStrings(import('./restOfApp.js')));

const entrance = loadLater(() => withStrings(import('#src/features/account/screens/index.js')));

export const Welcome = entrance.later((screens) => screens.WelcomeScreen);
export const CatchUp = entrance.later((screens) => screens.CatchUpScreen);
