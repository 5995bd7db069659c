import { loadLater } from '../components/loadLater.js';

const Nothing = () => null;

/** Makes an own outcome: `{ name?, onMade(key), onClose }`. Several features open it, so its form arrives on first use. */
export const NewOutcomeSheet = loadLater(() => import('./OutcomeForm.js'), 'OutcomeForm', Nothing);
