// Codes travel in bodies, never in an API address, and only their hash is kept.
import { randomUUID } from 'node:crypto';
import * as links from '#src/core/care/links.js';
import { createGuessLimit } from '../auth/guessLimit.js';
import { hashCode, newCode } from '../auth/secrets.js';
import { withAccountLocked } from '../db/lockAccount.js';
import { limitRate } from '../http/rateLimit.js';
import { deleteLink, findLink, findLinks, insertLink, lockLink, saveLink } from './linkTable.js';
import { CARE_BODIES, REPLIES, careError, described } from './schemas.js';

const CODE_GROUPS = 4;
const CHECKS_AN_HOUR = 600;
export const INVITES_AN_HOUR = 60;
export const ENDED_LINKS_KEPT = 200;

export async function inviteRoutes(app) {
  const { db } = app;
  const guess = createGuessLimit(app.now);

  function answerable(link, userId) {
    const refusal = links.inviteRefusal(link, userId, app.now());
    if (refusal) throw careError(refusal);
    return link;
  }

  async function openInvite({ session, body, ip }) {
    const lookUp = () => findLink(db, { code_hash: hashCode(body.code) });
    return answerable(await guess({ account: session?.userId ?? ip, address: ip }, lookUp), session?.userId);
  }

  async function answer(request, work) {
    const { userId } = request.session;
    const { id } = await openInvite(request);
    return withAccountLocked(db, userId, async (trx) => work(trx, answerable(await lockLink(trx, id), userId)));
  }

  const standingLinkOf = async (source, { carerId }, memberId) =>
    (await findLinks(source, { carer_id: carerId, member_id: memberId })).find(links.isStanding);

  app.post(
    '/care/invites',
    {
      config: { rateLimit: limitRate(INVITES_AN_HOUR, 60) },
      ...described('Invite a relative. The code is shown only here', REPLIES.receipt, { body: CARE_BODIES.invite }),
    },
    ({ session: { userId }, body }) =>
      withAccountLocked(db, userId, async (trx) => {
        const now = app.now();
        const earlier = await findLinks(trx, { carer_id: userId });
        if (!links.hasRoom(earlier, now)) throw careError('too_many_links');
        const ended = earlier.filter((link) => !links.isStanding(link) && links.statusOf(link, now) !== 'invited');
        for (const [index, link] of ended.entries()) {
          if (links.isForgettable(link, now) || index < ended.length - ENDED_LINKS_KEPT) await deleteLink(trx, link);
        }
        const invite = links.newInvite({ ...body, id: randomUUID(), carerId: userId }, now);
        const code = newCode(CODE_GROUPS);
        await insertLink(trx, invite, hashCode(code));
        return links.inviteReceipt(invite, code);
      }),
  );

  app.post(
    '/care/check',
    {
      config: { access: ['public'], rateLimit: limitRate(CHECKS_AN_HOUR, 60) },
      ...described('Whether an invite still works, before signing up', REPLIES.nothing, { body: CARE_BODIES.code }),
    },
    (request) => openInvite(request).then(() => ({})),
  );

  app.post(
    '/care/preview',
    described('Who asks for what, without answering', REPLIES.preview, { body: CARE_BODIES.code }),
    async (request) => {
      const invite = await openInvite(request);
      return links.invitePreview(invite, await standingLinkOf(db, invite, request.session.userId));
    },
  );

  app.post(
    '/care/accept',
    described('Accept an invite and choose what to share', REPLIES.accepted, { body: CARE_BODIES.accept }),
    (request) =>
      answer(request, async (trx, invite) => {
        const { userId: memberId } = request.session;
        // A pair has one link, so that one Revoke always ends everything.
        const replaced = await standingLinkOf(trx, invite, memberId);
        if (replaced) await saveLink(trx, links.asRevoked(replaced));
        await saveLink(trx, links.asAccepted(invite, { ...request.body, memberId, replaced }, app.now()));
        return { id: invite.id };
      }),
  );

  app.post('/care/decline', described('Decline an invite', REPLIES.nothing, { body: CARE_BODIES.code }), (request) =>
    answer(request, async (trx, invite) => {
      await saveLink(trx, links.asDeclined(invite));
      return {};
    }),
  );
}
