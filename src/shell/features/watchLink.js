import { loadLater } from '../../shared/components/loadLater.js';

const WatchLinkScreen = loadLater(
  () => import('../../features/watchLink/screens/WatchLinkScreen.js'),
  'WatchLinkScreen',
);

export const watchLink = {
  routes: [{ tab: 'Settings', name: 'WatchLink', path: 'settings/watch', screen: () => WatchLinkScreen }],
  preload: WatchLinkScreen.preload,
};
