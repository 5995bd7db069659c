import { TodayExperiments } from '../../features/experiments/components/TodayExperiments.js';
import { HealthReader } from '../../features/today/components/HealthReader.js';
import { forgetManualNotice } from '../../features/today/components/ManualNotice.js';
import { TodayScreen } from '../../features/today/screens/TodayScreen.js';
import { loadLater } from '../../shared/components/loadLater.js';

const loadScreens = () => import('../../features/today/screens/index.js');
const LATER = [
  { tab: 'Today', name: 'Score', path: 'score' },
  { tab: 'Today', name: 'Metric', path: 'metric/:metric' },
  { tab: 'Today', name: 'Intake', path: 'log/:metric' },
  { name: 'Sleep', path: 'sleep' },
  { name: 'Arrange', path: 'arrange' },
].map((route) => ({ ...route, Screen: loadLater(loadScreens, `${route.name}Screen`) }));

const Home = () => <TodayScreen ExperimentCards={TodayExperiments} />;

export const today = {
  routes: [
    { tab: 'Today', name: 'TodayHome', path: '', screen: () => Home },
    ...LATER.map(({ Screen, ...route }) => ({ ...route, screen: () => Screen })),
  ],
  Background: () => <HealthReader />,
  preload: () => Promise.all(LATER.map(({ Screen }) => Screen.preload())),
  onSignOut: () => forgetManualNotice(),
};
