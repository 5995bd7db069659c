import { loadLater } from '../components/loadLater.js';

const Nothing = () => null;

/** Makes an own outcome: `{ name?, kind?, onMade(key), onClose }`. Its form arrives on first use. */
export const NewOutcomeSheet = loadLater(() => import('./OutcomeForm.js'), 'OutcomeForm', Nothing);
