import { loadLater } from '../shared/components/loadLater.js';

/** A feature's `routes` and `preload`, for screens that all come from `load()`. Each route names its export in `screen`. */
export function lazyRoutes(load, routes) {
  const screens = routes.map(({ screen }) => loadLater(load, screen));
  return {
    routes: routes.map((route, index) => ({ ...route, screen: () => screens[index] })),
    preload: screens[0].preload,
  };
}
