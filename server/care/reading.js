import { memberView, neededSpan } from '#src/core/care/memberView.js';
import { VALUE_TYPES } from '#src/core/dailyValues.js';
import { readRecords } from '../records/read.js';
import { findLink } from './linkTable.js';

export default async function readMemberViews(db, { links, now }) {
  const views = [];
  for (const link of links) {
    const records = await readRecords(db, link.memberId, {
      types: VALUE_TYPES,
      withArrival: true,
      ...neededSpan(link, now),
    });
    const goals = await readRecords(db, link.memberId, { types: ['goals'] });
    // The member may have revoked or narrowed the link while this reading waited for a thread.
    const standing = await findLink(db, { id: link.id, status: 'active' });
    if (standing) views.push(memberView(standing, { records, goals }, now));
  }
  return views;
}
