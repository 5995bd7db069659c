export const coachCalls = () => ({});
