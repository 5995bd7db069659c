import { lazyRoutes } from '../lazyRoutes.js';

export const coach = lazyRoutes(
  () => import('./coachTab.js'),
  [
    { tab: 'Coach', name: 'CoachHome', path: 'coach', screen: 'AskScreen' },
    { tab: 'Coach', name: 'Reports', path: 'reports', screen: 'ReportsScreen' },
    { tab: 'Coach', name: 'Report', path: 'reports/:weekStart', screen: 'ReportScreen' },
  ],
);
