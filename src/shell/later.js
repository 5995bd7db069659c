// The two pieces of the app that follow the first bundle.
import { loadLater } from '../shared/components/loadLater.js';

export const { load: loadRestOfApp, later } = loadLater(() => import('./restOfApp.js'));

const entrance = loadLater(() => import('../features/account/screens/index.js'));

export const Welcome = entrance.later((screens) => screens.WelcomeScreen);
export const CatchUp = entrance.later((screens) => screens.CatchUpScreen);
