import { ReminderKeeper, endReminders } from '../../features/experiments/components/ReminderKeeper.js';
import { ExperimentDaysScreen } from '../../features/experiments/screens/ExperimentDaysScreen.js';
import { ExperimentScreen } from '../../features/experiments/screens/ExperimentScreen.js';
import { ExperimentsScreen } from '../../features/experiments/screens/ExperimentsScreen.js';
import { MethodScreen } from '../../features/experiments/screens/MethodScreen.js';
import { NewExperimentScreen } from '../../features/experiments/screens/NewExperimentScreen.js';
import { RemindersScreen } from '../../features/experiments/screens/RemindersScreen.js';
import { preloadCharts } from '../../shared/charts/DayChart.js';

export const experiments = {
  routes: [
    { tab: 'Experiments', name: 'ExperimentList', path: 'experiments', screen: () => ExperimentsScreen },
    { tab: 'Experiments', name: 'Experiment', path: 'experiments/:id', screen: () => ExperimentScreen },
    { tab: 'Experiments', name: 'ExperimentDays', path: 'experiments/:id/days', screen: () => ExperimentDaysScreen },
    { tab: 'Experiments', name: 'ExperimentMethod', path: 'experiments/method', screen: () => MethodScreen },
    { name: 'NewExperiment', path: 'experiments/new', screen: () => NewExperimentScreen },
    { name: 'Reminders', path: 'reminders', screen: () => RemindersScreen },
  ],
  Background: () => <ReminderKeeper />,
  preload: () => preloadCharts(),
  onSignOut: () => endReminders(),
};
