import { lazyRoutes } from '../lazyRoutes.js';

export const history = lazyRoutes(
  () => import('../../features/history/screens/index.js'),
  [
    { name: 'DataEntry', path: 'data', screen: 'DataEntryScreen' },
    { name: 'Import', path: 'import', screen: 'ImportScreen' },
  ],
);
