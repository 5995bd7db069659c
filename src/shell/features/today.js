export const today = { routes: [] };
