// An account has at most one feed: its key, the user's zone and the last post. Devices learn how it stands through
// the `feed` setting, so they know offline too.
import { setTimeout as sleep } from 'node:timers/promises';
import { stampAfter } from '#src/core/records/stamps.js';
import { hashSecret } from '../auth/secrets.js';
import { endSessions, findSession, issueSession } from '../auth/sessions.js';
import { withAccountLocked } from '../db/lockAccount.js';
import { signedOutError } from '../http/errors.js';
import { rateLimitedError } from '../http/rateLimit.js';
import { loadStored } from '../records/rows.js';
import { writeRecords } from '../records/write.js';

const LEASE_MS = 120_000;
const LONGEST_WAIT_MS = 60_000;
const RETRY_MS = 100;

export const findFeed = (db, userId) =>
  db.selectFrom('feeds').selectAll().where('user_id', '=', userId).executeTakeFirst();

export const changeFeed = (db, userId, changes) => db.updateTable('feeds').set(changes).where('user_id', '=', userId);

/** `writes`, each stamped later than the record that it replaces. */
export async function stamped({ db, now }, userId, writes) {
  const stored = await loadStored(db, userId, writes);
  return writes.map((write) => ({ ...write, updatedAt: stampAfter(stored.get(`${write.type}/${write.id}`), now()) }));
}

const SETTING = { type: 'setting', id: 'feed' };

/** Sets the `feed` setting to `change(what it is)`. Null removes it, and undefined leaves it. */
export async function tellDevices(app, userId, change) {
  const [stored] = (await loadStored(app.db, userId, [SETTING])).values();
  const feed = change(stored?.data.feed);
  if (feed === undefined || (feed === null && !stored?.data.feed)) return;
  const write = { ...SETTING, data: { feed: feed ?? undefined }, deleted: !feed };
  await writeRecords(app, userId, await stamped(app, userId, [write]));
}

/** A new key, which ends the one before. */
export const issueKey = (db, { userId, phoneToken, timeZone, now }) =>
  withAccountLocked(db, userId, async (trx) => {
    // A password reset may have come in between.
    if (!(await findSession(trx, phoneToken, now))) throw signedOutError();
    await endSessions(trx, { userId, kind: 'feed' });
    const key = await issueSession(trx, { userId, kind: 'feed', now });
    await trx
      .insertInto('feeds')
      .values({ key_hash: hashSecret(key), user_id: userId, time_zone: timeZone })
      .execute();
    return key;
  });

export const endKey = (db, userId) =>
  withAccountLocked(db, userId, (trx) => endSessions(trx, { userId, kind: 'feed' }));

/** Runs `work(feed)` for one post of an account at a time, on all servers, since each builds on the one before. */
export async function withFeedHeld(db, request, work) {
  const { userId } = request.session;
  const giveUpAt = Date.now() + LONGEST_WAIT_MS;
  const hold = () =>
    changeFeed(db, userId, { busy_until: Date.now() + LEASE_MS })
      .where('busy_until', '<', Date.now())
      .returningAll()
      .executeTakeFirst();
  let feed = await hold();
  while (!feed) {
    if (!(await findFeed(db, userId))) throw signedOutError();
    if (Date.now() > giveUpAt) throw rateLimitedError(LONGEST_WAIT_MS);
    await request.outOfTurn(() => sleep(RETRY_MS));
    feed = await hold();
  }
  try {
    return await work(feed);
  } finally {
    await changeFeed(db, userId, { busy_until: 0 }).where('key_hash', '=', feed.key_hash).execute();
  }
}
