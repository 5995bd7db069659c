export const meals = { routes: [] };
