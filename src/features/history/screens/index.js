export { DataEntryScreen } from './DataEntryScreen.js';
export { ImportScreen } from './ImportScreen.js';
