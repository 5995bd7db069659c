import { SyncScreen } from '../../features/settings/screens/SyncScreen.js';

export const settings = { routes: [{ name: 'Sync', path: 'sync', screen: () => SyncScreen }] };
