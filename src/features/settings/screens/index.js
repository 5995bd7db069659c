export { GoalsScreen } from './GoalsScreen.js';
export { LanguageScreen } from './LanguageScreen.js';
export { PrivacyScreen } from './PrivacyScreen.js';
export { SettingsScreen } from './SettingsScreen.js';
export { SyncScreen } from './SyncScreen.js';
