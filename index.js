import { registerRootComponent } from 'expo';
import { App } from './src/shell/App.js';

registerRootComponent(App);
