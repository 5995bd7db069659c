// Every read checks its link anew. A link that is someone else's, or has ended, looks like one that never was.
import { z } from 'zod';
import { asRevoked, isActiveFor, isParty, isStanding, linkLists, withSharing } from '#src/core/care/links.js';
import { recordId } from '#src/core/records/schemas.js';
import { withAccountLocked } from '../db/lockAccount.js';
import { inviteRoutes } from './invites.js';
import { findLink, findLinks, lockLink, saveLink, setMemberClock } from './linkTable.js';
import { CARE_BODIES, REPLIES, careError, described } from './schemas.js';

const READING = new URL('reading.js', import.meta.url);

const params = z.object({ id: recordId });

export default async function careRoutes(app) {
  const { db } = app;
  await app.register(inviteRoutes);

  const viewsOf = async (request, links) =>
    links.length > 0 ? request.runReading(READING, { links, now: app.now() }) : [];

  const changeLink = ({ session: { userId }, params: { id } }, mayChange, change) =>
    withAccountLocked(db, userId, async (trx) => {
      const link = await lockLink(trx, id);
      if (!mayChange(link, userId)) throw careError('not_found');
      await saveLink(trx, change(link));
      return {};
    });

  app.get('/care/members', described('The shared days of everyone you follow', REPLIES.members), async (request) => {
    const followed = await findLinks(db, { carer_id: request.session.userId, status: 'active' });
    return { members: await viewsOf(request, followed) };
  });

  app.get(
    '/care/members/:id',
    described('The shared days of one member, by the id of the link', REPLIES.member, { params }),
    async (request) => {
      const link = await findLink(db, { id: request.params.id });
      if (!isActiveFor(link, 'carerId', request.session.userId)) throw careError('not_found');
      const [view] = await viewsOf(request, [link]);
      if (!view) throw careError('not_found');
      return view;
    },
  );

  app.get(
    '/care/links',
    described('Your links in both directions, without values or codes', REPLIES.links),
    async ({ session: { userId } }) => {
      const links = [...(await findLinks(db, { carer_id: userId })), ...(await findLinks(db, { member_id: userId }))];
      return linkLists(links, userId, app.now());
    },
  );

  app.put(
    '/care/:id/metrics',
    described('Change what you share, which also confirms a paused link', REPLIES.nothing, {
      params,
      body: CARE_BODIES.sharing,
    }),
    (request) =>
      changeLink(
        request,
        (link, userId) => isStanding(link) && link.memberId === userId,
        (link) => withSharing(link, request.body, app.now()),
      ),
  );

  app.post(
    '/care/:id/revoke',
    described('End a link for good, from either side, or cancel an invite', REPLIES.nothing, { params }),
    (request) => changeLink(request, isParty, asRevoked),
  );

  app.put(
    '/care/clock',
    described('Say when your days end, for those who follow you', REPLIES.nothing, { body: CARE_BODIES.clock }),
    async ({ session, body }) => {
      await setMemberClock(db, session.userId, body.utcOffsetMin);
      return {};
    },
  );
}
