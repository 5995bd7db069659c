export const watchLink = { routes: [] };
