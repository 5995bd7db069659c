export const mealCalls = () => ({});
