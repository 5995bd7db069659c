import { FeedZone } from '../../features/feed/components/FeedZone.js';
import { loadLater } from '../../shared/components/loadLater.js';
import { lazyRoutes } from '../lazyRoutes.js';

const load = () => import('../../features/feed/screens/FeedScreen.js');

export const FeedSetup = loadLater(load, 'FeedSetup');

export const feed = {
  ...lazyRoutes(load, [{ name: 'Feed', path: 'connect', screen: 'FeedScreen' }]),
  Background: () => <FeedZone />,
};
