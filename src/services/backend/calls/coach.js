// Longer than the server waits for a model, so that the built-in answer still arrives when the model gives none.
const ANSWER_TIMEOUT_MS = 75_000;

export const coachCalls = (request) => ({
  askCoach: (data, signal) => request('post', '/coach/messages', { data, signal, timeout: ANSWER_TIMEOUT_MS }),
});
