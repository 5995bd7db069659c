// The screens before the app proper, which a signed-in user never has to fetch.
import { loadLater } from '../shared/components/loadLater.js';

const load = () => import('../features/onboarding/screens/index.js');

export const Welcome = loadLater(load, 'WelcomeScreen');
export const CatchUp = loadLater(load, 'CatchUpScreen');
export const Onboarding = loadLater(load, 'OnboardingScreen');
