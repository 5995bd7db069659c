// The screens before the app proper, which a signed-in user does not wait for.
import { loadLater } from '../shared/components/loadLater.js';

export const loadAccountScreens = () => import('../features/account/screens/index.js');

export const Welcome = loadLater(loadAccountScreens, 'WelcomeScreen');
export const CatchUp = loadLater(loadAccountScreens, 'CatchUpScreen');
export const Onboarding = loadLater(
  () => import('../features/onboarding/screens/OnboardingScreen.js'),
  'OnboardingScreen',
);
