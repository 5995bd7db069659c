// One chunk for the whole tab: what two chunks share would load with the first screen.
export { AskScreen } from '../../features/coach/screens/AskScreen.js';
export { ReportScreen } from '../../features/reports/screens/ReportScreen.js';
export { ReportsScreen } from '../../features/reports/screens/ReportsScreen.js';
