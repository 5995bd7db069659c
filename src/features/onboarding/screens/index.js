export { CatchUpScreen } from './CatchUpScreen.js';
export { OnboardingScreen } from './OnboardingScreen.js';
export { WelcomeScreen } from './WelcomeScreen.js';
