import { getStateFromPath } from '@react-navigation/native';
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

const nested = (name, ...inner) => ({ routes: [{ name, ...(inner.length > 0 && { state: nested(...inner) }) }] });

// Most starts are at Today, which need not wait until every address has been compiled.
export const stateAt = (path, options) =>
  path === '/' ? nested('Tabs', TABS[0].name, TABS[0].routes[0].name) : getStateFromPath(path, options);
