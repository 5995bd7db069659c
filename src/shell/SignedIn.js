import { useEffect } from 'react';
import { useAccount, useAttempt, useIsOffline, useSetting, useStoreStatus } from '#src/shared/hooks/index.js';
import { showLanguage } from '#src/shared/i18n/startI18n.js';
import { Backgrounds } from './Backgrounds.js';
import { Navigation } from './Navigation.js';
import { StatusStrip } from './StatusStrip.js';
import { CatchUp, later } from './later.js';
import { useSettled } from './warmUp.js';

const Onboarding = later((app) => app.OnboardingScreen);
const FeedSetup = later((app) => app.FeedSetup);

function useAccountLanguage() {
  const locale = useSetting('locale');
  const attempt = useAttempt();
  useEffect(() => {
    if (locale) attempt(() => showLanguage(locale));
    // `attempt` changes with the language, and must not switch it again.
    // eslint-disable-next-line react-hooks/exhaustive-deps
  }, [locale]);
}

function PendingKeeper() {
  const { pending } = useAccount();
  const offline = useIsOffline();
  useEffect(() => {
    if (!offline) pending.refresh();
  }, [pending, offline]);
  return null;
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
  if (!onboarded) return <Onboarding FeedSetup={FeedSetup} />;
  return (
    <>
      <StatusStrip />
      <Navigation />
      {settled && <PendingKeeper />}
      {settled && <Backgrounds />}
    </>
  );
}
