import { ReminderKeeper, endReminders } from '../../features/experiments/components/ReminderKeeper.js';
import { TodayExperiments } from '../../features/experiments/components/TodayExperiments.js';
import { loadLater } from '../../shared/components/loadLater.js';
import { lazyRoutes } from '../lazyRoutes.js';

const load = () => import('../../features/experiments/screens/index.js');

const { routes, preload } = lazyRoutes(load, [
  { tab: 'Experiments', name: 'ExperimentList', path: 'experiments', screen: 'ExperimentsScreen' },
  { tab: 'Experiments', name: 'Experiment', path: 'experiments/:id', screen: 'ExperimentScreen' },
  { tab: 'Experiments', name: 'ExperimentDays', path: 'experiments/:id/days', screen: 'ExperimentDaysScreen' },
  { tab: 'Experiments', name: 'ExperimentMethod', path: 'experiments/method', screen: 'MethodScreen' },
  { tab: 'Experiments', name: 'WhatWorks', path: 'experiments/what-works', screen: 'WhatWorksScreen' },
  { name: 'NewExperiment', path: 'experiments/new', screen: 'NewExperimentScreen' },
  { name: 'NextRound', path: 'experiments/:id/next', screen: 'NextRoundScreen' },
  { name: 'EditExperiment', path: 'experiments/:id/edit', screen: 'EditExperimentScreen' },
  { name: 'Reminders', path: 'reminders', screen: 'RemindersScreen' },
]);

// These come with the screens, so that they weigh nothing on an account that has no experiment under way.
const Current = loadLater(load, 'CurrentExperiments');
const Scheduler = loadLater(load, 'ReminderScheduler', () => null);

export const ExperimentCards = (touch) => <TodayExperiments Current={Current} {...touch} />;

export const experiments = {
  routes,
  Background: () => <ReminderKeeper Scheduler={Scheduler} />,
  preload,
  onSignOut: () => endReminders(),
};
