export const family = { routes: [] };
