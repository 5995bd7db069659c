export { ExperimentDaysScreen } from './ExperimentDaysScreen.js';
export { ExperimentScreen } from './ExperimentScreen.js';
export { ExperimentsScreen } from './ExperimentsScreen.js';
export { MethodScreen } from './MethodScreen.js';
export { NewExperimentScreen } from './NewExperimentScreen.js';
export { RemindersScreen } from './RemindersScreen.js';
