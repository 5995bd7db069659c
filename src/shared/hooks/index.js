export { useAccount, useIsOffline, useSession, useStoreStatus, useSyncProblem } from './useAccount.js';
export { useFormat } from './useFormat.js';
export { useOpenInTab } from './useOpenInTab.js';
export { useReadings, useRecordsBetween, useRecordsOf } from './useRecords.js';
export { useReducedMotion } from './useReducedMotion.js';
export { useAttempt, useErrorText, useSave } from './useSave.js';
export { settingWrite, useSetting } from './useSetting.js';
export { useSingleRun } from './useSingleRun.js';
export { useToday } from './useToday.js';
