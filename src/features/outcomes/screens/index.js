export { OutcomeScreen } from './OutcomeScreen.js';
export { OutcomesScreen } from './OutcomesScreen.js';
