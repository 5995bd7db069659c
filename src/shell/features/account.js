import { loadAccountScreens } from '../entrance.js';
import { lazyRoutes } from '../lazyRoutes.js';

export const account = lazyRoutes(loadAccountScreens, [
  { tab: 'Settings', name: 'Account', path: 'settings/account', screen: 'AccountScreen' },
  { tab: 'Settings', name: 'Password', path: 'settings/account/password', screen: 'PasswordScreen' },
  { name: 'RecoveryCode', path: 'recovery-code', screen: 'RecoveryCodeScreen' },
]);
