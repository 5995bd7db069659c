import { adoptDatabase } from './origin.js';

/** A backup cannot know what people took back after it was made, so no access that it grants holds any longer. */
async function withdrawAccess(trx, now) {
  const moveLinks = (from, changes) => trx.updateTable('care_links').set(changes).where('status', '=', from).execute();
  await moveLinks('active', { status: 'paused' });
  await moveLinks('invited', { status: 'expired', expires_at: now });
  // Forgotten rather than ended, so that devices keep their copy and upload it. Paired watches go with these rows.
  await trx.deleteFrom('sessions').execute();
  for (const codes of ['watch_codes', 'sign_up_codes']) await trx.deleteFrom(codes).execute();
  // The feed's samples are now behind the days that devices will upload, so they are marked to be dropped.
  await trx.updateTable('feed_days').set({ touched_at: 0 }).execute();
  // The code that a user has saved may be newer than the backup.
  await trx.updateTable('users').set({ recovery_confirmed: 0 }).execute();
}

/** To be run before the first request. */
export async function withdrawRestoredAccess({ db, settings, log, now }) {
  if (!(await adoptDatabase(db, settings, (trx) => withdrawAccess(trx, now())))) return;
  log.warn('This database was restored or copied. Everyone signs in again, and family links wait for their members.');
}
