// Work that waits until the first screen is drawn and answering taps.
import { useEffect, useState } from 'react';
import { loadRestOfApp } from './later.js';

const SETTLE_MS = 500;

export function useSettled() {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return settled;
}

/** Fetches the rest of the app and draws the other tabs out of sight, so that a first visit is quick. */
export function useTabsDrawnAhead(navigation) {
  const settled = useSettled();
  useEffect(() => {
    let wanted = settled;
    async function warmUp() {
      const { preloadCharts } = await loadRestOfApp();
      if (!wanted) return;
      const { routes, index } = navigation.getState();
      for (const { name } of routes) if (name !== routes[index].name) navigation.preload(name);
      await preloadCharts();
    }
    // A failed fetch is tried again when its screen opens.
    if (wanted) warmUp().catch(() => {});
    return () => {
      wanted = false;
    };
  }, [settled, navigation]);
}
