import { loadLater } from '../../shared/components/loadLater.js';

const CoachScreen = loadLater(() => import('./coachTab.js'), 'CoachScreen');

export const coach = {
  routes: [{ tab: 'Coach', name: 'CoachHome', path: 'coach', screen: () => CoachScreen }],
  preload: () => CoachScreen.preload(),
};
