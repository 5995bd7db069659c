import { useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { createDeviceHealthStore } from '#src/services/health/healthStore.js';
import { localeFor } from '#src/shared/i18n/deviceLanguage.js';
import { createFormat } from '#src/shared/i18n/format.js';
import { keeper } from '../deviceLink.js';

/** One field of the link keeper's state. Only a change of that one redraws the reader. */
export const useLink = (field) => useSyncExternalStore(keeper.subscribe, () => keeper.state()[field]);

/** How many entries are `unsent` and `parked`. */
export function useQueueCounts() {
  const store = useLink('store');
  return useSyncExternalStore(store.subscribe, store.status);
}

export function useHealthStore() {
  const store = useLink('store');
  return useMemo(() => createDeviceHealthStore(store), [store]);
}

/** Numbers and amounts in the account's language and units. */
export function useWatchFormat() {
  const { t, i18n } = useTranslation();
  const units = useLink('glance')?.units;
  return useMemo(() => createFormat({ t, locale: localeFor(i18n.language), units }), [t, i18n.language, units]);
}
