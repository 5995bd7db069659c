export const coach = { routes: [] };
