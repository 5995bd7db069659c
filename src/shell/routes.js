import { FEATURES } from './features/index.js';

const ROUTES = FEATURES.flatMap(({ routes }) => routes);

export const TABS = [
  { name: 'Today', label: 'today', icon: 'today' },
  { name: 'Experiments', label: 'experiments', icon: 'experiment' },
  { name: 'Coach', label: 'coach', icon: 'coach' },
  { name: 'Family', label: 'family', icon: 'family' },
  { name: 'Settings', label: 'settings', icon: 'settings' },
]
  .map((tab) => ({ ...tab, routes: ROUTES.filter((route) => route.tab === tab.name) }))
  .filter(({ routes }) => routes.length > 0);

export const ROUTES_ABOVE_TABS = ROUTES.filter(({ tab }) => !tab);

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/** Each screen's address. A screen opened by address has its tab's home behind it. */
export const ADDRESSES = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: Object.fromEntries(
        TABS.map(({ name, routes }) => [name, { initialRouteName: routes[0].name, screens: pathsOf(routes) }]),
      ),
    },
    ...pathsOf(ROUTES_ABOVE_TABS),
  },
};
