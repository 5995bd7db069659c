// The nutrition summary has a row for each meal.
export const myFitnessPal = {
  name: 'MyFitnessPal',
  tables: [
    {
      file: /Nutrition-Summary[^/]*\.csv$/,
      has: ['Date', 'Meal', 'Calories', 'Polyunsaturated Fat', 'Carbohydrates'],
      sheet: { calories: 'eaten', rows: 'sum' },
    },
  ],
};
