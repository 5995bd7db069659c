import { lazyRoutes } from '../lazyRoutes.js';

const entry = lazyRoutes(
  () => import('../../features/history/screens/DataEntryScreen.js'),
  [{ name: 'DataEntry', path: 'data', screen: 'DataEntryScreen' }],
);

// The file readers are large and seldom needed, so they are not fetched ahead.
const importing = lazyRoutes(
  () => import('../../features/history/screens/ImportScreen.js'),
  [{ name: 'Import', path: 'import', screen: 'ImportScreen' }],
);

export const history = { routes: [...entry.routes, ...importing.routes], preload: entry.preload };
