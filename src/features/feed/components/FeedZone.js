import { useEffect } from 'react';
import { deviceTimeZone } from '#src/services/locale/deviceLocale.js';
import { onWake } from '#src/services/sync/wakeSignals.js';
import { useAccount, useSetting } from '#src/shared/hooks/index.js';

/** Tells the server where the user is, so that posts which give their times in UTC land on the right day. */
export function FeedZone() {
  const { backend, account } = useAccount();
  const isConnected = Boolean(useSetting('feed')) && !account.sample;
  useEffect(() => {
    if (!isConnected) return undefined;
    // After a failure the last known zone holds until the app next comes to the front.
    const tell = () => backend.setFeedZone(deviceTimeZone()).catch(() => {});
    tell();
    return onWake(tell);
  }, [backend, isConnected]);
  return null;
}
