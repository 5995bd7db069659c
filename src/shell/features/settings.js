import { lazyRoutes } from '../lazyRoutes.js';

export const settings = lazyRoutes(
  () => import('../../features/settings/screens/index.js'),
  [
    { tab: 'Settings', name: 'SettingsHome', path: 'settings', screen: 'SettingsScreen' },
    { tab: 'Settings', name: 'Goals', path: 'settings/goals', screen: 'GoalsScreen' },
    { tab: 'Settings', name: 'Language', path: 'settings/language', screen: 'LanguageScreen' },
    { tab: 'Settings', name: 'Privacy', path: 'settings/privacy', screen: 'PrivacyScreen' },
    { name: 'Sync', path: 'sync', screen: 'SyncScreen' },
  ],
);
