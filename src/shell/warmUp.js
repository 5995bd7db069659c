// Work that waits until the first screen is drawn and answering taps.
import { useEffect, useState } from 'react';
import { preloadCharts } from '../shared/charts/DayChart.js';
import { FEATURES } from './features/index.js';

const SETTLE_MS = 500;

export function useSettled() {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return settled;
}

// A failed fetch is tried again when its screen opens.
const fetchCode = (features) => Promise.allSettled(features.map(({ preload }) => preload?.()));

/** Fetches each tab's code and draws the tab out of sight, one after another, so that a first visit is quick. */
export function useTabsDrawnAhead(navigation) {
  const settled = useSettled();
  useEffect(() => {
    let wanted = settled;
    async function warmUp() {
      for (const { name } of navigation.getState().routes) {
        await fetchCode(FEATURES.filter(({ routes }) => routes.some(({ tab }) => tab === name)));
        if (!wanted) return;
        const { routes, index } = navigation.getState();
        if (routes[index].name !== name) navigation.preload(name);
      }
      await fetchCode([...FEATURES, { preload: preloadCharts }]);
    }
    if (wanted) warmUp();
    return () => {
      wanted = false;
    };
  }, [settled, navigation]);
}
