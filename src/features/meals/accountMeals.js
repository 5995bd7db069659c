// What meals keep on the device for an account, outside the record store.
import i18next from 'i18next';
import { openKeptMedia } from '#src/services/media/keptMedia.js';
import { withTabLock } from '#src/storage/browserTabs.js';
import { deviceValue } from '#src/storage/deviceStore.js';
import { createAnalyser } from './analyser.js';

const analysers = new WeakMap();

const lastOffer = (accountId) => deviceValue(`meal-analysis/${accountId}`);

export function analyserOf({ account, store, sync, backend }) {
  if (!analysers.has(store)) {
    const device = { media: openKeptMedia(account.id), language: () => i18next.language, lock: withTabLock };
    analysers.set(store, createAnalyser({ store, sync, backend, ...device }));
  }
  return analysers.get(store);
}

/** The server's last answer to which analyses it offers, as `{ photo, voice }`, or null. */
export const rememberedOffer = async ({ account }) => JSON.parse(await lastOffer(account.id).read());

export async function askForOffer({ account, backend }) {
  const offer = await backend.mealAnalysisOffered();
  await lastOffer(account.id).write(JSON.stringify(offer));
  return offer;
}

/** Returns the function that stops it. */
export function startMeals(opened) {
  // Offline, the last answer stays.
  askForOffer(opened).catch(() => {});
  return analyserOf(opened).start();
}

export const eraseMeals = (accountId) =>
  Promise.all([openKeptMedia(accountId).clear(), lastOffer(accountId).write(null)]);
