export const reports = { routes: [] };
