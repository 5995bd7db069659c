// One chunk for the whole tab: what two chunks share would load with the first screen.
export { CoachScreen } from '../../features/coach/screens/CoachScreen.js';
export { ReportScreen } from '../../features/reports/screens/ReportScreen.js';
export { ReportsScreen } from '../../features/reports/screens/ReportsScreen.js';
