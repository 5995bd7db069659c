import { loadLater } from '../../shared/components/loadLater.js';

const loadScreens = () => import('./coachTab.js');
const ReportsScreen = loadLater(loadScreens, 'ReportsScreen');
const ReportScreen = loadLater(loadScreens, 'ReportScreen');

export const reports = {
  routes: [
    { tab: 'Coach', name: 'Reports', path: 'reports', screen: () => ReportsScreen },
    { tab: 'Coach', name: 'Report', path: 'reports/:weekStart', screen: () => ReportScreen },
  ],
  preload: () => Promise.all([ReportsScreen.preload(), ReportScreen.preload()]),
};
