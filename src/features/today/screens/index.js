// Every screen but Today itself, in one piece of code that loads after the first screen shows.
export { ArrangeScreen } from './ArrangeScreen.js';
export { IntakeScreen } from './IntakeScreen.js';
export { MetricScreen } from './MetricScreen.js';
export { ScoreScreen } from './ScoreScreen.js';
export { SleepScreen } from './SleepScreen.js';
