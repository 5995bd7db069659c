export const careCalls = () => ({});
