import { registerRootComponent } from 'expo';
// With APP_ROOT=watch, metro.config.cjs leads this import to src/watch/App.js.
import { App } from './src/shell/App.js';

registerRootComponent(App);
