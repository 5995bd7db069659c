import { lazyRoutes } from '../lazyRoutes.js';

export const outcomes = lazyRoutes(
  () => import('../../features/outcomes/screens/index.js'),
  [
    { name: 'Outcomes', path: 'outcomes', screen: 'OutcomesScreen' },
    { name: 'Outcome', path: 'outcomes/:metric', screen: 'OutcomeScreen' },
  ],
);
