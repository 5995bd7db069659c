export { eraseMeals, startMeals } from '../accountMeals.js';
export { MealLogScreen } from './MealLogScreen.js';
export { MealScreen } from './MealScreen.js';
