// A row for each entry. Each category becomes a column, which the user can give to an outcome of their own.
export const bearable = {
  name: 'Bearable',
  tables: [
    {
      has: ['date', 'category', 'rating/amount'],
      sheet: { calories: 'burned', long: { day: 'date', name: 'category', value: 'rating/amount' } },
    },
  ],
};
