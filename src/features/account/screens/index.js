export { AccountScreen } from './AccountScreen.js';
export { CatchUpScreen } from './CatchUpScreen.js';
export { PasswordScreen } from './PasswordScreen.js';
export { RecoveryCodeScreen } from './RecoveryCodeScreen.js';
export { WelcomeScreen } from './WelcomeScreen.js';
