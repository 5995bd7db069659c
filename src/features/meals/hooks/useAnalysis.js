import { useEffect, useState, useSyncExternalStore } from 'react';
import { useAccount, useIsOffline } from '#src/shared/hooks/index.js';
import { analyserOf, askForOffer, rememberedOffer } from '../accountMeals.js';
import { mediaName } from '../analyser.js';

const UNTIL_KNOWN = { photo: true, voice: true };

export const useAnalyser = () => analyserOf(useAccount());

/** Which analyses the server offers, as `{ photo, voice }`. */
export function useOffer() {
  const opened = useAccount();
  const offline = useIsOffline();
  const [offer, setOffer] = useState(null);
  useEffect(() => {
    rememberedOffer(opened)
      .then(setOffer)
      .then(() => askForOffer(opened))
      .then(setOffer, () => {});
  }, [opened, offline]);
  return offer ?? UNTIL_KNOWN;
}

/** Whether a meal's media is on this device, and its `stage` if it is pending: analysing, waiting or elsewhere. */
export function useProgress(meal) {
  const analyser = useAnalyser();
  const offline = useIsOffline();
  const { held, waiting } = useSyncExternalStore(analyser.subscribe, analyser.status);
  const isHeld = held?.includes(mediaName(meal)) ?? true;
  if (!isHeld) return { isHeld, stage: 'elsewhere' };
  return { isHeld, stage: offline || waiting ? 'waiting' : 'analysing' };
}
