import { ReminderKeeper, endReminders } from '../../features/experiments/components/ReminderKeeper.js';
import { lazyRoutes } from '../lazyRoutes.js';

const { routes, preload } = lazyRoutes(
  () => import('../../features/experiments/screens/index.js'),
  [
    { tab: 'Experiments', name: 'ExperimentList', path: 'experiments', screen: 'ExperimentsScreen' },
    { tab: 'Experiments', name: 'Experiment', path: 'experiments/:id', screen: 'ExperimentScreen' },
    { tab: 'Experiments', name: 'ExperimentDays', path: 'experiments/:id/days', screen: 'ExperimentDaysScreen' },
    { tab: 'Experiments', name: 'ExperimentMethod', path: 'experiments/method', screen: 'MethodScreen' },
    { name: 'NewExperiment', path: 'experiments/new', screen: 'NewExperimentScreen' },
    { name: 'Reminders', path: 'reminders', screen: 'RemindersScreen' },
  ],
);

export const experiments = {
  routes,
  Background: () => <ReminderKeeper />,
  preload,
  onSignOut: () => endReminders(),
};
