import { HealthReader } from '../../features/today/components/HealthReader.js';
import { TodayScreen } from '../../features/today/screens/TodayScreen.js';
import { lazyRoutes } from '../lazyRoutes.js';
import { ExperimentCards } from './experiments.js';

const { routes, preload } = lazyRoutes(
  () => import('../../features/today/screens/index.js'),
  [
    { tab: 'Today', name: 'Score', path: 'score', screen: 'ScoreScreen' },
    { tab: 'Today', name: 'Metric', path: 'metric/:metric', screen: 'MetricScreen' },
    { tab: 'Today', name: 'Intake', path: 'log/:metric', screen: 'IntakeScreen' },
    { name: 'Sleep', path: 'sleep', screen: 'SleepScreen' },
    { name: 'Arrange', path: 'arrange', screen: 'ArrangeScreen' },
  ],
);

const Home = () => <TodayScreen ExperimentCards={ExperimentCards} />;

export const today = {
  routes: [{ tab: 'Today', name: 'TodayHome', path: '', screen: () => Home }, ...routes],
  preload,
  Background: () => <HealthReader />,
};
