import { useEffect, useState } from 'react';
import { useAttempt, useSetting, useStoreStatus } from '../shared/hooks/index.js';
import { showLanguage } from '../shared/i18n/startI18n.js';
import { Navigation } from './Navigation.js';
import { StatusStrip } from './StatusStrip.js';
import { CatchUp, Onboarding } from './entrance.js';
import { FEATURES } from './features/index.js';

// Long enough for the first screen to be drawn and answering taps.
const SETTLE_MS = 600;

function Backgrounds() {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => {
      setSettled(true);
      // A failed fetch is tried again when the screen is opened.
      FEATURES.forEach(({ preload }) => preload?.().catch(() => {}));
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return settled && FEATURES.map(({ Background }, index) => Background && <Background key={index} />);
}

function useAccountLanguage() {
  const locale = useSetting('locale');
  const attempt = useAttempt();
  useEffect(() => {
    if (locale) attempt(() => showLanguage(locale));
    // `attempt` changes with the language, and must not switch it again.
    // eslint-disable-next-line react-hooks/exhaustive-deps
  }, [locale]);
}

export function SignedIn() {
  const caughtUp = useStoreStatus('caughtUp');
  const onboarded = useSetting('onboarded');
  useAccountLanguage();
  if (!caughtUp) return <CatchUp />;
  if (!onboarded) return <Onboarding />;
  return (
    <>
      <StatusStrip />
      <Navigation />
      <Backgrounds />
    </>
  );
}
