// The diary of servings. Identical rows are second helpings.
export const cronometer = {
  name: 'Cronometer',
  tables: [{ has: ['Day', 'Food Name', 'Amount', 'Energy'], sheet: { calories: 'eaten', rows: 'sum' } }],
};
