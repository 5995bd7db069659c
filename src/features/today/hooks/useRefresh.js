import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { localDay, shiftDay } from '#src/core/days.js';
import { planHealthRead } from '#src/services/health/takeIn.js';
import { useToast } from '#src/shared/components/index.js';
import { useAccount, useAttempt, useErrorText } from '#src/shared/hooks/index.js';

// A band can hand over its days weeks late. This reaches across both windows of an experiment.
const REREAD_DAYS = 28;

/** Brings the HealthStore's recent days into the account, where the user allows it. */
export function useReadHealthStore() {
  const { healthStore, store } = useAccount();
  return useCallback(async () => {
    if ((await healthStore.requestPermission()) !== 'granted') return;
    const to = localDay();
    await store.save(await planHealthRead({ healthStore, store, from: shiftDay(to, -REREAD_DAYS), to }));
  }, [healthStore, store]);
}

export function useRefresh() {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const readHealthStore = useReadHealthStore();
  const attempt = useAttempt();
  const errorText = useErrorText();
  const toast = useToast();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    const wasRead = await attempt(readHealthStore);
    const { problem } = await sync.run();
    setRefreshing(false);
    if (wasRead) toast(problem ? { text: errorText(problem), failed: true } : { text: t('today.refreshed') });
  }
  return { refreshing, onRefresh };
}
