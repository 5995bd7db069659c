import { useEffect, useState } from 'react';
import { useAccount, useAttempt, useSetting, useStoreStatus } from '../shared/hooks/index.js';
import { showLanguage } from '../shared/i18n/startI18n.js';
import { Navigation } from './Navigation.js';
import { StatusStrip } from './StatusStrip.js';
import { CatchUp, Onboarding } from './entrance.js';
import { FEATURES } from './features/index.js';

// Long enough for the first screen to be drawn and answering taps.
const SETTLE_MS = 600;

function useSettled() {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return settled;
}

// One at a time, which leaves room for taps between them. A failed fetch is tried again when its screen opens.
async function preloadFeatures() {
  for (const { preload } of FEATURES) await preload?.().catch(() => {});
}

function Backgrounds() {
  useEffect(() => {
    preloadFeatures();
  }, []);
  return FEATURES.map(({ Background }, index) => Background && <Background key={index} />);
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
  const { account, sync } = useAccount();
  const caughtUp = useStoreStatus('caughtUp') || account.sample;
  const onboarded = useSetting('onboarded');
  const settled = useSettled();
  const syncing = settled || !caughtUp;
  useEffect(() => {
    if (syncing) sync.start();
    return sync.stop;
  }, [sync, syncing]);
  useAccountLanguage();

  if (!caughtUp) return <CatchUp />;
  if (!onboarded) return <Onboarding />;
  return (
    <>
      <StatusStrip />
      <Navigation />
      {settled && <Backgrounds />}
    </>
  );
}
