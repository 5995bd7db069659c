// What the features do while an account is open, and when it is left.
import { useEffect } from 'react';
import { ReminderKeeper, endReminders } from '#src/features/experiments/components/ReminderKeeper.js';
import { CareClock } from '#src/features/family/components/CareClock.js';
import { FeedZone } from '#src/features/feed/components/FeedZone.js';
import { HealthReader } from '#src/features/today/components/HealthReader.js';
import { useAccount, useIsOffline } from '#src/shared/hooks/index.js';
import { later, loadRestOfApp } from './later.js';

const Nothing = () => null;
const ReminderScheduler = later((app) => app.ReminderScheduler, Nothing);

function MealSender() {
  const opened = useAccount();
  const offline = useIsOffline();
  // It starts anew when the connection returns, which sends the meals that waited.
  useEffect(() => {
    const started = loadRestOfApp().then(
      ({ startMeals }) => startMeals(opened),
      () => null,
    );
    return () => void started.then((stop) => stop?.());
  }, [opened, offline]);
  return null;
}

export function Backgrounds() {
  return (
    <>
      <HealthReader />
      <ReminderKeeper Scheduler={ReminderScheduler} />
      <FeedZone />
      <MealSender />
      <CareClock />
    </>
  );
}

/** Erases what the features keep on the device outside the record store. */
export const eraseFeatures = (accountId) =>
  Promise.all([endReminders(), loadRestOfApp().then(({ eraseMeals }) => eraseMeals(accountId))]);
