import { loadLater } from '../../shared/components/loadLater.js';

const AskScreen = loadLater(() => import('./coachTab.js'), 'AskScreen');

export const coach = {
  routes: [{ tab: 'Coach', name: 'CoachHome', path: 'coach', screen: () => AskScreen }],
  preload: () => AskScreen.preload(),
};
