// A care link's life: invited, then active, declined or expired, and at last revoked. Times are in ms.
// A restore from backup pauses an active link until its member chooses again.
import { DAY_MS } from '../days.js';
import { INVITE_DAYS } from './shareable.js';

/**
 * @typedef {object} CareLink
 * @property {string} id
 * @property {string} carerId
 * @property {?string} memberId null until someone accepts
 * @property {?string} alias the carer's name for the member
 * @property {string[]} asked the choices that the carer asked for
 * @property {Object<string, string>} shared each shared choice, with the member's day on which it was switched on
 * @property {number} utcOffsetMin of the member's clock
 * @property {'invited' | 'active' | 'paused' | 'declined' | 'revoked'} status `statusOf` also tells 'expired'
 * @property {number} expiresAt
 * @property {?number} acceptedAt
 */

export const MAX_OPEN_LINKS = 50;
const UNUSED_INVITE_KEPT_MS = 90 * DAY_MS;

/** code → the HTTP status and message of each refusal. */
export const CARE_REFUSALS = {
  not_found: [404, 'There is no such care link.'],
  invite_unknown: [404, 'There is no invite with this code.'],
  invite_own: [403, 'You cannot answer your own invite.'],
  invite_expired: [410, 'This invite has expired.'],
  invite_declined: [410, 'This invite was declined.'],
  invite_revoked: [410, 'This invite was revoked.'],
  invite_used: [410, 'This invite has already been accepted.'],
  too_many_links: [409, `An account can have ${MAX_OPEN_LINKS} members and open invites.`],
};

const isoOf = (ms) => (ms === null ? null : new Date(ms).toISOString());

export const memberDay = ({ utcOffsetMin }, now) => isoOf(now + utcOffsetMin * 60_000).slice(0, 10);

export const statusOf = ({ status, expiresAt }, now) => (status === 'invited' && now >= expiresAt ? 'expired' : status);

/** Whether the member has accepted the link and nobody has ended it. */
export const isStanding = (link) => ['active', 'paused'].includes(link?.status);

const sharedNow = (link) => (link?.status === 'active' ? link.shared : {});

export const hasRoom = (carersLinks, now) =>
  carersLinks.filter((link) => isStanding(link) || statusOf(link, now) === 'invited').length < MAX_OPEN_LINKS;

/** An invite that nobody accepted is kept for a while, so that its code still gets the right message. */
export const isForgettable = ({ memberId, expiresAt }, now) => !memberId && now > expiresAt + UNUSED_INVITE_KEPT_MS;

export const newInvite = ({ id, carerId, alias, metrics }, now) => ({
  id,
  carerId,
  memberId: null,
  alias: alias || null,
  asked: metrics,
  shared: {},
  utcOffsetMin: 0,
  status: 'invited',
  expiresAt: now + INVITE_DAYS * DAY_MS,
  acceptedAt: null,
});

/** Why `userId` cannot answer this invite, as a key of CARE_REFUSALS, or null. */
export function inviteRefusal(link, userId, now) {
  if (!link) return 'invite_unknown';
  const status = statusOf(link, now);
  if (status === 'invited') return link.carerId === userId ? 'invite_own' : null;
  return isStanding(link) ? 'invite_used' : `invite_${status}`;
}

/**
 * The link with a new choice. What is switched on starts today, also if it was on once before. So does all of a paused
 * link, since the days after the backup may not have been shared.
 */
export function withSharing(link, { metrics, utcOffsetMin = link.utcOffsetMin }, now) {
  const today = memberDay({ utcOffsetMin }, now);
  const before = sharedNow(link);
  const shared = Object.fromEntries(metrics.map((name) => [name, before[name] ?? today]));
  return { ...link, status: 'active', utcOffsetMin, shared };
}

/** `replaced` is the pair's standing link, if any. What stays shared keeps its first day. */
export const asAccepted = (invite, { memberId, replaced, ...choice }, now) =>
  withSharing({ ...invite, memberId, status: 'active', acceptedAt: now, shared: sharedNow(replaced) }, choice, now);

export const asDeclined = (invite) => ({ ...invite, status: 'declined' });

export const asRevoked = (link) => ({ ...link, status: 'revoked', shared: {}, utcOffsetMin: 0 });

export const isParty = (link, userId) => Boolean(link) && [link.carerId, link.memberId].includes(userId);

/** Whether the link is active with `userId` on that `side`: 'carerId' or 'memberId'. */
export const isActiveFor = (link, side, userId) => link?.status === 'active' && link[side] === userId;

export const inviteReceipt = ({ id, expiresAt }, code) => ({ id, code, expiresAt: isoOf(expiresAt) });

export const invitePreview = ({ carerEmail, asked, expiresAt }, replaced) => ({
  carerEmail,
  asked,
  expiresAt: isoOf(expiresAt),
  replaces: Boolean(replaced),
});

/** An account's links in both directions. The carer's side holds nothing of the member's, and so may be exported. */
export function linkLists(links, userId, now) {
  const listed = (side, own) =>
    links
      .filter((link) => link[side] === userId)
      .map((link) => ({
        id: link.id,
        status: statusOf(link, now),
        asked: link.asked,
        acceptedAt: isoOf(link.acceptedAt),
        ...own(link),
      }));
  return {
    asCarer: listed('carerId', ({ alias, expiresAt }) => ({ alias, expiresAt: isoOf(expiresAt) })),
    asMember: listed('memberId', (link) => ({ carerEmail: link.carerEmail, shared: sharedNow(link) })),
  };
}
