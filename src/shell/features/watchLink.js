import { lazyRoutes } from '../lazyRoutes.js';

export const watchLink = lazyRoutes(
  () => import('../../features/watchLink/screens/WatchLinkScreen.js'),
  [{ tab: 'Settings', name: 'WatchLink', path: 'settings/watch', screen: 'WatchLinkScreen' }],
);
