// Loaded on first use. Both need the records' schemas, which would land in the first bundle if they arrived apart.
export { openSampleAccount } from './sample/sampleAccount.js';
export { planAccountImport } from './session/importAccount.js';
