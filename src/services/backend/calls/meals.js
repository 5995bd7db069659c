// Longer than the server gives an analysis, so that its failure is heard and not taken for a lost connection.
const ANALYSIS_TIMEOUT_MS = 300_000;

export const mealCalls = (request) => ({
  mealAnalysisOffered: () => request('get', '/meals/analysis'),
  analyseMeal: (data, signal) => request('post', '/meals/analyse', { data, signal, timeout: ANALYSIS_TIMEOUT_MS }),
});
