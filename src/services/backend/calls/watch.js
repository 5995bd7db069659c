export const watchCalls = () => ({});
