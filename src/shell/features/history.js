import { DataEntryScreen } from '../../features/history/screens/DataEntryScreen.js';
import { loadLater } from '../../shared/components/loadLater.js';

// The file readers are large, and most days nobody imports.
const ImportScreen = loadLater(() => import('../../features/history/screens/ImportScreen.js'), 'ImportScreen');

export const history = {
  routes: [
    { name: 'DataEntry', path: 'data', screen: () => DataEntryScreen },
    { name: 'Import', path: 'import', screen: () => ImportScreen },
  ],
};
