// The screens before the app proper, which arrive on their own so that signing in does not wait for the rest.
export { CatchUpScreen } from './CatchUpScreen.js';
export { WelcomeScreen } from './WelcomeScreen.js';
